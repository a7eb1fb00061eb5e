const LOCK_NAME = 'lintel-storage';
const RELOAD_DELAY_MS = 1000;

/**
 * Resolves when this window is the only one that uses the storage, and holds the lock until the
 * window closes. SQLite's files can be open in one window only.
 */
export function acquireWindowLock(onBlocked: () => void): Promise<void> {
  return new Promise((resolve, reject) => {
    const holdLock = (): Promise<never> => {
      resolve();
      return new Promise(() => {});
    };
    navigator.locks
      .request(LOCK_NAME, { ifAvailable: true }, (lock) => {
        if (lock) return holdLock();
        onBlocked();
        return navigator.locks.request(LOCK_NAME, holdLock);
      })
      .catch(reject);
  });
}

/**
 * A closed window's SQLite worker outlives its lock while it finishes a statement, and keeps the
 * files locked. expo-sqlite cannot open again after that failure, so the page loads again instead.
 */
export function reloadIfFilesLocked(error: unknown): Promise<never> {
  if (!String(error).includes('NoModificationAllowedError')) throw error;
  return new Promise(() => setTimeout(() => location.reload(), RELOAD_DELAY_MS));
}
