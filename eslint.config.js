const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];
const NON_SHIPPING_FILES = [...TEST_FILES, 'src/test/**'];

const IMPORTS = {
  dev: { regex: '(^|/)dev/', message: 'Shipped code must not import dev/.' },
  iconRoot: {
    regex: '^phosphor-react-native$',
    allowTypeImports: true,
    message: 'Import icons from components/ui/icons.',
  },
  device: {
    regex:
      '^(expo-(audio|calendar|camera|contacts|file-system|image-picker|local-authentication|notifications|screen-capture|secure-store|sharing|sqlite)|@react-native-community/)|adapters/native',
    message: 'Use the adapter that the entry point provides.',
  },
  sql: {
    regex: '^drizzle-orm|/db/(schema|rows|outbox)',
    allowTypeImports: true,
    message: 'UI code reads through db/queries and writes through db/repositories.',
  },
  react: {
    regex: '^(react|expo)($|[-/])|/(components|hooks|screens|navigation)/',
    message: 'Domain, database and service code must run without React.',
  },
};

const SYNTAX = {
  environment: {
    selector: "MemberExpression[object.name='process'][property.name='env']",
    message: 'Only config/ reads process.env.',
  },
  hermes: {
    selector:
      "MemberExpression[object.name='Intl'][property.name=/^(PluralRules|RelativeTimeFormat|ListFormat|DisplayNames|Segmenter)$/], MemberExpression[property.name='toSorted']",
    message: 'Hermes does not implement this.',
  },
  browser: {
    selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
    message: 'The preview passes a fake adapter instead.',
  },
  pushToken: {
    selector: 'Identifier[name=/^get\\w*PushTokenAsync$/]',
    message: 'Requesting a push token contacts a third party.',
  },
};

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: NON_SHIPPING_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [IMPORTS.dev, IMPORTS.iconRoot, ...patterns] },
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores([
    'server/.venv',
    '**/dist',
    '**/.expo',
    '.cache',
    'test-results',
    'android',
    'ios',
    '**/*.generated.ts',
  ]),
  expoConfig,
  // TypeScript checks namespace members, computed ones included.
  { rules: { 'import/namespace': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    // A fake implements an asynchronous interface with synchronous code.
    rules: { '@typescript-eslint/require-await': 'off' },
  },
  restrictImports(['src/**'], IMPORTS.device),
  restrictImports(['src/adapters/**']),
  restrictImports(
    ['src/{components,hooks,navigation,routes,screens}/**'],
    IMPORTS.device,
    IMPORTS.sql,
  ),
  restrictImports(['src/{db,domain,services,stores,utils}/**'], IMPORTS.device, IMPORTS.react),
  {
    files: ['src/**'],
    ignores: [...NON_SHIPPING_FILES, 'src/config/**'],
    rules: { 'no-restricted-syntax': ['error', ...Object.values(SYNTAX)] },
  },
  {
    files: ['src/**'],
    ignores: [...NON_SHIPPING_FILES, 'src/adapters/**'],
    rules: { 'no-restricted-globals': ['error', 'fetch', 'WebSocket', 'XMLHttpRequest', 'crypto'] },
  },
]);
