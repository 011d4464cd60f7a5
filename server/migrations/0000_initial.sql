CREATE TABLE "one_time_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"purpose" text NOT NULL,
	"code_hash" text NOT NULL,
	"wrong_try_count" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"voided_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"code_verified_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "token_pairs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"session_id" uuid NOT NULL,
	"predecessor_id" uuid,
	"session_token_hash" text NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "token_pairs_sessionTokenHash_unique" UNIQUE("session_token_hash"),
	CONSTRAINT "token_pairs_refreshTokenHash_unique" UNIQUE("refresh_token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_subject" text DEFAULT gen_random_uuid()::text NOT NULL,
	"email" text NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	"role" text DEFAULT 'partner' NOT NULL,
	"kyc_state" text DEFAULT 'none' NOT NULL,
	"kyc_reject_reason" text,
	"partner_type" text,
	"zone" text,
	"locale" text DEFAULT 'es' NOT NULL,
	"suspended_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "wrong_code_attempts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"purpose" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid,
	"action" text NOT NULL,
	"entity_id" text NOT NULL,
	"details" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "closed_slots" (
	"product_id" uuid NOT NULL,
	"date" date NOT NULL,
	"slot" text NOT NULL,
	CONSTRAINT "closed_slots_product_id_date_slot_pk" PRIMARY KEY("product_id","date","slot")
);
--> statement-breakpoint
CREATE TABLE "favourites" (
	"user_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "favourites_user_id_product_id_pk" PRIMARY KEY("user_id","product_id")
);
--> statement-breakpoint
CREATE TABLE "product_photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"product_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"card_file_id" uuid NOT NULL,
	"hero_file_id" uuid NOT NULL,
	"placeholder_hash" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "products" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" jsonb NOT NULL,
	"description" jsonb NOT NULL,
	"meeting_point" jsonb NOT NULL,
	"category" text NOT NULL,
	"zone" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"price_adult_mxn" integer NOT NULL,
	"price_child_mxn" integer NOT NULL,
	"commission_type" text NOT NULL,
	"commission_value" integer NOT NULL,
	"slots" text[] NOT NULL,
	"operating_days_of_week" integer[] DEFAULT '{1,2,3,4,5,6,7}' NOT NULL,
	"closed_dates" text[] DEFAULT '{}' NOT NULL,
	"cutoff_minutes" integer DEFAULT 0 NOT NULL,
	"slot_capacity" integer,
	"duration_minutes" integer,
	"languages" text[] DEFAULT '{}' NOT NULL,
	"tags" text[] DEFAULT '{}' NOT NULL,
	"partner_types" text[] DEFAULT '{}' NOT NULL,
	"minimum_age" integer,
	"maximum_child_age" integer,
	"inclusions" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"exclusions" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"what_to_bring" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"selling_tips" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"instructions" jsonb,
	"cancellation_policy" jsonb,
	"active" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "products_price_check" CHECK ("products"."price_adult_mxn" > 0 and "products"."price_child_mxn" >= 0),
	CONSTRAINT "products_commission_check" CHECK ("products"."commission_value" between 0 and case "products"."commission_type" when 'percent' then 100 else "products"."price_adult_mxn" end)
);
--> statement-breakpoint
CREATE TABLE "missing_check_in_reports" (
	"sale_id" uuid PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "files" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"protection" text NOT NULL,
	"content_type" text NOT NULL,
	"content" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "getting_started_actions" (
	"user_id" uuid NOT NULL,
	"action" text NOT NULL,
	CONSTRAINT "getting_started_actions_user_id_action_pk" PRIMARY KEY("user_id","action")
);
--> statement-breakpoint
CREATE TABLE "kyc_submissions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"legal_name" text NOT NULL,
	"birth_date" date NOT NULL,
	"curp" text NOT NULL,
	"rfc" text,
	"id_photo_key" uuid,
	"selfie_key" uuid,
	"privacy_notice_version" text NOT NULL,
	"state" text NOT NULL,
	"reject_reason" text,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	"decided_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "lead_activities" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"lead_id" uuid NOT NULL,
	"partner_id" uuid NOT NULL,
	"type" text NOT NULL,
	"text" text,
	"follow_up_at" timestamp (3) with time zone,
	"sale_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "leads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"assigned_to" uuid NOT NULL,
	"name" text NOT NULL,
	"phone" text NOT NULL,
	"email" text,
	"locale" text NOT NULL,
	"interest" text NOT NULL,
	"product_id" uuid,
	"arrival_date" date NOT NULL,
	"party_size" integer NOT NULL,
	"search_text" text DEFAULT '' NOT NULL,
	"source" text NOT NULL,
	"state" text NOT NULL,
	"lost_reason" text,
	"follow_up_at" timestamp (3) with time zone,
	"reminded_at" timestamp (3) with time zone,
	"contacted_at" timestamp (3) with time zone,
	"closed_at" timestamp (3) with time zone,
	"assigned_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "leads_follow_up_check" CHECK ("leads"."follow_up_at" is null or "leads"."state" in ('new', 'contacted'))
);
--> statement-breakpoint
CREATE TABLE "notification_settings" (
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"is_push_enabled" boolean NOT NULL,
	CONSTRAINT "notification_settings_user_id_kind_pk" PRIMARY KEY("user_id","kind")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"target" text NOT NULL,
	"target_id" uuid,
	"text" jsonb NOT NULL,
	"read_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "console_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"operator_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "console_submissions" (
	"request_hash" text PRIMARY KEY NOT NULL,
	"result" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "operators" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"role" text NOT NULL,
	"api_key_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "operators_email_unique" UNIQUE("email"),
	CONSTRAINT "operators_apiKeyHash_unique" UNIQUE("api_key_hash")
);
--> statement-breakpoint
CREATE TABLE "partner_pages" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"slug" text NOT NULL,
	"display_name" text NOT NULL,
	"is_enabled" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "partner_pages_slug_unique" UNIQUE("slug")
);
--> statement-breakpoint
CREATE TABLE "clabe_changes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"bank_name" text,
	"last_digits" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payout_profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"clabe" text,
	"rfc" text,
	"tax_legal_name" text,
	"tax_regime" text,
	"tax_postal_code" text,
	"wants_cfdi" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "commission_shares" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sale_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"percent" integer NOT NULL,
	"amount_mxn" integer NOT NULL,
	"earned_at" timestamp (3) with time zone,
	"payout_id" uuid,
	CONSTRAINT "commission_shares_saleId_userId_unique" UNIQUE("sale_id","user_id"),
	CONSTRAINT "commission_shares_earned_check" CHECK ("commission_shares"."payout_id" is null or "commission_shares"."earned_at" is not null)
);
--> statement-breakpoint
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
CREATE TABLE "payouts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"period_start" date NOT NULL,
	"period_end" date NOT NULL,
	"pay_date" date NOT NULL,
	"amount_mxn" bigint NOT NULL,
	"sale_count" integer NOT NULL,
	"state" text NOT NULL,
	"batch_id" uuid,
	"cfdi_uuid" text,
	"cfdi_pdf_key" uuid,
	"cfdi_xml_key" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "payouts_cfdi_uuid_unique" UNIQUE("cfdi_uuid"),
	CONSTRAINT "payouts_userId_payDate_unique" UNIQUE("user_id","pay_date"),
	CONSTRAINT "payouts_minimum_check" CHECK ("payouts"."amount_mxn" >= 100),
	CONSTRAINT "payouts_export_check" CHECK ("payouts"."state" = 'scheduled' or "payouts"."batch_id" is not null)
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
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
CREATE TABLE "sale_events" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"sale_id" uuid NOT NULL,
	"type" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sales" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text NOT NULL,
	"link_token" text NOT NULL,
	"seller_id" uuid NOT NULL,
	"team_id" uuid,
	"product_id" uuid NOT NULL,
	"lead_id" uuid,
	"idempotency_key" text NOT NULL,
	"request_hash" text NOT NULL,
	"date" date NOT NULL,
	"slot" text NOT NULL,
	"adults" integer NOT NULL,
	"children" integer NOT NULL,
	"customer_name" text NOT NULL,
	"customer_phone" text NOT NULL,
	"customer_email" text NOT NULL,
	"customer_locale" text NOT NULL,
	"flight_number" text,
	"pickup_location" text,
	"notes" text,
	"search_text" text NOT NULL,
	"price_adult_mxn" integer NOT NULL,
	"price_child_mxn" integer NOT NULL,
	"total_mxn" integer NOT NULL,
	"commission_mxn" integer NOT NULL,
	"state" text NOT NULL,
	"payment_intent_id" text,
	"intent_sync_due_at" timestamp (3) with time zone,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"expiry_warned_at" timestamp (3) with time zone,
	"paid_at" timestamp (3) with time zone,
	"checked_in_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sales_code_unique" UNIQUE("code"),
	CONSTRAINT "sales_linkToken_unique" UNIQUE("link_token"),
	CONSTRAINT "sales_paymentIntentId_unique" UNIQUE("payment_intent_id"),
	CONSTRAINT "sales_sellerId_idempotencyKey_unique" UNIQUE("seller_id","idempotency_key"),
	CONSTRAINT "sales_commission_check" CHECK ("sales"."commission_mxn" between 0 and "sales"."total_mxn")
);
--> statement-breakpoint
CREATE TABLE "vouchers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sale_id" uuid NOT NULL,
	"qr_payload" text NOT NULL,
	"delivery_state" text NOT NULL,
	"delivery_number" integer DEFAULT 1 NOT NULL,
	"queued_at" timestamp (3) with time zone NOT NULL,
	"sent_at" timestamp (3) with time zone,
	CONSTRAINT "vouchers_saleId_unique" UNIQUE("sale_id"),
	CONSTRAINT "vouchers_qrPayload_unique" UNIQUE("qr_payload")
);
--> statement-breakpoint
CREATE TABLE "team_changes" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"team_id" uuid NOT NULL,
	"type" text NOT NULL,
	"actor_id" uuid NOT NULL,
	"subject_id" uuid NOT NULL,
	"team_name" text NOT NULL,
	"split_changes" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "team_invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"team_id" uuid NOT NULL,
	"email" text NOT NULL,
	"split_percent" integer NOT NULL,
	"state" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone,
	CONSTRAINT "team_invitations_teamId_email_unique" UNIQUE("team_id","email"),
	CONSTRAINT "team_invitations_split_percent_check" CHECK ("team_invitations"."split_percent" between 0 and 100)
);
--> statement-breakpoint
CREATE TABLE "team_members" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"team_id" uuid NOT NULL,
	"split_percent" integer NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "team_members_split_percent_check" CHECK ("team_members"."split_percent" between 0 and 100)
);
--> statement-breakpoint
CREATE TABLE "teams" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"dissolved_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "token_pairs" ADD CONSTRAINT "token_pairs_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "closed_slots" ADD CONSTRAINT "closed_slots_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "product_photos" ADD CONSTRAINT "product_photos_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "product_photos" ADD CONSTRAINT "product_photos_card_file_id_files_id_fk" FOREIGN KEY ("card_file_id") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "product_photos" ADD CONSTRAINT "product_photos_hero_file_id_files_id_fk" FOREIGN KEY ("hero_file_id") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "missing_check_in_reports" ADD CONSTRAINT "missing_check_in_reports_sale_id_sales_id_fk" FOREIGN KEY ("sale_id") REFERENCES "public"."sales"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "getting_started_actions" ADD CONSTRAINT "getting_started_actions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kyc_submissions" ADD CONSTRAINT "kyc_submissions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kyc_submissions" ADD CONSTRAINT "kyc_submissions_id_photo_key_files_id_fk" FOREIGN KEY ("id_photo_key") REFERENCES "public"."files"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kyc_submissions" ADD CONSTRAINT "kyc_submissions_selfie_key_files_id_fk" FOREIGN KEY ("selfie_key") REFERENCES "public"."files"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lead_activities" ADD CONSTRAINT "lead_activities_lead_id_leads_id_fk" FOREIGN KEY ("lead_id") REFERENCES "public"."leads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lead_activities" ADD CONSTRAINT "lead_activities_partner_id_users_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leads" ADD CONSTRAINT "leads_assigned_to_users_id_fk" FOREIGN KEY ("assigned_to") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leads" ADD CONSTRAINT "leads_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_settings" ADD CONSTRAINT "notification_settings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "console_sessions" ADD CONSTRAINT "console_sessions_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "partner_pages" ADD CONSTRAINT "partner_pages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clabe_changes" ADD CONSTRAINT "clabe_changes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payout_profiles" ADD CONSTRAINT "payout_profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "commission_shares" ADD CONSTRAINT "commission_shares_sale_id_sales_id_fk" FOREIGN KEY ("sale_id") REFERENCES "public"."sales"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "commission_shares" ADD CONSTRAINT "commission_shares_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "commission_shares" ADD CONSTRAINT "commission_shares_payout_id_payouts_id_fk" FOREIGN KEY ("payout_id") REFERENCES "public"."payouts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payout_adjustments" ADD CONSTRAINT "payout_adjustments_sale_id_sales_id_fk" FOREIGN KEY ("sale_id") REFERENCES "public"."sales"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payout_adjustments" ADD CONSTRAINT "payout_adjustments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payout_adjustments" ADD CONSTRAINT "payout_adjustments_payout_id_payouts_id_fk" FOREIGN KEY ("payout_id") REFERENCES "public"."payouts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payout_attempts" ADD CONSTRAINT "payout_attempts_batch_id_payout_batches_id_fk" FOREIGN KEY ("batch_id") REFERENCES "public"."payout_batches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payout_attempts" ADD CONSTRAINT "payout_attempts_payout_id_payouts_id_fk" FOREIGN KEY ("payout_id") REFERENCES "public"."payouts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_batch_id_payout_batches_id_fk" FOREIGN KEY ("batch_id") REFERENCES "public"."payout_batches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_cfdi_pdf_key_files_id_fk" FOREIGN KEY ("cfdi_pdf_key") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_cfdi_xml_key_files_id_fk" FOREIGN KEY ("cfdi_xml_key") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_sale_id_sales_id_fk" FOREIGN KEY ("sale_id") REFERENCES "public"."sales"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sale_events" ADD CONSTRAINT "sale_events_sale_id_sales_id_fk" FOREIGN KEY ("sale_id") REFERENCES "public"."sales"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sales" ADD CONSTRAINT "sales_seller_id_users_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sales" ADD CONSTRAINT "sales_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sales" ADD CONSTRAINT "sales_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sales" ADD CONSTRAINT "sales_lead_id_leads_id_fk" FOREIGN KEY ("lead_id") REFERENCES "public"."leads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vouchers" ADD CONSTRAINT "vouchers_sale_id_sales_id_fk" FOREIGN KEY ("sale_id") REFERENCES "public"."sales"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_changes" ADD CONSTRAINT "team_changes_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_changes" ADD CONSTRAINT "team_changes_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_changes" ADD CONSTRAINT "team_changes_subject_id_users_id_fk" FOREIGN KEY ("subject_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_invitations" ADD CONSTRAINT "team_invitations_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_members" ADD CONSTRAINT "team_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_members" ADD CONSTRAINT "team_members_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teams" ADD CONSTRAINT "teams_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "one_time_codes_email_purpose_index" ON "one_time_codes" USING btree ("email","purpose");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "token_pairs_session_id_index" ON "token_pairs" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "users_created_at_id_index" ON "users" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "wrong_code_attempts_email_purpose_index" ON "wrong_code_attempts" USING btree ("email","purpose");--> statement-breakpoint
CREATE INDEX "audit_entries_created_at_id_index" ON "audit_entries" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "audit_entries_entity_id_index" ON "audit_entries" USING btree ("entity_id");--> statement-breakpoint
CREATE INDEX "audit_entries_entity_type_index" ON "audit_entries" USING btree (split_part("action", '.', 1),"created_at","id");--> statement-breakpoint
CREATE INDEX "product_photos_product_id_position_index" ON "product_photos" USING btree ("product_id","position");--> statement-breakpoint
CREATE INDEX "kyc_submissions_user_id_submitted_at_index" ON "kyc_submissions" USING btree ("user_id","submitted_at");--> statement-breakpoint
CREATE INDEX "kyc_submissions_state_submitted_at_id_index" ON "kyc_submissions" USING btree ("state","submitted_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "kyc_submissions_approved_curp_unique" ON "kyc_submissions" USING btree ("curp") WHERE "kyc_submissions"."state" = 'approved';--> statement-breakpoint
CREATE UNIQUE INDEX "kyc_submissions_open_user_unique" ON "kyc_submissions" USING btree ("user_id") WHERE "kyc_submissions"."state" <> 'rejected';--> statement-breakpoint
CREATE INDEX "lead_activities_partner_id_lead_id_id_index" ON "lead_activities" USING btree ("partner_id","lead_id","id");--> statement-breakpoint
CREATE INDEX "leads_assigned_to_state_index" ON "leads" USING btree ("assigned_to","state");--> statement-breakpoint
CREATE INDEX "leads_phone_index" ON "leads" USING btree ("phone");--> statement-breakpoint
CREATE INDEX "leads_created_at_id_index" ON "leads" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "leads_pending_reminder_index" ON "leads" USING btree ("follow_up_at") WHERE "leads"."follow_up_at" is not null and "leads"."reminded_at" is null;--> statement-breakpoint
CREATE INDEX "notifications_user_id_created_at_id_index" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread_index" ON "notifications" USING btree ("user_id") WHERE "notifications"."read_at" is null;--> statement-breakpoint
CREATE INDEX "commission_shares_user_id_earned_at_index" ON "commission_shares" USING btree ("user_id","earned_at");--> statement-breakpoint
CREATE INDEX "commission_shares_payout_id_index" ON "commission_shares" USING btree ("payout_id") WHERE "commission_shares"."payout_id" is not null;--> statement-breakpoint
CREATE INDEX "commission_shares_open_index" ON "commission_shares" USING btree ("user_id") WHERE "commission_shares"."earned_at" is not null and "commission_shares"."payout_id" is null;--> statement-breakpoint
CREATE INDEX "payout_adjustments_user_id_created_at_index" ON "payout_adjustments" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "payout_adjustments_payout_id_index" ON "payout_adjustments" USING btree ("payout_id");--> statement-breakpoint
CREATE INDEX "payout_attempts_batch_id_index" ON "payout_attempts" USING btree ("batch_id");--> statement-breakpoint
CREATE UNIQUE INDEX "payout_attempts_unfailed_unique" ON "payout_attempts" USING btree ("payout_id") WHERE "payout_attempts"."state" <> 'failed';--> statement-breakpoint
CREATE INDEX "payout_batches_created_at_id_index" ON "payout_batches" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "payouts_pay_date_id_index" ON "payouts" USING btree ("pay_date","id");--> statement-breakpoint
CREATE INDEX "payouts_unpaid_index" ON "payouts" USING btree ("pay_date","id") WHERE "payouts"."state" <> 'paid';--> statement-breakpoint
CREATE INDEX "refunds_decided_at_index" ON "refunds" USING btree ("decided_at") WHERE "refunds"."completed_at" is null;--> statement-breakpoint
CREATE INDEX "sale_events_sale_id_index" ON "sale_events" USING btree ("sale_id");--> statement-breakpoint
CREATE INDEX "sales_seller_id_created_at_id_index" ON "sales" USING btree ("seller_id","created_at","id");--> statement-breakpoint
CREATE INDEX "sales_team_id_created_at_id_index" ON "sales" USING btree ("team_id","created_at","id") WHERE "sales"."team_id" is not null;--> statement-breakpoint
CREATE INDEX "sales_seller_id_state_created_at_id_index" ON "sales" USING btree ("seller_id","state","created_at","id");--> statement-breakpoint
CREATE INDEX "sales_team_id_state_created_at_id_index" ON "sales" USING btree ("team_id","state","created_at","id") WHERE "sales"."team_id" is not null;--> statement-breakpoint
CREATE INDEX "sales_created_at_id_index" ON "sales" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "sales_state_created_at_id_index" ON "sales" USING btree ("state","created_at","id");--> statement-breakpoint
CREATE INDEX "sales_date_state_index" ON "sales" USING btree ("date","state");--> statement-breakpoint
CREATE INDEX "sales_product_id_date_slot_index" ON "sales" USING btree ("product_id","date","slot");--> statement-breakpoint
CREATE INDEX "sales_intent_sync_due_at_index" ON "sales" USING btree ("intent_sync_due_at") WHERE "sales"."intent_sync_due_at" is not null;--> statement-breakpoint
CREATE INDEX "sales_lead_id_index" ON "sales" USING btree ("lead_id") WHERE "sales"."lead_id" is not null;--> statement-breakpoint
CREATE INDEX "vouchers_delivery_state_queued_at_index" ON "vouchers" USING btree ("delivery_state","queued_at") WHERE "vouchers"."delivery_state" <> 'sent';--> statement-breakpoint
CREATE INDEX "team_changes_team_id_id_index" ON "team_changes" USING btree ("team_id","id");--> statement-breakpoint
CREATE INDEX "team_invitations_email_index" ON "team_invitations" USING btree ("email");--> statement-breakpoint
CREATE INDEX "team_members_team_id_index" ON "team_members" USING btree ("team_id");--> statement-breakpoint
CREATE VIEW "public"."payout_lines" AS (
  select id, 'share' as kind, sale_id, user_id, amount_mxn, payout_id, earned_at as occurred_at
  from commission_shares where earned_at is not null
  union all
  select id, 'adjustment', sale_id, user_id, amount_mxn, payout_id, created_at
  from payout_adjustments);