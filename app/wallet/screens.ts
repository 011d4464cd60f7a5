export type WalletParams = { Payout: { payoutId: string } };

export const walletScreens = {};
