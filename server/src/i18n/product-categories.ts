import type { Localized } from '../domain/locale.ts';
import type { ProductCategory } from '../domain/product.ts';

export const categoryNames: Localized<Record<ProductCategory, string>> = {
  es: {
    tour: 'Tour',
    catamaran: 'Catamarán',
    cenote: 'Cenote',
    diving: 'Buceo',
    transfer: 'Traslado',
    nightlife: 'Vida nocturna',
    restaurant: 'Restaurante',
  },
  en: {
    tour: 'Tour',
    catamaran: 'Catamaran',
    cenote: 'Cenote',
    diving: 'Diving',
    transfer: 'Transfer',
    nightlife: 'Nightlife',
    restaurant: 'Restaurant',
  },
};
