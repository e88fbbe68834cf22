import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';
import serverModules from './apps/server/lint-modules.mjs';

// Imports point down: each workspace lists the ones that it may use.
const layers = {
  'apps/mobile': ['client', 'locales', 'contract'],
  'apps/console': ['client', 'locales', 'contract'],
  'apps/server': ['simulator', 'client', 'city', 'locales', 'contract'],
  'packages/simulator': ['client', 'contract'],
  'packages/client': ['contract'],
  'packages/city': ['contract'],
  'packages/locales': ['contract'],
  'packages/contract': [],
};

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', '**/.data', 'apps/mobile/{ios,android}']),
  {
    files: ['apps/{mobile,console}/**/*.{ts,tsx,js}'],
    extends: [expo],
    // The type checker resolves imports, platform twins included.
    rules: { 'import/no-unresolved': 'off', 'import/namespace': 'off' },
  },
  {
    files: ['**/*.{ts,tsx,mjs}'],
    extends: [typescript.configs.strict],
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}', '{bench,scripts}/**/*.ts'],
    ignores: ['packages/test-kit/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['**/tests/**', 'e2e/**', 'packages/test-kit/**'],
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: ['**/tests/**', '{bench,e2e,scripts}/**', 'packages/test-kit/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^\\.\\./(.*/)?(tests|bench|e2e|test-kit)/',
              message: 'Tests, benchmarks and browser tests share code only through @ride/test-kit.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['apps/mobile/src/**/*.tsx'],
    ignores: ['**/touchable.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXOpeningElement[name.name="Pressable"] > JSXAttribute[name.name="onPress"]',
          message: 'Use Touchable, which keeps a second tap off the next screen.',
        },
      ],
    },
  },
  serverModules,
  Object.entries(layers).map(([folder, allowed]) => ({
    files: [`${folder}/src/**/*.{ts,tsx}`],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: `^@ride/(?!(${allowed.join('|')})(/|$))|/(apps|packages)/`,
              message: 'Imports point down the layers, by package name.',
            },
          ],
        },
      ],
    },
  })),
);
