ALTER TABLE "itineraries" ADD COLUMN "stops" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "itineraries" ADD COLUMN "choices" jsonb;