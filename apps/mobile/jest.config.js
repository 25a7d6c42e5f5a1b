// Packages that publish TypeScript, Flow or ES modules, by name prefix.
const TRANSFORMED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@react-navigation',
  '@gorhom',
  '@quidone',
  '@rozhkov',
  '@shopify',
  'standard-navigation',
  'suncalc',
  'temporal-',
  'uniwind',
];
const SOURCE_FILE_PATTERN = String.raw`\.[jt]sx?$`;

function createProject(platform) {
  const [babelJest, babelOptions] = require(`jest-expo/${platform}/jest-preset`).transform[SOURCE_FILE_PATTERN];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup', '@shopify/react-native-skia/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/src/test/setup.ts'],
    transform: {
      [SOURCE_FILE_PATTERN]: [
        babelJest,
        {
          ...babelOptions,
          plugins: [
            require.resolve('@babel/plugin-transform-dynamic-import'),
          ],
        },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`, '/node_modules/react-native-reanimated/plugin/', '/node_modules/@react-native/babel-preset/'],
    fakeTimers: { enableGlobally: true },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // Only stops a hung test: the first render transforms React Native's lazily required modules.
  testTimeout: 300_000,
};
