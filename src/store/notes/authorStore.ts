import { create } from 'zustand';
import { keyValueStorage } from '../keyValueStorage';

const STORAGE_KEY = 'authorName';

/** The author of this device's notes and comments. Empty until the user gives a name. */
export const useAuthorStore = create(() => ({
  authorName: keyValueStorage.getString(STORAGE_KEY) ?? '',
}));

export function setAuthorName(name: string): void {
  const authorName = name.trim();
  keyValueStorage.set(STORAGE_KEY, authorName);
  useAuthorStore.setState({ authorName });
}
