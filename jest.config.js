const ESM_PACKAGES = 'react-native|@react-native|expo|@expo|@react-navigation|p-timeout';

// These need the preset's Babel plugins. SWC compiles the rest, which is much faster on an empty cache.
const BABEL_PACKAGES = '@?expo|@?react-native/';
const SWC_TRANSFORMER = [
  '@swc/jest',
  { jsc: { parser: { syntax: 'typescript', tsx: true }, transform: { react: { runtime: 'automatic' } } } },
];

const EMULATOR_SETUP = {
  setupFiles: ['<rootDir>/tests/support/avoidMidnight.ts', '<rootDir>/tests/support/createProjectId.ts'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/installHttpClients.ts', '<rootDir>/tests/support/checkIndexes.ts'],
};

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/$1',
  // This build uses WebChannel, as a phone does. The Node build uses gRPC, whose Listen streams the emulator corrupts
  // at random (firebase/firebase-tools#8654).
  '^@firebase/firestore$': '<rootDir>/node_modules/@firebase/firestore/dist/index.cjs.js',
};

function createNodeProject(displayName, testMatch, setup = {}) {
  return {
    displayName,
    testMatch,
    ...setup,
    moduleNameMapper,
    testEnvironment: 'node',
    transform: { '\\.[jt]sx?$': SWC_TRANSFORMER },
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
    // Screens talk to the real emulators, which takes Node's network stack.
    testEnvironment: 'node',
    testEnvironmentOptions: { customExportConditions: ['node', 'require', 'react-native'] },
    transform: { [`^(?!.*/node_modules/(${BABEL_PACKAGES})).*\\.[jt]sx?$`]: SWC_TRANSFORMER },
    transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES})`],
    setupFiles: EMULATOR_SETUP.setupFiles,
    setupFilesAfterEnv: [...EMULATOR_SETUP.setupFilesAfterEnv, '<rootDir>/tests/screens/support/setup.ts'],
  };
}

module.exports = {
  // The first screen test of a worker also compiles the app.
  testTimeout: 120_000,
  // Workers mostly wait for the emulators, so this suits two cores as well.
  maxWorkers: 3,
  projects: [
    createNodeProject('unit', ['<rootDir>/{domain,lib,locales,functions/src,scripts,dev}/**/*.test.ts']),
    createNodeProject('rules', ['<rootDir>/tests/rules/**/*.test.ts']),
    createNodeProject('functions', ['<rootDir>/tests/functions/**/*.test.ts'], EMULATOR_SETUP),
    createScreenProject('android'),
    createScreenProject('ios'),
  ],
};
