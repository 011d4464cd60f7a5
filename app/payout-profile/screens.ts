import { PayoutAccountScreen } from './payout-account-screen';
import { TaxDataScreen } from './tax-data-screen';

export type PayoutProfileParams = { PayoutAccount: undefined; TaxData: undefined };

export const payoutProfileScreens = { PayoutAccount: PayoutAccountScreen, TaxData: TaxDataScreen };
