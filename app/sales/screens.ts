import type { SalePrefill } from '../navigation/routes';

export type SaleParams = {
  NewSale: { productId: string; prefill?: SalePrefill };
  Sale: { saleId: string };
};

export const saleScreens = {};
