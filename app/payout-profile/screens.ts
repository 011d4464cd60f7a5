export type PayoutProfileParams = { PayoutAccount: undefined; TaxData: undefined };

export const payoutProfileScreens = {};
