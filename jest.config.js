import { availableParallelism } from 'node:os';

// All workers share one server process.
const MAX_WORKER_COUNT = 4;
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry/react-native',
];

const baseProject = {
  roots: ['<rootDir>/mobile'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};

export default {
  globalSetup: '<rootDir>/mobile/test/support/global-setup.mjs',
  globalTeardown: '<rootDir>/mobile/test/support/global-teardown.mjs',
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  testTimeout: 120_000,
  projects: [
    {
      ...baseProject,
      displayName: 'app',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/mobile/test/**/*.test.js'],
      testPathIgnorePatterns: ['<rootDir>/mobile/test/device/'],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/mobile/test/support/setup.js'],
    },
    ...['ios', 'android'].map((platform) => ({
      ...baseProject,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: [
        '<rootDir>/mobile/test/device/*.test.js',
        `<rootDir>/mobile/test/device/${platform}/*.test.js`,
      ],
    })),
  ],
};
