import type { SalePrefill } from '../navigation/routes';

export type CatalogParams = {
  Product: { productId: string; prefill?: SalePrefill };
  ProductPicker: { prefill?: SalePrefill };
};

export const catalogScreens = {};
