// expo-location's browser watch drops its errors and files positions under the wrong watch id once
// the two counters differ, so this talks to the browser itself.

const RENEW_MS = 10_000;
const watchers = new Set();
let watchId;
let renewal;

const report = ({ coords }) =>
  watchers.forEach(({ onPosition }) =>
    onPosition({ lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, at: Date.now() }),
  );
const refuse = (error) => error.code === error.PERMISSION_DENIED && watchers.forEach(({ onDenied }) => onDenied());

// A browser stays silent while its user stands still, even to a second watch, which would look like a
// lost signal. So everyone shares one watch, and it starts anew for each newcomer and every few seconds.
function renewWatch() {
  clearTimeout(renewal);
  navigator.geolocation.clearWatch(watchId);
  if (watchers.size === 0) return;
  watchId = navigator.geolocation.watchPosition(report, refuse, { enableHighAccuracy: true, maximumAge: 0 });
  renewal = setTimeout(renewWatch, RENEW_MS);
}

/** The browser asks when the watch starts, and a refusal arrives through `onDenied`. */
export const locationAccess = async () => ({ denied: false, approximate: false });

export async function watchPosition(watcher) {
  watchers.add(watcher);
  renewWatch();
  return () => {
    watchers.delete(watcher);
    renewWatch();
  };
}
