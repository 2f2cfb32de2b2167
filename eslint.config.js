const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** What each layer may import, besides itself. */
const ALLOWED_IMPORTS = {
  domain: [],
  services: ['domain'],
  i18n: ['domain'],
  ui: ['i18n', 'services', 'domain'],
  database: ['i18n', 'services', 'domain'],
  device: ['ui', 'i18n', 'services', 'domain'],
  features: ['database', 'ui', 'i18n', 'services', 'domain'],
  startup: ['features', 'database', 'ui', 'i18n', 'services', 'domain'],
};

const layerZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowedLayers].map((name) => `./${name}`),
    message: `src/${layer} may import only: ${[layer, ...allowedLayers].join(', ')}.`,
  })),
  { target: './src', from: './app', message: 'Only the router imports route files.' },
  {
    target: ['./app', './src/App.tsx'],
    from: './src/device',
    message: 'Only entry points import device adapters. Use the services context.',
  },
  {
    target: ['./app', './src', './index.ts'],
    from: ['./dev', './test', './e2e'],
    message: 'Production code must not import dev/, test/ or e2e/.',
  },
];

const NETWORK_MESSAGE = 'The app makes no network requests.';
const HERMES_MESSAGE = 'Hermes does not implement this, although Node and Chromium do.';

const restrictedGlobals = [
  ...['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'].map((name) => ({
    name,
    message: NETWORK_MESSAGE,
  })),
  ...['Temporal', 'Iterator', 'crypto', 'Buffer'].map((name) => ({
    name,
    message: HERMES_MESSAGE,
  })),
];

const restrictedProperties = [
  { property: 'localeCompare', message: 'It is slow in Hermes. Use compareNames.' },
  ...['downloadFileAsync', 'createDownloadTask', 'createUploadTask', 'upload'].map((property) => ({
    property,
    message: NETWORK_MESSAGE,
  })),
  ...['toSorted', 'fromBase64', 'fromHex'].map((property) => ({
    property,
    message: HERMES_MESSAGE,
  })),
  ...[
    'Object.groupBy',
    'Map.groupBy',
    'Array.fromAsync',
    'RegExp.escape',
    'Intl.RelativeTimeFormat',
    'Intl.PluralRules',
    'Intl.ListFormat',
    'Intl.Segmenter',
  ].map((member) => {
    const [object, property] = member.split('.');
    return { object, property, message: HERMES_MESSAGE };
  }),
];

const restrictedImports = {
  paths: [
    {
      name: 'expo-iap',
      importNames: ['verifyPurchase', 'verifyPurchaseWithProvider', 'kitApi'],
      message: 'Purchase verification sends receipts to a server.',
    },
    {
      name: 'react-native',
      importNames: ['Alert', 'Modal'],
      message: 'Native modals draw above the lock screen. Use a sheet or dialog from src/ui.',
    },
    { name: 'expo/fetch', message: NETWORK_MESSAGE },
    ...['lucide-react-native', 'lucide-react-native/icons', 'date-fns'].map((name) => ({
      name,
      allowTypeImports: true,
      message: 'The package root bundles every module. Import one module by its path.',
    })),
  ],
};

const ITERATOR_SOURCES = '/^(keys|values|entries|matchAll)$/';
const ITERATOR_HELPERS =
  '/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/';

const restrictedSyntax = [
  { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
  {
    selector: `MemberExpression[property.name=${ITERATOR_HELPERS}][object.callee.property.name=${ITERATOR_SOURCES}][object.callee.object.name!='Object']`,
    message: HERMES_MESSAGE,
  },
  { selector: "Identifier[name='iapkitApiKey']", message: NETWORK_MESSAGE },
];

const colorLiteralSyntax = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\(|white$|black$)/i]',
  message: 'Use a color token of the theme.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/']),
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    // tsc checks the exports of packages; parsing them again would triple the run time.
    settings: { 'import/ignore': ['node_modules'] },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // Assets, and the PDF library, which is evaluated on first use.
      '@typescript-eslint/no-require-imports': [
        'error',
        { allow: ['\\.(png|ttf)$', '^@cantoo/pdf-lib$'] },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // Playwright fixtures call a function named `use`, which is no React hook.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
  {
    files: ['index.ts', 'app/**', 'src/**'],
    ignores: ['**/*.test.*', '**/*.json'],
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: layerZones }],
      'no-restricted-globals': ['error', { globals: restrictedGlobals, checkGlobalObject: true }],
      'no-restricted-imports': ['error', restrictedImports],
      'no-restricted-properties': ['error', ...restrictedProperties],
      'no-restricted-syntax': ['error', ...restrictedSyntax, colorLiteralSyntax],
    },
  },
  {
    files: ['src/ui/tokens.ts'],
    rules: { 'no-restricted-syntax': ['error', ...restrictedSyntax] },
  },
]);
