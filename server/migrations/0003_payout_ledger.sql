CREATE TABLE "payout_adjustments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sale_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"amount_mxn" integer NOT NULL,
	"payout_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "payout_adjustments_saleId_userId_unique" UNIQUE("sale_id","user_id"),
	CONSTRAINT "payout_adjustments_negative_check" CHECK ("payout_adjustments"."amount_mxn" < 0)
);
--> statement-breakpoint
CREATE TABLE "payout_attempts" (
	"batch_id" uuid NOT NULL,
	"payout_id" uuid NOT NULL,
	"clabe" text NOT NULL,
	"legal_name" text NOT NULL,
	"state" text NOT NULL,
	"failure_reason" text,
	"resolved_at" timestamp (3) with time zone,
	CONSTRAINT "payout_attempts_payout_id_batch_id_pk" PRIMARY KEY("payout_id","batch_id")
);
--> statement-breakpoint
CREATE TABLE "payout_batches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"payout_count" integer NOT NULL,
	"total_mxn" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payout_runs" (
	"period_start" date PRIMARY KEY NOT NULL,
	"payout_count" integer NOT NULL,
	"total_mxn" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "payouts" DROP CONSTRAINT "payouts_cfdiUuid_unique";--> statement-breakpoint
ALTER TABLE "payouts" DROP CONSTRAINT "payouts_userId_periodStart_unique";--> statement-breakpoint
ALTER TABLE "commission_shares" DROP CONSTRAINT "commission_shares_payout_id_payouts_id_fk";
--> statement-breakpoint
DROP INDEX "commission_shares_user_id_index";--> statement-breakpoint
ALTER TABLE "payouts" ALTER COLUMN "amount_mxn" SET DATA TYPE bigint;--> statement-breakpoint
ALTER TABLE "payouts" ADD COLUMN "sale_count" integer NOT NULL;--> statement-breakpoint
ALTER TABLE "payouts" ADD COLUMN "batch_id" uuid;--> statement-breakpoint
ALTER TABLE "payout_adjustments" ADD CONSTRAINT "payout_adjustments_sale_id_sales_id_fk" FOREIGN KEY ("sale_id") REFERENCES "public"."sales"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payout_adjustments" ADD CONSTRAINT "payout_adjustments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payout_adjustments" ADD CONSTRAINT "payout_adjustments_payout_id_payouts_id_fk" FOREIGN KEY ("payout_id") REFERENCES "public"."payouts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payout_attempts" ADD CONSTRAINT "payout_attempts_batch_id_payout_batches_id_fk" FOREIGN KEY ("batch_id") REFERENCES "public"."payout_batches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payout_attempts" ADD CONSTRAINT "payout_attempts_payout_id_payouts_id_fk" FOREIGN KEY ("payout_id") REFERENCES "public"."payouts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "payout_adjustments_user_id_created_at_index" ON "payout_adjustments" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "payout_adjustments_payout_id_index" ON "payout_adjustments" USING btree ("payout_id");--> statement-breakpoint
CREATE INDEX "payout_attempts_batch_id_index" ON "payout_attempts" USING btree ("batch_id");--> statement-breakpoint
CREATE UNIQUE INDEX "payout_attempts_unfailed_unique" ON "payout_attempts" USING btree ("payout_id") WHERE "payout_attempts"."state" <> 'failed';--> statement-breakpoint
CREATE INDEX "payout_batches_created_at_id_index" ON "payout_batches" USING btree ("created_at","id");--> statement-breakpoint
ALTER TABLE "commission_shares" ADD CONSTRAINT "commission_shares_payout_id_payouts_id_fk" FOREIGN KEY ("payout_id") REFERENCES "public"."payouts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_batch_id_payout_batches_id_fk" FOREIGN KEY ("batch_id") REFERENCES "public"."payout_batches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "commission_shares_user_id_earned_at_index" ON "commission_shares" USING btree ("user_id","earned_at");--> statement-breakpoint
CREATE INDEX "commission_shares_payout_id_index" ON "commission_shares" USING btree ("payout_id") WHERE "commission_shares"."payout_id" is not null;--> statement-breakpoint
CREATE INDEX "commission_shares_open_index" ON "commission_shares" USING btree ("user_id") WHERE "commission_shares"."earned_at" is not null and "commission_shares"."payout_id" is null;--> statement-breakpoint
CREATE INDEX "payouts_pay_date_id_index" ON "payouts" USING btree ("pay_date","id");--> statement-breakpoint
CREATE INDEX "payouts_unpaid_index" ON "payouts" USING btree ("pay_date","id") WHERE "payouts"."state" <> 'paid';--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_cfdi_uuid_unique" UNIQUE("cfdi_uuid");--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_userId_payDate_unique" UNIQUE("user_id","pay_date");--> statement-breakpoint
ALTER TABLE "commission_shares" ADD CONSTRAINT "commission_shares_earned_check" CHECK ("commission_shares"."payout_id" is null or "commission_shares"."earned_at" is not null);--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_minimum_check" CHECK ("payouts"."amount_mxn" >= 100);--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_export_check" CHECK ("payouts"."state" = 'scheduled' or "payouts"."batch_id" is not null);--> statement-breakpoint
CREATE VIEW "public"."payout_lines" AS (
  select id, 'share' as kind, sale_id, user_id, amount_mxn, payout_id, earned_at as occurred_at
  from commission_shares where earned_at is not null
  union all
  select id, 'adjustment', sale_id, user_id, amount_mxn, payout_id, created_at
  from payout_adjustments);