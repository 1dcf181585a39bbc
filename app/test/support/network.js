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

  /** Ends what is under way, in a gap too short for the phone to notice. */
  cutRequests() {
    wire.cut();
    wire.up = true;
  },

  /** Keeps back the answers to addresses that match, as a slow link does, until `release()`. */
  holdAnswers(matches) {
    const held = [];
    wire.beforeAnswer = (url) => matches(url) && new Promise((resolve) => held.push(resolve));
    return {
      count: () => held.length,
      release() {
        wire.beforeAnswer = null;
        held.forEach((resolve) => resolve());
      },
    };
  },
};
