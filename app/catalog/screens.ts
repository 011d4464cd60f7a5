import type { ProductPhoto } from '@/store/api/catalog';
import type { SalePrefill } from '../navigation/routes';
import { ProductPhotosScreen } from './product-photos-screen';
import { ProductPickerScreen } from './product-picker-screen';
import { ProductScreen } from './product-screen';

export type CatalogParams = {
  Product: { productId: string; prefill?: SalePrefill };
  ProductPhotos: { photos: ProductPhoto[]; index: number };
  ProductPicker: { prefill?: SalePrefill };
};

export const catalogScreens = {
  Product: ProductScreen,
  ProductPhotos: ProductPhotosScreen,
  ProductPicker: ProductPickerScreen,
};
