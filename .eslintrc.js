const LOWER_LAYERS = [
  'api',
  'components',
  'context',
  'hooks',
  'i18n',
  'lib',
  'services',
  'socket',
  'theme',
].map(directory => `./src/${directory}`);

const BOUNDARIES = [
  {target: LOWER_LAYERS, from: './src/screens'},
  {target: './src', from: './dev'},
  {
    target: ['./src/!(services)/**', './src/*.tsx', './src/services/*.ts'],
    from: './src/services/native/**',
  },
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  settings: {'import/ignore': ['node_modules']},
  ignorePatterns: ['server', 'dist', 'src/api/schema.ts', 'playwright-report'],
  rules: {
    'import/order': [
      'error',
      {alphabetize: {order: 'asc'}, 'newlines-between': 'never'},
    ],
    'no-void': ['error', {allowAsStatement: true}],
    'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: ['src/**'],
      excludedFiles: ['*.test.ts', '*.test.tsx'],
      rules: {
        'import/no-cycle': ['error', {ignoreExternal: true}],
        'import/no-restricted-paths': ['error', {zones: BOUNDARIES}],
        'no-restricted-globals': ['error', 'window', 'document'],
      },
    },
    {files: ['dev/jest/**'], env: {jest: true}},
    {files: ['dev/preview/**', 'backoffice/**'], env: {browser: true}},
  ],
};
