import type { Route } from './http/define-route.ts';
import { serviceRoutes } from './http/service-routes.ts';
import { accountDeletionRoutes } from './modules/account-deletion/routes.ts';
import { accountRoutes } from './modules/accounts/routes.ts';
import { auditOperatorRoutes } from './modules/audit/operator-routes.ts';
import { catalogOperatorRoutes } from './modules/catalog/operator-routes.ts';
import { catalogRoutes } from './modules/catalog/routes.ts';
import { checkInOperatorRoutes } from './modules/check-in/operator-routes.ts';
import { checkInRoutes } from './modules/check-in/routes.ts';
import { fileRoutes } from './modules/files/routes.ts';
import { identityOperatorRoutes } from './modules/identity/operator-routes.ts';
import { identityRoutes } from './modules/identity/routes.ts';
import { leadOperatorRoutes } from './modules/leads/operator-routes.ts';
import { leadRoutes } from './modules/leads/routes.ts';
import { notificationRoutes } from './modules/notifications/routes.ts';
import { partnerPageRoutes } from './modules/partner-pages/routes.ts';
import { partnerOperatorRoutes } from './modules/partners/operator-routes.ts';
import { payoutProfileRoutes } from './modules/payout-profiles/routes.ts';
import { payoutOperatorRoutes } from './modules/payouts/operator-routes.ts';
import { payoutRoutes } from './modules/payouts/routes.ts';
import { saleRoutes } from './modules/sales/routes.ts';
import { teamRoutes } from './modules/teams/routes.ts';

/** Express tries these in order, so the most frequent come first. */
export const apiRoutes: Route[] = [
  ...catalogRoutes,
  ...saleRoutes,
  ...accountRoutes,
  ...fileRoutes,
  ...notificationRoutes,
  ...identityRoutes,
  ...teamRoutes,
  ...leadRoutes,
  ...payoutRoutes,
  ...payoutProfileRoutes,
  ...checkInRoutes,
  ...partnerPageRoutes,
  ...accountDeletionRoutes,
  ...serviceRoutes,
  ...auditOperatorRoutes,
  ...identityOperatorRoutes,
  ...catalogOperatorRoutes,
  ...leadOperatorRoutes,
  ...payoutOperatorRoutes,
  ...checkInOperatorRoutes,
  ...partnerOperatorRoutes,
];
