const ESM_PACKAGES = 'react-native|@react-native|expo|@expo|@react-navigation|p-timeout';

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    moduleNameMapper,
    testEnvironment: 'node',
    transformIgnorePatterns: ['/node_modules/(?!p-timeout)'],
  };
}

function createScreenProject(platform) {
  return {
    displayName: `screens-${platform}`,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/screens/**/*.test.{ts,tsx}'],
    moduleNameMapper: {
      ...moduleNameMapper,
      // Only Auth's React Native build can keep a user in the phone's storage.
      '^firebase/auth$': '<rootDir>/node_modules/@firebase/auth/dist/rn/index.js',
    },
    // Screens talk to the real emulators, which takes Node's network stack and Firestore's Node build.
    testEnvironment: 'node',
    testEnvironmentOptions: { customExportConditions: ['node', 'require', 'react-native'] },
    transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES})`],
    setupFilesAfterEnv: ['<rootDir>/tests/screens/support/setup.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  // Workers mostly wait for the emulators, so this suits two cores as well.
  maxWorkers: 3,
  projects: [
    createNodeProject('unit', ['<rootDir>/{domain,lib,locales,functions/src,scripts,dev}/**/*.test.ts']),
    createNodeProject('rules', ['<rootDir>/tests/rules/**/*.test.ts']),
    createNodeProject('functions', ['<rootDir>/tests/functions/**/*.test.ts']),
    createScreenProject('android'),
    createScreenProject('ios'),
  ],
};
