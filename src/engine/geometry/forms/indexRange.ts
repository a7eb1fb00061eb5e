/** Adds `amount` to each of `indices` from `start` to `end`. */
export function addToRange(indices: Int32Array, start: number, end: number, amount: number): void {
  for (let index = start; index < end; index++) indices[index] += amount;
}
