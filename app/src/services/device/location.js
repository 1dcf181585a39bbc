import * as Location from 'expo-location';

const SAME_PACE_MS = 2000;

/** Whether the app may read the position. `ask` prompts for missing access, and `insist` for precise access too. */
export async function locationAccess({ ask, insist }) {
  const summarise = ({ granted, ios, android }) => ({
    denied: !granted,
    approximate: granted && (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse'),
  });
  const access = summarise(await Location.getForegroundPermissionsAsync());
  if (!ask || !(access.denied || (insist && access.approximate))) return access;
  return summarise(await Location.requestForegroundPermissionsAsync());
}

/**
 * Reports each position as `{lat, lng, accuracyM, mocked?, at}`, with `at` in milliseconds on the phone's
 * clock, and resolves with a function that stops. The first position may be an old one from the system's cache.
 */
export async function watchPosition({ onPosition }) {
  let previous;
  const subscription = await Location.watchPositionAsync(
    { accuracy: Location.Accuracy.Highest, timeInterval: 1000, distanceInterval: 0 },
    ({ coords, timestamp, mocked }) => {
      const now = Date.now();
      const lag = now - timestamp;
      // Satellites keep their own time. Positions that advance at the pace of the phone's clock are
      // live, however far that clock is off.
      const live = previous && timestamp > previous.timestamp && Math.abs(lag - previous.lag) < SAME_PACE_MS;
      previous = { timestamp, lag };
      onPosition({
        lat: coords.latitude,
        lng: coords.longitude,
        // Android gives 0, and iOS a negative number, for an accuracy that is unknown.
        accuracyM: coords.accuracy > 0 ? coords.accuracy : null,
        mocked,
        at: live ? now : Math.min(now, timestamp),
      });
    },
  );
  return () => subscription.remove();
}
