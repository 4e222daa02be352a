/** Both APIs are missing on plain HTTP. A new service worker waits until every tab has closed. */
export const enableOfflineUse = () =>
  window.addEventListener('load', () => {
    // Offline, the update check fails and the installed version carries on.
    navigator.serviceWorker?.register('./sw.js').catch(() => {});
    navigator.storage?.persist();
  });
