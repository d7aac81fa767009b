const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const SERVER = { regex: '(^|/)server/', message: 'The app must not import from server/.' };
const DEV = { regex: '(^|/)dev/', message: 'Production code must not import from dev/.' };
const AXIOS = { regex: '^axios', message: 'Import axios only in src/api/.' };
const DEVICE_LIBRARIES = {
  regex:
    '^(expo-(?!(font|image|linear-gradient|status-bar)$)|react-native-maps|@react-native-(async-storage|community|firebase|google-signin))',
  message: 'Import device libraries only in src/platform/.',
};
const ADAPTERS = { regex: '/platform/', message: 'Get adapters from useServices().' };
const STATE = { regex: '/(stores|api)/', message: 'Shared components use no store and no API.' };

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores(['server/', '**/dist/', '**/.expo/', 'screenshots/', 'src/api/schema.d.ts']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
      'import/no-named-as-default-member': 'off',
    },
  },
  restrictImports(['dev/**', 'tests/**'], [SERVER]),
  restrictImports(['index.js', 'src/**'], [SERVER, DEV, AXIOS, DEVICE_LIBRARIES]),
  restrictImports(
    ['src/{screens,hooks,stores,utils,navigation}/**'],
    [SERVER, DEV, AXIOS, DEVICE_LIBRARIES, ADAPTERS],
  ),
  restrictImports(['src/components/**'], [SERVER, DEV, AXIOS, DEVICE_LIBRARIES, ADAPTERS, STATE]),
  restrictImports(['src/api/**'], [SERVER, DEV, DEVICE_LIBRARIES]),
  restrictImports(['src/platform/**'], [SERVER, DEV, AXIOS]),
  restrictImports(['domain/**'], [{ regex: '^(?!\\./)', message: 'domain/ imports only itself.' }]),
  {
    files: ['index.js', 'src/**', 'domain/**'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'react/jsx-no-literals': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[property.name='NODE_ENV'], BinaryExpression > Literal[value='web']",
          message: 'Production code must not branch on the environment; dev/ hands stand-ins in.',
        },
        {
          selector:
            'JSXAttribute[name.name=/^(label|title|message|placeholder|aria-label|accessibilityLabel)$/] > Literal[value=/./]',
          message: 'Text that users see belongs in src/locales/.',
        },
      ],
    },
  },
  {
    files: ['tests/**', 'scripts/**', 'benchmarks/**', '*.config.js', 'dev/*.{mjs,config.js}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
