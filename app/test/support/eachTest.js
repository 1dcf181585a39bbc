import { readdirSync } from 'node:fs';
import path from 'node:path';
import { configure } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { wire } from './wire';

const FAKES = path.join(__dirname, '../fakes');
const fakes = readdirSync(FAKES, { recursive: true })
  .filter((file) => /\.jsx?$/.test(file))
  .map((file) => require(path.join(FAKES, file)));

configure({ asyncUtilTimeout: 30_000 });

beforeEach(async () => {
  // The app answers real sockets and timers whenever they fire, as it does on a phone, so not inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  AppState.currentState = 'active';
  wire.reset();
  for (const fake of fakes) await fake.resetFake?.();
});
