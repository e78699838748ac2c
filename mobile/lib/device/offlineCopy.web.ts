/** Has the browser keep the app's files, and asks it not to evict the books when space runs low. */
export function keepAppForOffline(): void {
  if (__DEV__) return;
  // Private windows may lack or refuse a service worker. The app then works only while online.
  navigator.serviceWorker?.register('/app/sw.js').catch(() => {});
  void navigator.storage.persist();
}
