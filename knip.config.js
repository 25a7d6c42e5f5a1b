export default {
  // The hub's full-disk tests run it where Linux provides it.
  ignoreBinaries: ['prlimit'],
  workspaces: {
    'apps/mobile': {
      // Expo and Jest supply the first two, and Expo's preset loads the third.
      ignoreDependencies: ['babel-jest', 'babel-preset-expo', 'babel-plugin-react-compiler'],
    },
    'bench': {
      entry: [
        '*/run.ts',
        'hub/rule-client.ts',
        'server/relay.ts',
        '**/*.test.ts',
      ],
    },
    'dev/app': {
      // The Expo config is the mobile app's, which declares its plugins.
      ignoreDependencies: [/^expo-/],
    },
  },
};
