export function insertAt<Item>(items: Item[], index: number, item: Item): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

/** A `toIndex` past the end moves the item to the end. A negative one, or an unknown `fromIndex`, changes nothing. */
export function moveItem<Item>(items: Item[], fromIndex: number, toIndex: number): Item[] {
  const item = items[fromIndex];
  const otherItems = items.filter((_, index) => index !== fromIndex);
  return item === undefined || toIndex < 0 ? items : insertAt(otherItems, toIndex, item);
}
