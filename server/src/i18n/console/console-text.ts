import { mapLocales } from '../../domain/locale.ts';
import { auditText } from './audit.ts';
import { dockText } from './dock.ts';
import { leadText } from './leads.ts';
import { messageText } from './messages.ts';
import { overviewText } from './overview.ts';
import { partnerText } from './partners.ts';
import { payoutText } from './payouts.ts';
import { productText } from './products.ts';
import { saleText } from './sales.ts';
import { shellText } from './shell.ts';

export const consoleText = mapLocales((locale) => ({
  ...shellText[locale],
  ...messageText[locale],
  ...dockText[locale],
  ...partnerText[locale],
  overview: overviewText[locale],
  sales: saleText[locale],
  leads: leadText[locale],
  products: productText[locale],
  payouts: payoutText[locale],
  audit: auditText[locale],
}));

export type ConsoleText = (typeof consoleText)['es'];

/** The entry of `texts` for a key that comes from outside the type system, such as an error code. */
export function findText(texts: Record<string, string>, key: string): string | undefined {
  return Object.hasOwn(texts, key) ? texts[key] : undefined;
}
