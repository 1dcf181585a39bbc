const permissionTexts = require('./locales/native/en.json').ios;

// What differs from one operator's build to another's. .env.example describes each setting.
module.exports = ({ config }) => {
  const { APP_ID, SERVER_URL, GOOGLE_MAPS_KEY, WEB_BASE_PATH } = process.env;
  const appId = APP_ID || 'com.example.proofservice';
  return {
    ...config,
    ios: { ...config.ios, bundleIdentifier: appId, infoPlist: { ...permissionTexts } },
    android: { ...config.android, package: appId },
    plugins: [
      ...config.plugins,
      ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_KEY, iosGoogleMapsApiKey: GOOGLE_MAPS_KEY }],
    ],
    // Only the browser build sets this. In a phone build it would move the bundled images too.
    experiments: { baseUrl: WEB_BASE_PATH },
    extra: {
      serverUrl: SERVER_URL ?? '',
      hasMapKey: Boolean(GOOGLE_MAPS_KEY),
    },
  };
};
