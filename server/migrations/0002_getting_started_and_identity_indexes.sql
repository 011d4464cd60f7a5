CREATE TABLE "getting_started_actions" (
	"user_id" uuid NOT NULL,
	"action" text NOT NULL,
	CONSTRAINT "getting_started_actions_user_id_action_pk" PRIMARY KEY("user_id","action")
);
--> statement-breakpoint
ALTER TABLE "getting_started_actions" ADD CONSTRAINT "getting_started_actions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "users_created_at_id_index" ON "users" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "kyc_submissions_state_submitted_at_id_index" ON "kyc_submissions" USING btree ("state","submitted_at","id");