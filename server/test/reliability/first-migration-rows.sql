-- Rows in the schema of 0000_initial. Never adapt them to a later schema: migrating them is the test.
-- A partner has one checked-in sale in a scheduled payout, and one paid sale from a lead.

insert into users (id, email, name, kyc_state, partner_type, zone, locale, created_at) values
  ('00000000-0000-4000-8000-000000000001', 'valeria@example.com', 'Valeria Ríos', 'approved',
    'concierge', 'Cancún', 'en', '2027-01-04T15:00:00Z');

insert into kyc_submissions
  (user_id, legal_name, birth_date, curp, privacy_notice_version, state, submitted_at, decided_at) values
  ('00000000-0000-4000-8000-000000000001', 'Valeria Ríos Canul', '1992-03-14', 'RICV920314MQRSNL04',
    '2027-01-01', 'approved', '2027-01-04T15:00:00Z', '2027-01-04T16:00:00Z');

insert into payout_profiles (user_id, clabe) values
  ('00000000-0000-4000-8000-000000000001', '012691001234577190');

insert into teams (id, name, owner_id, created_at) values
  ('00000000-0000-4000-8000-000000000002', 'Coral desk', '00000000-0000-4000-8000-000000000001',
    '2027-01-04T17:00:00Z');

insert into team_members (user_id, team_id, split_percent, joined_at) values
  ('00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000002', 100,
    '2027-01-04T17:00:00Z');

insert into products (id, name, description, meeting_point, category, zone, lat, lng, price_adult_mxn,
  price_child_mxn, commission_type, commission_value, slots, created_at, updated_at) values
  ('00000000-0000-4000-8000-000000000003', '{"es": "Catamarán", "en": "Catamaran"}',
    '{"es": "Vela", "en": "Sailing"}', '{"es": "Muelle 2", "en": "Pier 2"}', 'catamaran', 'Cancún',
    21.1441, -86.7874, 150000, 90000, 'percent', 10, '{09:00}', '2027-01-04T15:00:00Z',
    '2027-01-04T15:00:00Z');

insert into leads (id, assigned_to, name, phone, locale, interest, arrival_date, party_size,
  search_text, source, state, closed_at, assigned_at, created_at) values
  ('00000000-0000-4000-8000-000000000004', '00000000-0000-4000-8000-000000000001', 'Olivia Walsh',
    '+14165550123', 'en', 'Sailing', '2027-01-10', 1, 'olivia walsh', 'operator', 'won',
    '2027-01-10T16:00:00Z', '2027-01-09T15:00:00Z', '2027-01-09T15:00:00Z');

insert into sales (id, code, link_token, seller_id, team_id, product_id, lead_id, idempotency_key,
  request_hash, date, slot, adults, children, customer_name, customer_phone, customer_email,
  customer_locale, search_text, price_adult_mxn, price_child_mxn, total_mxn, commission_mxn, state,
  payment_intent_id, expires_at, paid_at, checked_in_at, created_at) values
  ('00000000-0000-4000-8000-000000000005', 'ACDE3467', 'checked-in-sale-link-token-000001',
    '00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000002',
    '00000000-0000-4000-8000-000000000003', null, 'key-1', 'hash-1', '2027-01-06', '09:00', 2, 0,
    'Emily Carter', '+12125550123', 'emily@example.com', 'en', 'acde3467 emily carter', 150000, 90000,
    300000, 30000, 'checked_in', 'pi_1', '2027-01-06T14:00:00Z', '2027-01-05T16:00:00Z',
    '2027-01-06T14:00:00Z', '2027-01-05T15:00:00Z'),
  ('00000000-0000-4000-8000-000000000006', 'FHJK3467', 'paid-sale-link-token-00000000002',
    '00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000002',
    '00000000-0000-4000-8000-000000000003', '00000000-0000-4000-8000-000000000004', 'key-2', 'hash-2',
    '2027-01-13', '09:00', 1, 0, 'Olivia Walsh', '+14165550123', 'olivia@example.com', 'en',
    'fhjk3467 olivia walsh', 150000, 90000, 150000, 15000, 'paid', 'pi_2', '2027-01-11T15:00:00Z',
    '2027-01-10T16:00:00Z', null, '2027-01-10T15:00:00Z');

insert into sale_events (sale_id, type, created_at) select id, 'created', created_at from sales;

insert into vouchers (sale_id, qr_payload, delivery_state, queued_at, sent_at)
  select id, 'qr-' || code, 'sent', paid_at, paid_at from sales;

insert into payout_runs (period_start, payout_count, total_mxn, created_at) values
  ('2027-01-04', 1, 30000, '2027-01-11T05:10:00Z');

insert into payouts
  (id, user_id, period_start, period_end, pay_date, amount_mxn, sale_count, state, created_at) values
  ('00000000-0000-4000-8000-000000000007', '00000000-0000-4000-8000-000000000001', '2027-01-04',
    '2027-01-10', '2027-01-15', 30000, 1, 'scheduled', '2027-01-11T05:10:00Z');

insert into commission_shares (sale_id, user_id, percent, amount_mxn, earned_at, payout_id)
  select id, seller_id, 100, commission_mxn, checked_in_at,
    case state when 'checked_in' then '00000000-0000-4000-8000-000000000007'::uuid end
  from sales;
