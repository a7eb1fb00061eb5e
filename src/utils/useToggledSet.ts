import { useCallback, useState } from 'react';

/** Returns a set that starts empty, and a function that adds a key to it or removes the key again. */
export function useToggledSet<Key>(): [ReadonlySet<Key>, (key: Key) => void] {
  const [keys, setKeys] = useState<ReadonlySet<Key>>(new Set());
  const toggleKey = useCallback((key: Key) => {
    setKeys((previousKeys) => {
      const nextKeys = new Set(previousKeys);
      if (!nextKeys.delete(key)) nextKeys.add(key);
      return nextKeys;
    });
  }, []);
  return [keys, toggleKey];
}
