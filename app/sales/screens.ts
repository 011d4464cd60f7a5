import type { SalePrefill } from '../navigation/routes';
import { NewSaleScreen } from './new-sale-screen';
import { PaymentQrScreen } from './payment-qr-screen';
import { SaleScreen } from './sale-screen';

export type SaleParams = {
  NewSale: { productId: string; prefill?: SalePrefill };
  Sale: { saleId: string };
  PaymentQr: { saleId: string };
};

export const saleScreens = { NewSale: NewSaleScreen, Sale: SaleScreen, PaymentQr: PaymentQrScreen };
