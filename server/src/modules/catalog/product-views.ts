import type { Config } from '../../config.ts';
import type { Product } from '../../db/schema/catalog.ts';
import type { Locale, Localized } from '../../domain/locale.ts';
import { splitSearchTerms } from '../../domain/text.ts';
import { CATEGORY_SEARCH_WORDS, TAG_SEARCH_WORDS } from '../../i18n/catalog.ts';
import type { ProductPhoto } from './product-photos.ts';
import type { LocalizedProduct } from './schemas.ts';

/** A search term has no spaces, so a repeated word adds nothing and is dropped. */
function buildSearchText(texts: Localized[]): string {
  const words = splitSearchTerms(texts.map(({ es, en }) => `${es} ${en}`).join(' '));
  return [...new Set(words)].join(' ');
}

/** The product with its text in both languages, its photos and its derived fields. */
export function toProductDetails(config: Config, product: Product, photos: ProductPhoto[]) {
  const titleTexts = [
    product.name,
    CATEGORY_SEARCH_WORDS[product.category],
    { es: product.zone, en: product.zone },
  ];
  return {
    ...product,
    photos,
    pageUrl: `${config.PUBLIC_URL}/p/${product.id}`,
    searchTitle: buildSearchText(titleTexts),
    searchText: buildSearchText([
      ...titleTexts,
      ...product.tags.map((tag) => TAG_SEARCH_WORDS[tag]),
      ...product.inclusions.map(({ label }) => label),
      product.description,
    ]),
  };
}
export type ProductDetails = ReturnType<typeof toProductDetails>;

export function localizeProduct(product: ProductDetails, locale: Locale): LocalizedProduct {
  const localize = (text: Localized) => text[locale];
  return {
    ...product,
    name: localize(product.name),
    description: localize(product.description),
    meetingPoint: localize(product.meetingPoint),
    inclusions: product.inclusions.map(({ kind, label }) => ({ kind, label: localize(label) })),
    exclusions: product.exclusions.map(localize),
    whatToBring: product.whatToBring.map(localize),
    sellingTips: product.sellingTips.map(localize),
    instructions: product.instructions && localize(product.instructions),
    cancellationPolicy: product.cancellationPolicy && localize(product.cancellationPolicy),
    createdAt: product.createdAt.toISOString(),
    updatedAt: product.updatedAt.toISOString(),
  };
}
