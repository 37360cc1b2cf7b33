ALTER TABLE "reports" ADD COLUMN "is_withdrawn" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "sos_events" ADD COLUMN "safe_at" timestamp (3) with time zone;