/** After a reload, the previous document can hold the lock for a moment. */
const LOCK_TIMEOUT_MS = 2000;

/**
 * expo-sqlite's web build locks its files to one tab. Resolves to false when another
 * tab holds the lock; otherwise holds it until this tab closes.
 */
export function acquireTabLock(): Promise<boolean> {
  return new Promise((resolve) => {
    navigator.locks
      .request("minutebook-preview", { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
        resolve(true);
        return new Promise<never>(() => {});
      })
      .catch(() => resolve(false));
  });
}
