DROP INDEX "payout_attempts_batch_id_index";--> statement-breakpoint
CREATE INDEX "kyc_submissions_submitted_at_id_index" ON "kyc_submissions" USING btree ("submitted_at","id");--> statement-breakpoint
CREATE INDEX "payout_attempts_batch_id_state_index" ON "payout_attempts" USING btree ("batch_id","state");