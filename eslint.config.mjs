import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TYPESCRIPT_FILES = ['**/*.{ts,tsx,mts}'];
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts', '**/test/**', '**/*.config.{ts,mts}'];
const MOBILE_SOURCE = 'apps/mobile/src';

const NO_DEV_IMPORTS = {
  regex: '(^|/)(dev|test)/|^@hangboard/core/testing',
  message: 'Source must not import dev or test modules.',
};
const NO_ICON_INDEX = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/NAME: the index adds 2 MB to the bundle.',
};

/** Forbids `files` to import the layers `forbiddenLayers` of the mobile source. */
function restrictMobileLayer(files, forbiddenLayers) {
  const layerPattern = {
    regex: `^(\\.\\./)+(${forbiddenLayers.join('|')})(/|$)`,
    message: 'Imports point one way: routes, features, then ui, services and database, then core.',
  };
  return restrictImports(files, [NO_ICON_INDEX, layerPattern]);
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [NO_DEV_IMPORTS, ...patterns] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/ios/', '**/android/', '**/*.generated.*']),
  { files: ['apps/mobile/**/*.{ts,tsx,js}'], extends: [expoConfig] },
  {
    files: ['apps/mobile/**/*.{ts,tsx,js}'],
    // The type checker already resolves imports, and these rules parse every dependency again.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.{ts,tsx,mts,js,mjs}'], extends: [typescriptEslint.configs.strict] },
  { files: ['apps/mobile/test/*.js'], languageOptions: { globals: { jest: 'readonly' } } },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: TYPESCRIPT_FILES,
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'no-nested-ternary': 'error',
      eqeqeq: 'error',
    },
  },
  {
    // Fakes implement asynchronous interfaces in memory.
    files: ['apps/*/dev/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/require-await': 'off' },
  },

  restrictImports(
    ['packages/core/src/**'],
    [{ regex: '^(node:|react|expo|fastify|@hangboard/)', message: 'Core is pure domain logic.' }],
  ),
  {
    files: ['packages/core/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take nowMs as a parameter.' },
        { object: 'Math', property: 'random', message: 'Take random values as a parameter.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ':matches(NewExpression[callee.name="Date"], CallExpression[callee.name="dayjs"])[arguments.length=0]',
          message: 'Take nowMs as a parameter.',
        },
      ],
    },
  },

  restrictImports(['apps/server/src/**'], []),

  restrictImports([`${MOBILE_SOURCE}/**`, 'apps/mobile/index.ts'], [NO_ICON_INDEX]),
  restrictMobileLayer([`${MOBILE_SOURCE}/features/**`], ['app']),
  restrictMobileLayer([`${MOBILE_SOURCE}/ui/**`], ['app', 'features', 'database']),
  restrictMobileLayer([`${MOBILE_SOURCE}/{services,database}/**`], ['app', 'features', 'ui']),
  {
    files: [`${MOBILE_SOURCE}/**`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'document', 'window', 'localStorage'],
    },
  },
);
