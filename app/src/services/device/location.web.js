// expo-location's browser watch drops its errors and files positions under the wrong watch id once
// the two counters differ, so this talks to the browser itself.

const RENEW_MS = 10_000;

/** The browser asks when the watch starts, and a refusal arrives through `onDenied`. */
export const locationAccess = async () => ({ denied: false, approximate: false });

export async function watchPosition({ onPosition, onDenied }) {
  const watch = () =>
    navigator.geolocation.watchPosition(
      ({ coords }) =>
        onPosition({ lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, at: Date.now() }),
      (error) => error.code === error.PERMISSION_DENIED && onDenied(),
      { enableHighAccuracy: true, maximumAge: 0 },
    );
  let id = watch();
  // A browser stays silent while its user stands still, which would look like a lost signal.
  const renewal = setInterval(() => {
    navigator.geolocation.clearWatch(id);
    id = watch();
  }, RENEW_MS);
  return () => {
    clearInterval(renewal);
    navigator.geolocation.clearWatch(id);
  };
}
