// Each layer may import only those after it.
const layers = [
  ['navigators'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['store'],
  ['network', 'platform'],
  ['domain'],
  ['utils'],
  ['config', 'assets'],
];
const inSource = (folders) => folders.map((folder) => `./src/${folder}`);
const zones = [
  ...layers.slice(1).map((layer, index) => ({
    target: inSource(layer),
    from: inSource(layers.slice(0, index + 1).flat()),
  })),
  { target: './src/network', from: './src/platform' },
  { target: './src/platform', from: './src/network' },
  {
    target: inSource(['navigators', 'screens', 'components', 'hooks']),
    from: inSource(['network', 'platform']),
    message: 'The UI reaches these through the store.',
  },
];

module.exports = {
  root: true,
  extends: ['@react-native'],
  plugins: ['import'],
  ignorePatterns: ['dist', 'android', 'ios', 'src/assets/mapPage.js'],
  settings: {
    'import/resolver': { typescript: {} },
    'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    'import/extensions': ['.ts', '.tsx'],
    'import/ignore': ['node_modules'],
  },
  rules: {
    curly: 'off',
    'react-native/no-inline-styles': 'error',
    'react-native/no-color-literals': 'error',
    'react-native/no-unused-styles': 'error',
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      parserOptions: { project: ['./tsconfig.json', './web/tsconfig.json'] },
      rules: {
        'no-console': 'error',
        'import/no-restricted-paths': ['error', { zones }],
        'import/no-cycle': ['error', { ignoreExternal: true }],
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        '@typescript-eslint/no-floating-promises': 'error',
      },
    },
    {
      files: ['src/{components,screens,navigators,hooks}/**'],
      excludedFiles: 'src/components/common/{Glyph.tsx,styles.ts,text.tsx}',
      rules: {
        'no-restricted-imports': [
          'error',
          {
            name: 'react-native',
            importNames: ['StyleSheet', 'Text'],
            message: 'Use styled-components, common/styles and common/text.',
          },
        ],
      },
    },
    {
      files: ['src/{domain,utils,config,network}/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: ['react', 'react-*', '@react-*'] },
        ],
      },
    },
    {
      files: ['*.js', '*.mjs'],
      env: { node: true, es2022: true },
      parserOptions: { ecmaVersion: 2022, sourceType: 'module' },
    },
    { files: ['__tests__/**'], env: { jest: true } },
    {
      files: ['e2e/**', 'scripts/bench/**'],
      env: { browser: true },
      rules: { 'jest/valid-expect': 'off', 'jest/no-disabled-tests': 'off' },
    },
  ],
};
