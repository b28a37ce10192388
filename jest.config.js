/** Tests that render nothing and import no React Native module. */
const NODE_TEST_GLOBS = [
  'src/*.test.ts',
  'src/{domain,guides,services,storage,store,sync,utils}/**/*.test.ts',
  'test/{fakes,model,native,runtime}/**/*.test.ts',
  '{bench,dev,scripts}/**/*.test.ts',
].map(glob => `${__dirname}/${glob}`);

/** Packages that ship ES modules, JSX or `import()`. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'immer',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const sharedConfig = {
  transform: {
    '\\.([cm]?js|tsx?)$': [
      'babel-jest',
      { plugins: [require.resolve('./test/setup/transformDynamicImport.js')] },
    ],
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
  // Jest 29 does not resolve the wildcard in chrono-node's `exports`.
  moduleNameMapper: {
    '^chrono-node/en$': require.resolve('chrono-node/en'),
  },
};

module.exports = {
  // The first render transforms React Native, which is slow on two cores.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: NODE_TEST_GLOBS,
    },
    {
      ...sharedConfig,
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testMatch: [
        '<rootDir>/{src,test}/**/*.test.{ts,tsx}',
        ...NODE_TEST_GLOBS.map(glob => `!${glob}`),
      ],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setup/setUpReactNative.js'],
    },
  ],
};
