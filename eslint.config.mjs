import { readdirSync } from 'node:fs';

import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'mobile/test/**'];

const featureNames = readdirSync(new URL('mobile/features', import.meta.url));

const VIEW_ELEMENT = ':matches(JSXFragment, JSXElement:not([openingElement.name.name=/Text$/]))';
const rawTextRestriction = {
  selector: [
    `${VIEW_ELEMENT} > JSXText[value=/\\S|^ +$/]`,
    `${VIEW_ELEMENT} > JSXExpressionContainer > :matches(Literal, TemplateLiteral)`,
    `${VIEW_ELEMENT} > JSXExpressionContainer > CallExpression[callee.name="t"]`,
  ].join(', '),
  message: 'A browser shows text outside <Text>, but on a phone it is an error.',
};

const dependencyZones = [
  { target: 'mobile', from: ['dev', 'e2e'], message: 'Shipped code must not import dev tooling.' },
  {
    target: ['mobile/lib', 'mobile/components'],
    from: ['mobile/features', 'mobile/app'],
    message: 'Dependencies point from app to features to components and lib.',
  },
  { target: 'mobile/lib', from: 'mobile/components', message: 'lib must not import components.' },
  { target: 'mobile/features', from: 'mobile/app', message: 'Features must not import routes.' },
  {
    target: ['mobile/app', 'mobile/components', 'mobile/features', 'mobile/lib'],
    from: 'mobile/test',
    message: 'Only tests import test helpers.',
  },
  ...featureNames.map((name) => ({
    target: [
      'mobile/app',
      ...featureNames.filter((other) => other !== name).map((other) => `mobile/features/${other}`),
    ],
    from: `mobile/features/${name}`,
    except: ['./index.ts'],
    message: 'Import a feature through its index.ts.',
  })),
];

export default defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/.venv/',
    '**/dist/',
    'mobile/{android,ios}/',
    'mobile/lib/api/schema.d.ts',
    'playwright-report/',
    'test-results/',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } } },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      // TypeScript checks these, and the rules parse every dependency to do so.
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: dependencyZones },
      ],
      // Metro only warns about a cycle, and the module that is loaded second sees undefined.
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'max-lines-per-function': ['error', 110],
      'no-console': 'error',
      'no-restricted-globals': ['error', 'document', 'localStorage', 'structuredClone', 'window'],
      'no-restricted-syntax': ['error', rawTextRestriction],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toReversed', 'toSpliced', 'RelativeTimeFormat', 'Segmenter'].map(
          (property) => ({ property, message: 'Hermes does not implement it.' }),
        ),
      ],
    },
  },
  {
    files: ['mobile/features/**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        rawTextRestriction,
        {
          selector: 'JSXAttribute[name.name="role"][value.value="alert"]',
          message: 'The role alone is not announced on a phone. Use ErrorText or Banner.',
        },
      ],
    },
  },
  {
    files: ['backend/static/*.js'],
    rules: { 'no-undef': 'error', 'no-unused-vars': 'error' },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'mobile/lib/storage/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: '@react-native-async-storage/async-storage',
          message: 'Use lib/storage, which gives each value a version.',
        },
      ],
    },
  },
  {
    files: ['mobile/lib/golf/**'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(?!\\./|date-fns)',
              allowTypeImports: true,
              message: 'lib/golf is pure: no React, HTTP or storage.',
            },
          ],
        },
      ],
    },
  },
]);
