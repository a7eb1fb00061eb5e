/** The first index below `count` at which `getCost` is smallest. */
export function findMinimumIndex(count: number, getCost: (index: number) => number): number {
  let bestIndex = 0;
  let bestCost = Infinity;
  for (let index = 0; index < count; index++) {
    const cost = getCost(index);
    if (cost < bestCost) {
      bestCost = cost;
      bestIndex = index;
    }
  }
  return bestIndex;
}

/** The first of one or more `items` for which `getCost` is smallest. */
export function findMinimum<Item>(items: readonly Item[], getCost: (item: Item) => number): Item {
  return items[findMinimumIndex(items.length, (index) => getCost(items[index]))];
}
