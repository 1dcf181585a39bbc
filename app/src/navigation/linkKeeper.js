import { Linking } from 'react-native';

/**
 * A phone's links, for navigators that come and go with the session. One that arrives before sign-in waits for it,
 * and each is opened once. A browser asks for none of this, since it keeps the link in its address bar.
 */
export function createLinkKeeper() {
  let waiting;
  return ({ signedIn }) => ({
    async getInitialURL() {
      const url = waiting === undefined ? await Linking.getInitialURL() : waiting;
      waiting = signedIn ? null : url;
      return url;
    },
    subscribe(open) {
      const subscription = Linking.addEventListener('url', ({ url }) => {
        if (!signedIn) waiting = url;
        open(url);
      });
      return () => subscription.remove();
    },
  });
}
