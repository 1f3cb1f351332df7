import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const DEV_CODE = {
  group: ['@test/*', '**/dev/**', '**/test/**'],
  message: 'src/ must not import dev/ or test/. Pass the dependency through AppServices.',
};
const DEVICE_LIBRARIES = {
  group: [
    '@dr.pogodin/*',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/*',
    '@react-native-firebase/*',
    'react-native-device-info',
    'react-native-haptic-feedback',
    'react-native-keychain',
    'react-native-localize',
    'react-native-share',
  ],
  message: 'Only src/services/native/ imports device libraries. Use AppServices.',
};
const BARREL_FILES = {
  regex: '^(date-fns|date-fns/locale|lucide-react-native)$',
  allowTypeImports: true,
  message: 'Metro does not tree-shake. Import the single function, locale or icon.',
};
const UI_LAYERS = {
  regex: '^(react|react-native|@(components|context|hooks|navigation|screens|store)/.*)$',
  message: 'This layer must not depend on React or on a layer above it.',
};
const IO_LAYERS = {
  group: ['@api/*', '@services/*', '@sync/*'],
  allowTypeImports: true,
  message: 'domain/ is pure and must not depend on I/O.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEV_CODE, BARREL_FILES, ...patterns] }],
    },
  };
}

export default defineConfig(
  globalIgnores(['android', 'ios', 'output', 'server', 'src/api/schema.d.ts']),
  js.configs.recommended,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  // Playwright reads a fixture's dependencies from its first parameter, which must be a pattern.
  {
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  restrictImports(['src/**'], [DEVICE_LIBRARIES]),
  restrictImports(['src/services/native/**'], []),
  restrictImports(['src/{api,sync}/**'], [DEVICE_LIBRARIES, UI_LAYERS]),
  restrictImports(['src/domain/**'], [DEVICE_LIBRARIES, UI_LAYERS, IO_LAYERS]),
);
