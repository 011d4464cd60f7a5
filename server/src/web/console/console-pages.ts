import type { Page } from './define-page.ts';
import { auditPage } from './pages/audit-page.ts';
import { checkInPage } from './pages/check-in-page.ts';
import { closurePages } from './pages/closure-pages.ts';
import { identityPages } from './pages/identity-pages.ts';
import { leadAssignmentPages } from './pages/lead-assignment-pages.ts';
import { leadPages } from './pages/lead-pages.ts';
import { manifestPages } from './pages/manifest-pages.ts';
import { overviewPages } from './pages/overview-pages.ts';
import { partnerPages } from './pages/partner-pages.ts';
import { payoutActionPages } from './pages/payout-action-pages.ts';
import { payoutBatchPages } from './pages/payout-batch-pages.ts';
import { payoutPages } from './pages/payout-pages.ts';
import { payoutRunPages } from './pages/payout-run-pages.ts';
import { productPages } from './pages/product-pages.ts';
import { productPhotoPages } from './pages/product-photo-pages.ts';
import { saleActionPages } from './pages/sale-action-pages.ts';
import { salePages } from './pages/sale-pages.ts';
import { sessionPages } from './pages/session-pages.ts';

/** Express tries these in order, so `/leads/new` and `/payouts/runs` precede the `:id` paths. */
export const consolePages: Page[] = [
  ...sessionPages,
  ...overviewPages,
  checkInPage,
  ...manifestPages,
  ...closurePages,
  ...salePages,
  ...saleActionPages,
  ...leadAssignmentPages,
  ...leadPages,
  ...productPages,
  ...productPhotoPages,
  ...identityPages,
  ...partnerPages,
  ...payoutRunPages,
  ...payoutBatchPages,
  ...payoutPages,
  ...payoutActionPages,
  auditPage,
];
