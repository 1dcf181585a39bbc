const permissionTexts = require('./locales/native/en.json').ios;

// What differs from one operator's build to another's. .env.example describes each setting.
module.exports = ({ config }) => {
  const mapKey = process.env.GOOGLE_MAPS_KEY;
  const appId = process.env.APP_ID || 'com.example.proofservice';
  return {
    ...config,
    ios: { ...config.ios, bundleIdentifier: appId, infoPlist: { ...permissionTexts } },
    android: { ...config.android, package: appId },
    plugins: [
      ...config.plugins,
      ['react-native-maps', { androidGoogleMapsApiKey: mapKey, iosGoogleMapsApiKey: mapKey }],
    ],
    // Only the browser build sets this. In a phone build it would move the bundled images too.
    experiments: { baseUrl: process.env.WEB_BASE_PATH },
    extra: {
      serverUrl: process.env.SERVER_URL ?? '',
      hasMapKey: Boolean(mapKey),
    },
  };
};
