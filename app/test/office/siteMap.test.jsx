import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import SiteMap from '../../src/services/device/views/SiteMap';
import Constants from '../fakes/expo-constants';
import { setTilesLoad } from '../fakes/react-native-maps';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  { hasMapKey: true, tilesLoad: true, atFirst: 'map', later: 'map' },
  { hasMapKey: true, tilesLoad: false, atFirst: 'map', later: 'words' },
  { hasMapKey: false, tilesLoad: true, atFirst: 'words', later: 'words' },
])('with key $hasMapKey and tiles $tilesLoad it shows $atFirst, then $later', ({ hasMapKey, tilesLoad, ...shown }) => {
  Constants.expoConfig.extra.hasMapKey = hasMapKey;
  setTilesLoad(tilesLoad);
  render(
    <SiteMap pins={[{ lat: 41.9, lng: -87.6, label: 'Depot' }]} radiusM={150} fallback={<Text testID="words" />} />,
  );
  expect(screen.getByTestId(/^(map|words)$/).props.testID).toBe(shown.atFirst);
  act(() => jest.advanceTimersByTime(11_000));
  expect(screen.getByTestId(/^(map|words)$/).props.testID).toBe(shown.later);
});
