import { createValidationError } from '../../errors.ts';
import type { NewProduct } from './operator-schemas.ts';

/** Checks the rules that span several fields, on the product as it would be stored. */
export function validateProduct(product: NewProduct): void {
  const { commissionType, commissionValue, priceAdultMxn } = product;
  const maxCommissionValue = commissionType === 'percent' ? 100 : priceAdultMxn;
  if (commissionValue > maxCommissionValue) {
    throw createValidationError({
      path: 'commissionValue',
      code: 'commission_exceeds_price',
      message: `must be at most ${maxCommissionValue} for commissionType ${commissionType}, received ${commissionValue}`,
    });
  }
}
