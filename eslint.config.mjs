import reactNativeConfig from '@react-native/eslint-config/flat';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.{test,spec}.{ts,tsx}'];

/** A layer imports from its own group and the groups after it, never from an earlier one. */
const LAYER_GROUPS = [
  ['screens', 'navigation'],
  ['components', 'hooks', 'theme'],
  ['store'],
  ['sync', 'storage'],
  ['services'],
  ['domain'],
  ['utils'],
];

const UI_LAYERS = LAYER_GROUPS.slice(0, 2).flat();

/** Restricts relative imports that start in one of the named `src/` directories or files. */
function restrictModules(names, message) {
  return { regex: `^(\\.\\./)+(${names.join('|')})(/|$)`, message };
}

const SOURCE_RESTRICTIONS = [
  restrictModules(
    ['dev', 'test', 'bench'],
    'The release must work without it.',
  ),
  {
    regex: '^(react-dom|react-native-web)(/|$)|\\.web$',
    message: 'Browser code belongs in dev/.',
  },
  {
    regex: '^lucide-react-native(/icons)?$',
    allowTypeImports: true,
    message:
      'Metro bundles every icon. Import lucide-react-native/icons/<name>.',
  },
  {
    regex: '^chrono-node$',
    allowTypeImports: true,
    message: 'Metro bundles every locale. Import chrono-node/en.',
  },
];

const NON_NATIVE_RESTRICTIONS = [
  ...SOURCE_RESTRICTIONS,
  {
    regex: '^(\\.\\.?/)+native(/|$)',
    message: 'Only index.js imports src/native. Use the injected services.',
  },
  {
    regex: '^react-native$',
    importNames: ['Platform'],
    message: 'Use DeviceService.platform.',
  },
];

const UI_LIBRARY_RESTRICTION = {
  regex: '^(react|react-redux|react-native.*|@react-nav.*|@react-native.*)$',
  message: 'This layer runs without React and React Native.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
    },
  };
}

function restrictLayers(layers, groupIndex) {
  const higherLayers = LAYER_GROUPS.slice(0, groupIndex).flat();
  const isUi = UI_LAYERS.includes(layers[0]);
  return restrictImports(
    layers.map(layer => `src/${layer}/**/*.{ts,tsx}`),
    [
      ...NON_NATIVE_RESTRICTIONS,
      ...(isUi ? [] : [UI_LIBRARY_RESTRICTION]),
      restrictModules(
        ['App', ...higherLayers],
        `Imports point one way: ${LAYER_GROUPS.map(group => group.join('/')).join(' > ')}.`,
      ),
    ],
  );
}

const LOCAL_TIME_MESSAGE =
  'Hermes keeps a stale time zone. Use src/domain/localTime.ts.';

const LOCAL_TIME_SELECTORS = [
  'MemberExpression[property.name=/^[gs]et(FullYear|Month|Date|Day|Hours|Minutes|TimezoneOffset)$/]',
  'MemberExpression[property.name=/^to(Locale)?(Date|Time)String$/]',
  'MemberExpression[object.name="Intl"][property.name="DateTimeFormat"]',
  'NewExpression[callee.name="Date"][arguments.length>1]',
  'CallExpression[callee.name="dayjs"]',
];

export default defineConfig(
  globalIgnores([
    'android',
    'coverage',
    'dist',
    'ios',
    'test-results',
    'vendor',
  ]),
  reactNativeConfig,
  { rules: { 'no-void': 'off' } },

  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['./tsconfig.json', './tsconfig.tools.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // The project has no classes, so no method depends on `this`.
      '@typescript-eslint/unbound-method': 'off',
    },
  },

  restrictImports(['src/**/*.{ts,tsx}'], NON_NATIVE_RESTRICTIONS),
  LAYER_GROUPS.map(restrictLayers),
  restrictImports(
    ['src/native/**/*.{ts,tsx}'],
    [
      ...SOURCE_RESTRICTIONS,
      restrictModules(
        LAYER_GROUPS.slice(0, 4).flat(),
        'src/native only implements the interfaces in src/services.',
      ),
    ],
  ),
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/native/**'],
    rules: {
      'no-restricted-globals': ['error', 'document', 'localStorage', 'window'],
      'no-restricted-syntax': [
        'error',
        ...LOCAL_TIME_SELECTORS.map(selector => ({
          selector,
          message: LOCAL_TIME_MESSAGE,
        })),
      ],
    },
  },
  {
    files: ['src/**/*.web.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Program', message: 'Browser code belongs in dev/.' },
      ],
    },
  },

  {
    files: ['*.{js,mjs}', 'test/setup/**'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
);
