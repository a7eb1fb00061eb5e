export function findMinimum<Item>(items: readonly Item[], getCost: (item: Item) => number): Item {
  return items.reduce((best, item) => (getCost(item) < getCost(best) ? item : best));
}
