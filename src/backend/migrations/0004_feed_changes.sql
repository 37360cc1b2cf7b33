CREATE TABLE "feed_changes" (
	"topic" text NOT NULL,
	"resort_id" text NOT NULL,
	"revision" bigint NOT NULL,
	"item_id" text,
	"at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "feed_changes_topic_resort_id_revision_pk" PRIMARY KEY("topic","resort_id","revision")
);
--> statement-breakpoint
DROP TABLE "socket_io_attachments";
