const LOCK_NAME = 'lintel-storage';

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
