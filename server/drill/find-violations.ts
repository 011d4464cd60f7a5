import type { TestServer } from '../test/support/test-server.ts';

/** Each query selects the rows that break the invariant. `intents` is what the gateway holds. */
const VIOLATION_QUERIES = {
  'a captured payment is a paid sale with a voucher and no refund': `
    select from intents left join sales on sales.payment_intent_id = intents.id
    where intents.state = 'succeeded' and (
      sales.id is null or sales.state not in ('paid', 'checked_in')
      or sales.total_mxn <> intents."amountMxn"
      or sales.id not in (select sale_id from vouchers)
      or sales.id in (select sale_id from refunds))`,
  'a paid sale has a captured payment': `
    select from sales left join intents on sales.payment_intent_id = intents.id
    where sales.state in ('paid', 'checked_in') and intents.state is distinct from 'succeeded'`,
  'the completed refunds are those of the gateway': `
    select from refunds join sales on sales.id = refunds.sale_id
    full join (select * from intents where state = 'refunded') as refunded_intents
      on sales.payment_intent_id = refunded_intents.id
    where completed_at is null or refunded_intents."amountMxn" is distinct from amount_mxn`,
  'only a payable sale has an open card form': `
    select from intents left join sales on sales.payment_intent_id = intents.id
    where intents.state = 'pending' and sales.state is distinct from 'awaiting_payment'`,
  'no sale is paid twice': `
    select from sale_events where type = 'paid' group by sale_id having count(*) > 1`,
  "a paid sale's voucher is sent": `
    select from sales join vouchers on sale_id = sales.id
    where state = 'paid' and delivery_state <> 'sent'`,
  "a sale's shares total its commission": `
    select from sales left join commission_shares on sale_id = sales.id
    group by sales.id having coalesce(sum(amount_mxn), 0) <> commission_mxn`,
  "the ledger holds a checked-in sale's commission and no other": `
    select from sales left join payout_lines on sale_id = sales.id group by sales.id
    having coalesce(sum(amount_mxn), 0) <> case state when 'checked_in' then commission_mxn else 0 end`,
  'a payout totals its lines': `
    select from payouts left join payout_lines on payout_id = payouts.id group by payouts.id
    having coalesce(sum(payout_lines.amount_mxn), 0) <> payouts.amount_mxn`,
};

/** Compares the database with the gateway and the inbox. Returns one line per broken invariant. */
export async function findViolations(server: TestServer): Promise<string[]> {
  const { pool } = server.dependencies;
  const intentsJson = JSON.stringify(server.gateway.listIntents());
  const violations: string[] = [];
  for (const [invariant, query] of Object.entries(VIOLATION_QUERIES)) {
    const { rows } = await pool.query(
      `with intents as materialized (
        select * from json_to_recordset($1) as (id text, state text, "amountMxn" integer)
      ) ${query}`,
      [intentsJson],
    );
    if (rows.length > 0) violations.push(`${rows.length} rows break: ${invariant}`);
  }

  const { rows: sentVouchers } = await pool.query<{ email: string }>(`
    select customer_email as email from sales join vouchers on sale_id = sales.id
    where delivery_state = 'sent'`);
  const lostMails = sentVouchers.filter(({ email }) => server.inbox.getMails(email).length === 0);
  if (lostMails.length > 0) violations.push(`${lostMails.length} sent vouchers never arrived`);
  return violations;
}
