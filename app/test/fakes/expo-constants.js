import { expo } from '../../app.json';

const Constants = { expoConfig: expo };

/** Tests set what a build would take from its environment on `expoConfig.extra`. */
export function resetFake() {
  Constants.expoConfig = { ...expo, extra: { serverUrl: '', hasMapKey: false } };
}

resetFake();

export default Constants;
