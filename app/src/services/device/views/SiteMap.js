import Constants from 'expo-constants';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { palette, radius } from '../../../core/theme';
import { regionAround } from '../../../helpers/mapRegion';

// The map reports no error when its tiles cannot be had; it only stays grey.
const TILES_DEADLINE_MS = 10_000;

/** A still map of the pins, with a circle of `radiusM` round the first. Where no map can be shown, it draws nothing. */
export default function SiteMap({ pins, radiusM }) {
  // Google's map crashes the app when it is mounted without a key.
  const [tiles, setTiles] = useState(Constants.expoConfig.extra.hasMapKey ? 'loading' : 'unavailable');
  const onMapLoaded = useCallback(() => setTiles('loaded'), []);

  useEffect(() => {
    if (tiles !== 'loading') return undefined;
    const deadline = setTimeout(() => setTiles('unavailable'), TILES_DEADLINE_MS);
    return () => clearTimeout(deadline);
  }, [tiles]);

  if (tiles === 'unavailable') return null;
  const points = pins.map(({ lat, lng }) => ({ latitude: lat, longitude: lng }));
  return (
    <View style={styles.frame} pointerEvents="none">
      <MapView
        provider={PROVIDER_GOOGLE}
        style={styles.map}
        region={regionAround(pins, radiusM)}
        onMapLoaded={onMapLoaded}
      >
        {radiusM > 0 && <Circle center={points[0]} radius={radiusM} strokeColor={palette.navy} strokeWidth={2} />}
        {pins.map(({ label }, index) => (
          <Marker
            key={index}
            coordinate={points[index]}
            title={label}
            pinColor={index === 0 ? palette.navy : undefined}
          />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 200, borderRadius: radius.control, overflow: 'hidden' },
  map: { flex: 1 },
});
