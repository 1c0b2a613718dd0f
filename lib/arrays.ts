/** Returns `items` without `item` when it is present, and with it otherwise. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** Keeps the order within the matches and within the other items. */
export function moveMatchesFirst<Item>(items: readonly Item[], isMatch: (item: Item) => boolean): Item[] {
  return [...items.filter(isMatch), ...items.filter((item) => !isMatch(item))];
}
