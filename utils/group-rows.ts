export type GroupedRow<Item> = { heading: string } | { item: Item };

/** Inserts a heading row wherever `getHeading` changes between neighbouring items. */
export function groupRows<Item>(
  items: readonly Item[],
  getHeading?: (item: Item) => string,
): GroupedRow<Item>[] {
  let previousHeading: string | undefined;
  return items.flatMap((item) => {
    const heading = getHeading?.(item);
    const isNewGroup = heading !== undefined && heading !== previousHeading;
    previousHeading = heading;
    return isNewGroup ? [{ heading }, { item }] : [{ item }];
  });
}
