/** Bounds a cache whose keys may be as many as a model's elements. */
export const SMALL_CACHE_SIZE = 2048;

/**
 * Caches the result of `computeValue` for each key, and starts anew at `maxSize` keys. The result
 * must not be undefined.
 */
export function memoizeByKey<Key, Value>(
  computeValue: (key: Key) => Value,
  maxSize = Infinity,
): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      value = computeValue(key);
      if (cache.size >= maxSize) cache.clear();
      cache.set(key, value);
    }
    return value;
  };
}
