/** Caches the result of `computeValue` for each key. The result must not be undefined. */
export function memoize<Key, Value>(computeValue: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      value = computeValue(key);
      cache.set(key, value);
    }
    return value;
  };
}
