process.env.TZ = 'Africa/Kampala';
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const ROOTS = ['<rootDir>/src', '<rootDir>/test'];
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'gifted-charts-core'
];

function definePlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ROOTS,
    testMatch: ['**/*.test.tsx', '**/services/device/*.test.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setupNative.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js'
    }
  };
}

module.exports = {
  testTimeout: 120_000,
  // Without a limit, one worker's heap grows to 2 GB over the whole suite.
  workerIdleMemoryLimit: '800MB',
  projects: [
    {
      displayName: 'logic',
      roots: ROOTS,
      testEnvironment: '<rootDir>/test/timeZoneEnvironment.js',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/services/device/']
    },
    definePlatformProject('ios'),
    definePlatformProject('android')
  ]
};
