import { createMMKV } from 'react-native-mmkv';

/** Holds the settings and the cache stamps. On the desktop, MMKV stores them in localStorage. */
export const keyValueStorage = createMMKV({ id: 'lintel' });
