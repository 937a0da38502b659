/** With the item if it lacked it, and else without. */
export function toggled<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** With one item a place earlier or later. At either end it stays. */
export function moved<Item>(items: readonly Item[], index: number, by: -1 | 1): Item[] {
  const next = [...items];
  next.splice(Math.max(0, index + by), 0, ...next.splice(index, 1));
  return next;
}
