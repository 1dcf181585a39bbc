// A closed tab runs nothing, so the browser sends only while the app is open.
export function defineBackgroundWork() {}

/** Keeps the app itself on this device, and asks the browser not to evict the queue when space runs short. */
export async function prepareOfflineStart() {
  await navigator.serviceWorker.register('/app/service-worker.js', { scope: '/' });
  await navigator.storage.persist();
}
