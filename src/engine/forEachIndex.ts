/**
 * Calls `visitIndex` for each index below `count`. For a pass that does much for each item, this
 * starts faster than a loop: the JIT compiler compiles the callback once, and switches to it in
 * mid-pass, where it would compile a called function again inside each version of the loop.
 */
export function forEachIndex(count: number, visitIndex: (index: number) => void): void {
  for (let index = 0; index < count; index++) visitIndex(index);
}
