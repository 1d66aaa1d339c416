export function insertAt<Item>(items: Item[], index: number, item: Item): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

export function moveItem<Item>(items: Item[], fromIndex: number, toIndex: number): Item[] {
  const others = items.filter((_item, index) => index !== fromIndex);
  const item = items[fromIndex];
  return item === undefined ? items : insertAt(others, toIndex, item);
}
