import type { User } from '../../db/schema/accounts.ts';
import { ApiError } from '../../errors.ts';

export function assertCanSell(seller: User): void {
  if (seller.suspendedAt) {
    throw new ApiError(403, 'account_suspended', 'A suspended partner cannot sell');
  }
  if (seller.kycState !== 'approved') {
    throw new ApiError(403, 'kyc_required', 'Selling requires kycState approved');
  }
}
