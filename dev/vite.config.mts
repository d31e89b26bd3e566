import { defineConfig } from 'vite';
import { appIconsPlugin } from './appIcons.mts';

// The `.web` extensions select the libraries' own browser builds.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: '../node_modules/.vite',
  plugins: [appIconsPlugin],
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  oxc: { jsx: { runtime: 'automatic' } },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  server: { fs: { allow: ['..'] } },
  build: { rolldownOptions: { input: `${import.meta.dirname}/phone.html` } },
}));
