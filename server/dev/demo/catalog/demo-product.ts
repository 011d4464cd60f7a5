import type { NewProduct } from '../../../src/modules/catalog/operator-schemas.ts';

export interface DemoProduct extends NewProduct {
  /** File names in `photos/` without the extension. The first is the cover. */
  photoNames: string[];
  /** Closed dates, as days after the catalog is seeded. */
  closedDayOffsets?: number[];
}
