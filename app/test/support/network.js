import { setConnected } from '../fakes/@react-native-community/netinfo';
import { wire } from './wire';

export const network = {
  /** Every request that the app has started in this test, as `{method, path}`. */
  requests: wire.requests,

  airplane(on) {
    if (on) wire.cut();
    else wire.up = true;
    setConnected(!on);
  },
};
