import Constants from 'expo-constants';

/** A phone can be pointed at any server. Its build may name the one to offer first. */
export const host = {
  asksForServer: true,
  defaultServerUrl: () => Constants.expoConfig.extra.serverUrl,
  linkPrefixes: () => [`${Constants.expoConfig.scheme}://`],
  // Screen readers on a phone follow the system's language.
  declareLanguage() {},
};
