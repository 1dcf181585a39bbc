/** A browser talks to the server that served the page. */
export const host = {
  asksForServer: false,
  defaultServerUrl: () => window.location.origin,
  linkPrefixes: () => [],
  declareLanguage(language) {
    document.documentElement.lang = language;
  },
};
