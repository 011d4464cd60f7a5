DROP INDEX "sales_date_state_index";--> statement-breakpoint
CREATE INDEX "sales_date_seats_index" ON "sales" USING btree ("date","state","product_id","slot","adults","children");