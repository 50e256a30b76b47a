export function createList<Item>(
  length: number,
  createItem: () => Item,
): Item[] {
  return Array.from({length}, () => createItem());
}
