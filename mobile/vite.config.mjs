// The web build. Metro, which builds the phones, ships all that a library exports: too much for a booking link.
import path from 'node:path';
import { babel } from '@rollup/plugin-babel';
import { defineConfig } from 'vite';

const EXTENSIONS = ['.js', '.mjs', '.jsx', '.ts', '.tsx', '.json'];

const worklets = babel({
  filter: (file, code) => !file.includes('node_modules') && /'worklet'|react-native-reanimated/.test(code),
  plugins: ['react-native-worklets/plugin'],
  parserOpts: { plugins: ['jsx'] },
  configFile: false,
  babelHelpers: 'bundled',
});

export default defineConfig({
  base: '/app/',
  logLevel: 'error',
  resolve: {
    alias: { 'react-native': 'react-native-web', '#domain': path.join(import.meta.dirname, '../domain') },
    extensions: [...EXTENSIONS.map((extension) => `.web${extension}`), ...EXTENSIONS],
  },
  // What React Native's and Expo's libraries expect of a bundler.
  define: {
    __DEV__: false,
    global: 'globalThis',
    'process.env.EXPO_OS': '"web"',
    'typeof window': '"object"',
  },
  plugins: [worklets],
  build: {
    rolldownOptions: {
      moduleTypes: { '.js': 'jsx' },
      // expo-modules-core imports four types as if they were values. ESLint checks the app's own imports.
      shimMissingExports: true,
    },
  },
});
