CREATE UNLOGGED TABLE "guesses" (
	"subject" text NOT NULL,
	"counter" text NOT NULL,
	"tries" integer NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "guesses_subject_counter_pk" PRIMARY KEY("subject","counter")
);
--> statement-breakpoint
CREATE TABLE "ledger_identity" (
	"slot" text PRIMARY KEY DEFAULT 'ledger' NOT NULL,
	"id" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "safeguards" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"other_id" uuid,
	"changed_at" timestamp (3) with time zone NOT NULL,
	"copied_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "erasure_keys" ADD COLUMN "key_hash" text;--> statement-breakpoint
ALTER TABLE "safeguards" ADD CONSTRAINT "safeguards_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "safeguards" ADD CONSTRAINT "safeguards_other_id_users_id_fk" FOREIGN KEY ("other_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "safeguards_user_id_index" ON "safeguards" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "safeguards_other_id_index" ON "safeguards" USING btree ("other_id");