/** A layer may import from its own row and from the rows below it. */
const LAYERS = [
  ['navigation'],
  ['screens', 'modules'],
  ['components'],
  ['hooks'],
  ['stores'],
  ['services'],
  ['repo', 'device'],
  ['rules'],
  ['i18n', 'theme', 'types', 'utils'],
].map((layer) => layer.map((directory) => `./src/${directory}`));

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build/', 'test-results/'],
  settings: {
    'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } },
  },
  rules: {
    'no-void': ['error', { allowAsStatement: true }],
    'no-restricted-imports': [
      'error',
      {
        name: 'react',
        importNames: ['useEffectEvent'],
        message: 'It is stale inside memo components. Use useLatestCallback.',
      },
    ],
    'import/no-duplicates': 'error',
    'import/order': [
      'error',
      {
        'newlines-between': 'never',
        alphabetize: { order: 'asc', caseInsensitive: true },
      },
    ],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...layerZones,
          {
            target: ['./src', './App.tsx', './index.js'],
            from: ['./dev', './test'],
          },
          {
            target: [
              ...LAYERS.flat().filter((path) => path !== './src/device'),
              './App.tsx',
              './dev',
            ],
            from: './src/device/native',
          },
          { target: LAYERS.slice(0, 5).flat(), from: './src/repo/sqlite' },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['test/**'],
      env: { browser: true, jest: true, node: true },
      globals: { setTimeZone: 'readonly' },
    },
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['App.tsx', '{src,dev}/**/*.{ts,tsx}'],
      rules: {
        '@typescript-eslint/consistent-type-imports': [
          'error',
          { fixStyle: 'inline-type-imports' },
        ],
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
  ],
};
