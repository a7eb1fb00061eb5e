/**
 * An empty array that the JavaScript engine already stores as doubles. One that starts out with
 * whole numbers is stored another way, and each loop that met both kinds would be compiled twice.
 */
export function createDoubleArray(): number[] {
  const array = [0.5];
  array.pop();
  return array;
}
