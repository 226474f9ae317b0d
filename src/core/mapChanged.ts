/** Like Array.map, but returns `items` itself if no item changes. Unchanged arrays are not written. */
export function mapChanged<Item>(
  items: Item[],
  updateItem: (item: Item) => Item,
): Item[] {
  const updatedItems = items.map(updateItem);
  return updatedItems.every((item, index) => item === items[index])
    ? items
    : updatedItems;
}
