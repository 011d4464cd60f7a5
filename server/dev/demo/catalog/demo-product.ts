import { isAdultsOnly } from '../../../src/domain/availability.ts';
import type { Localized } from '../../../src/domain/locale.ts';
import type { ProductCategory, TravellerTag } from '../../../src/domain/product.ts';
import type { NewProduct } from '../../../src/modules/catalog/operator-schemas.ts';
import { CANCELLATION_POLICIES, EXCLUSIONS, INCLUSIONS, PACKING_ITEMS } from './shared-text.ts';

export interface DemoProduct extends NewProduct {
  /** File names in `photos/` without the extension. The first is the cover. */
  photoNames: string[];
  /** Closed dates, as days after the catalog is seeded. */
  closedDayOffsets?: number[];
}

/** The fields that a definition writes in a shorter form than `DemoProduct`. */
interface ShortFields {
  /** A string is the same in both languages. */
  meetingPoint: Localized | string;
  tags: TravellerTag[];
  /** Absent for an adults-only product. */
  priceChildMxn?: number;
  /** Every product is offered in Spanish and English too. */
  otherLanguages?: DemoProduct['languages'];
  inclusions: (keyof typeof INCLUSIONS)[];
  exclusions: (keyof typeof EXCLUSIONS)[];
  whatToBring: (keyof typeof PACKING_ITEMS)[];
  cancellationPolicy: keyof typeof CANCELLATION_POLICIES;
}

type ProductDefinition = ShortFields &
  Omit<DemoProduct, keyof ShortFields | 'category' | 'languages'>;

const ADULT_AGE = 18;

function buildProduct(category: ProductCategory, definition: ProductDefinition): DemoProduct {
  const { meetingPoint, otherLanguages = [], ...fields } = definition;
  return {
    ...fields,
    category,
    meetingPoint:
      typeof meetingPoint === 'string' ? { es: meetingPoint, en: meetingPoint } : meetingPoint,
    priceChildMxn: definition.priceChildMxn ?? 0,
    minimumAge: isAdultsOnly(definition) ? ADULT_AGE : definition.minimumAge,
    languages: ['es', 'en', ...otherLanguages],
    inclusions: definition.inclusions.map((key) => INCLUSIONS[key]),
    exclusions: definition.exclusions.map((key) => EXCLUSIONS[key]),
    whatToBring: definition.whatToBring.map((key) => PACKING_ITEMS[key]),
    cancellationPolicy: CANCELLATION_POLICIES[definition.cancellationPolicy],
  };
}

export function defineProducts<Key extends string>(
  category: ProductCategory,
  definitions: Record<Key, ProductDefinition>,
) {
  const entries = Object.entries<ProductDefinition>(definitions).map(([key, definition]) => [
    key,
    buildProduct(category, definition),
  ]);
  return Object.fromEntries(entries) as Record<Key, DemoProduct>;
}
