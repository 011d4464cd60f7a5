import { buildProductBody } from '../support/catalog-factories.ts';
import { TEST_IDENTITY } from '../support/identity-factories.ts';
import { buildLeadInput } from '../support/lead-factories.ts';
import type { PopulatedAccount } from '../support/populated-account.ts';

const getLastSegment = (url: string) => url.split('/').at(-1);

/** The id that `id` stands for in `path`, which is an API route's or a console page's. */
function findResourceId(account: PopulatedAccount, path: string): string | undefined {
  const idsByPathPattern: [RegExp, string | undefined][] = [
    [/^\/sales\/.*cancel/, account.unpaidSale.id],
    [/\/sales\//, account.paidSale.id],
    [/\/(products|favourites)\//, account.productId],
    [/\/leads\//, account.lead.id],
    [/batches\//, account.batch.id],
    [/\/payouts\//, account.payout.id],
    [/\/(kyc-submissions|identity)\//, account.applicant.submissionId],
    [/\/partners\//, account.partner.id],
    [/\/invitations\//, account.invitationId],
    [/\/notifications\//, account.notificationId],
    [/\/files\//, getLastSegment(account.photo.cardUrl)],
  ];
  return idsByPathPattern.find(([pattern]) => pattern.test(path))?.[1];
}

/** A valid value for each parameter and field name of `path`. Every id belongs to `account`. */
export function buildValidValues(account: PopulatedAccount, path: string): Record<string, unknown> {
  const { partner, productId, paidSale } = account;
  const productValues = buildProductBody();
  return {
    ...productValues,
    ...buildLeadInput(partner),
    ...TEST_IDENTITY,
    ...(path.includes('/products') && { name: productValues.name }),
    'idempotency-key': crypto.randomUUID(),
    action: 'share_page',
    adults: 2,
    batchId: account.batch.id,
    bookingCode: paidSale.code,
    channel: 'call',
    children: 0,
    code: path.startsWith('/banks') ? '012' : '123456',
    customerEmail: 'noah@example.com',
    customerName: 'Noah Brown',
    customerPhone: '+12125550188',
    date: paidSale.date,
    format: 'pdf',
    from: '2027-01-01',
    id: findResourceId(account, path),
    isPushEnabled: true,
    kind: 'sale_paid',
    leadId: account.lead.id,
    month: '2027-01',
    noteId: account.noteId,
    partnerId: partner.id,
    payoutId: account.payout.id,
    periodStart: '2027-01-11',
    photoId: account.photo.id,
    photoIds: [account.photo.id],
    photoName: 'selfie',
    productId,
    reason: 'The port is closed',
    refreshToken: 'unknown-token',
    signature: 'unknown-signature',
    slot: paidSale.slot,
    slug: account.slug,
    splitPercent: 10,
    splits: [{ userId: partner.id, splitPercent: 100 }],
    state: path.includes('decision') ? 'rejected' : path.includes('result') ? 'failed' : undefined,
    text: 'Call again',
    to: '2027-02-01',
    token: getLastSegment(account.unpaidSale.paymentLinkUrl),
    userId: partner.id,
  };
}

export function pickValues(values: Record<string, unknown>, names: string[]) {
  return Object.fromEntries(names.map((name) => [name, values[name]]));
}
