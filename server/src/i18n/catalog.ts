import type { Localized } from '../domain/locale.ts';
import type { ProductCategory, TravellerTag } from '../domain/product.ts';

/** The words that find a category's products, whatever their names. */
export const CATEGORY_SEARCH_WORDS: Record<ProductCategory, Localized> = {
  tour: { es: 'tours excursiones excursión', en: 'tours excursions' },
  catamaran: { es: 'catamaranes', en: 'catamarans' },
  cenote: { es: 'cenotes', en: 'cenotes' },
  diving: { es: 'buceo', en: 'diving' },
  transfer: { es: 'traslados', en: 'transfers' },
  nightlife: { es: 'vida nocturna', en: 'nightlife' },
  restaurant: { es: 'restaurantes', en: 'restaurants' },
};

export const TAG_SEARCH_WORDS: Record<TravellerTag, Localized> = {
  families: { es: 'familias', en: 'family families' },
  couples: { es: 'parejas', en: 'couples' },
  groups: { es: 'grupos', en: 'groups' },
  adults_only: { es: 'solo adultos', en: 'adults only' },
  wheelchair_access: { es: 'silla de ruedas accesible', en: 'wheelchair accessible' },
};
