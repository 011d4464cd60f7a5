import type { Operator } from '../../db/schema/operators.ts';
import type { Dependencies } from '../../dependencies.ts';
import { readSale } from '../sales/read-sale.ts';
import { resendVoucher } from '../sales/resend-voucher.ts';
import { recordSaleAction } from './record-sale-action.ts';

/** Resends a voucher on its seller's behalf. `customerEmail` replaces the sale's address. */
export async function resendSaleVoucher(
  dependencies: Dependencies,
  operator: Operator,
  saleId: string,
  { customerEmail }: { customerEmail?: string },
): Promise<void> {
  const { db, clock } = dependencies;
  const sale = await readSale(db, saleId);
  await resendVoucher(dependencies, sale.sellerId, { saleId, customerEmail });
  const isAddressChanged = customerEmail !== undefined && customerEmail !== sale.customerEmail;
  await recordSaleAction(
    db,
    { operator, now: clock.getTime() },
    { verb: 'resend_voucher', saleId, details: { code: sale.code, isAddressChanged } },
  );
}
