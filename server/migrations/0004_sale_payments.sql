CREATE TABLE "refunds" (
	"sale_id" uuid PRIMARY KEY NOT NULL,
	"cause" text NOT NULL,
	"reason" text,
	"amount_mxn" integer NOT NULL,
	"decided_at" timestamp (3) with time zone NOT NULL,
	"completed_at" timestamp (3) with time zone,
	"failure_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sales" ADD COLUMN "search_text" text NOT NULL;--> statement-breakpoint
ALTER TABLE "sales" ADD COLUMN "intent_sync_due_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "sales" ADD COLUMN "expiry_warned_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "vouchers" ADD COLUMN "delivery_number" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "vouchers" ADD COLUMN "queued_at" timestamp (3) with time zone NOT NULL;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_sale_id_sales_id_fk" FOREIGN KEY ("sale_id") REFERENCES "public"."sales"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "refunds_decided_at_index" ON "refunds" USING btree ("decided_at") WHERE "refunds"."completed_at" is null;--> statement-breakpoint
CREATE INDEX "sales_seller_id_state_created_at_id_index" ON "sales" USING btree ("seller_id","state","created_at","id");--> statement-breakpoint
CREATE INDEX "sales_team_id_state_created_at_id_index" ON "sales" USING btree ("team_id","state","created_at","id") WHERE "sales"."team_id" is not null;--> statement-breakpoint
CREATE INDEX "sales_created_at_id_index" ON "sales" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "sales_state_created_at_id_index" ON "sales" USING btree ("state","created_at","id");--> statement-breakpoint
CREATE INDEX "sales_date_state_index" ON "sales" USING btree ("date","state");--> statement-breakpoint
CREATE INDEX "sales_intent_sync_due_at_index" ON "sales" USING btree ("intent_sync_due_at") WHERE "sales"."intent_sync_due_at" is not null;--> statement-breakpoint
CREATE INDEX "vouchers_delivery_state_queued_at_index" ON "vouchers" USING btree ("delivery_state","queued_at") WHERE "vouchers"."delivery_state" <> 'sent';