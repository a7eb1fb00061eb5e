const INITIAL_LENGTH = 65_536;

/**
 * Returns a function that lends one typed array of at least `length` items, with stale contents.
 * Most meshes have a few dozen vertices, and allocating typed arrays would cost more than the work.
 */
export function createScratchArray<View extends { length: number }>(
  ViewType: new (length: number) => View,
): (length: number) => View {
  let array = new ViewType(INITIAL_LENGTH);
  return (length) => {
    if (array.length < length) array = new ViewType(Math.max(length, array.length * 2));
    return array;
  };
}
