import { act, render, screen } from '@testing-library/react-native';
import SiteMap from '../../src/services/device/views/SiteMap';
import Constants from '../fakes/expo-constants';
import { setTilesLoad } from '../fakes/react-native-maps';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const drawn = () => (screen.toJSON() === null ? 'nothing' : screen.getByTestId('map').props.testID);

test.each([
  { hasMapKey: true, tilesLoad: true, atFirst: 'map', later: 'map' },
  { hasMapKey: true, tilesLoad: false, atFirst: 'map', later: 'nothing' },
  { hasMapKey: false, tilesLoad: true, atFirst: 'nothing', later: 'nothing' },
])('with key $hasMapKey and tiles $tilesLoad it shows $atFirst, then $later', ({ hasMapKey, tilesLoad, ...shown }) => {
  Constants.expoConfig.extra.hasMapKey = hasMapKey;
  setTilesLoad(tilesLoad);
  render(<SiteMap pins={[{ lat: 41.9, lng: -87.6, label: 'Depot' }]} radiusM={150} />);
  expect(drawn()).toBe(shown.atFirst);
  act(() => jest.advanceTimersByTime(11_000));
  expect(drawn()).toBe(shown.later);
});
