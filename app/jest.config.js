const { readdirSync } = require('node:fs');
const path = require('node:path');

// Each file in test/fakes stands in for the native module that it is named after.
const fakes = Object.fromEntries(
  readdirSync(path.join(__dirname, 'test/fakes'), { recursive: true })
    .filter((file) => /\.jsx?$/.test(file))
    .map((file) => file.replaceAll(path.sep, '/'))
    .map((file) => [`^${file.replace(/\.jsx?$/, '')}$`, `<rootDir>/test/fakes/${file}`]),
);

const SCRIPTS = '\\.[jt]sx?$';
const SHIPPED_UNCOMPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'reanimated-color-picker',
  'p-timeout',
];

function projectFor(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [, babelOptions] = preset.transform[SCRIPTS];
  return {
    ...preset,
    displayName: platform,
    testMatch: ['<rootDir>/test/**/*.test.js?(x)'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: { ...fakes, ...preset.moduleNameMapper },
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/support/phoneRuntime.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/eachTest.js'],
    transform: {
      ...preset.transform,
      // Screens load through import(), which Metro provides and Jest does not.
      [SCRIPTS]: [
        'babel-jest',
        { ...babelOptions, configFile: path.join(__dirname, 'babel.config.js'), plugins: ['dynamic-import-node'] },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${SHIPPED_UNCOMPILED.join('|')}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 180_000 };
