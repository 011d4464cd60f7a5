import type { Config } from '../../config.ts';
import type { Sale } from '../../db/schema/sales.ts';

export function buildPaymentLinkUrl(config: Config, sale: Pick<Sale, 'linkToken'>): string {
  return `${config.PUBLIC_URL}/pay/${sale.linkToken}`;
}
