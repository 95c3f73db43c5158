const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1', '^@domain/(.*)$': '<rootDir>/domain/$1' };

/** Packages that ship only ES modules, which Jest has to convert. */
const SERVER_MODULES = [
  'p-map',
  'p-retry',
  'is-network-error',
  'fontkit',
  'unicode-properties',
  'unicode-trie',
  'dfa',
  'brotli',
  'linebreak',
  '@noble',
  'file-type',
  'strtok3',
  'token-types',
  'uint8array-extras',
  '@tokenizer',
  '@borewit',
];

const nodeProject = (displayName, testMatch) => ({
  displayName,
  testMatch,
  // Jest does not know the export condition that file-type uses.
  moduleNameMapper: { ...moduleNameMapper, '^file-type$': require.resolve('file-type') },
  modulePathIgnorePatterns: ['<rootDir>/.local'],
  testEnvironment: 'node',
  transform: { '\\.m?[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: [`/node_modules/(?!(${SERVER_MODULES.join('|')})/)`],
});

const APP_MODULES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  'sonner-native',
  'firebase',
  '@firebase',
  '@formatjs',
];

const phoneProject = (platform, kind, testMatch, setupFiles = []) => ({
  displayName: `${platform}-${kind}`,
  preset: `jest-expo/${platform}`,
  testMatch,
  moduleNameMapper,
  modulePathIgnorePatterns: ['<rootDir>/.local'],
  setupFiles: ['<rootDir>/test/support/phoneSetup.js', ...setupFiles],
  transform: {
    '\\.m?[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'], caller: { name: 'metro', platform } }],
  },
  transformIgnorePatterns: [`/node_modules/(?!${APP_MODULES.join('|')})`],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    nodeProject('unit', ['<rootDir>/{domain,functions,office}/**/__tests__/*.test.ts']),
    ...['ios', 'android'].flatMap((platform) => [
      phoneProject(platform, 'unit', ['<rootDir>/src/**/__tests__/*.test.{ts,tsx}']),
      phoneProject(
        platform,
        'screens',
        ['<rootDir>/test/phone/*.test.tsx'],
        ['<rootDir>/test/phone/setup.js'],
      ),
    ]),
    nodeProject('backend', ['<rootDir>/test/{api,rules,office,faults}/*.test.ts']),
    nodeProject('release', ['<rootDir>/test/release/*.test.ts']),
  ],
};
