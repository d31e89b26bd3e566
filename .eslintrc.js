const developmentImports = {
  group: ['**/dev/**', '**/test/**'],
  message: 'Release code must not import dev/ or test/.',
};

const phoneOnlyImports = {
  group: [
    '**/specs/*',
    '**/services/android/*',
    '@dr.pogodin/react-native-fs',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/netinfo',
    '@react-native-masked-view/*',
    'react-native-linear-gradient',
    'react-native-nitro-*',
    'react-native-permissions',
    'react-native-send-intent',
    'react-native-share',
    'react-native-vision-camera*',
    'react-native-webview',
  ],
  message: 'Only src/services/android/ may import phone-only modules.',
};

const reactImports = {
  group: ['react', 'react-*', '@react-*/*'],
  message: 'src/search/ and src/widget/ must not depend on React.',
};

const restrictImports = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns }],
});

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/android/', 'build/', 'coverage/', '!.*.js'],
  rules: { 'no-empty': 'error' },
  overrides: [
    {
      files: ['*.mjs', '*.mts'],
      parser: '@typescript-eslint/parser',
      env: { node: true, es2022: true },
    },
    {
      files: ['dev/**', 'test/browser/**', 'scripts/screenshots/**'],
      env: { browser: true },
    },
    { files: ['test/**'], env: { jest: true } },
    {
      files: ['src/**', 'dev/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        ...restrictImports(developmentImports, phoneOnlyImports),
        'no-restricted-properties': [
          'error',
          { object: 'Platform', property: 'OS' },
          { object: 'Appearance', property: 'setColorScheme' },
        ],
      },
    },
    {
      files: ['src/search/**', 'src/widget/**'],
      excludedFiles: ['*.test.*'],
      rules: restrictImports(
        developmentImports,
        phoneOnlyImports,
        reactImports,
      ),
    },
    {
      files: ['index.js', 'src/services/android/**'],
      excludedFiles: ['*.test.*'],
      rules: restrictImports(developmentImports),
    },
  ],
};
