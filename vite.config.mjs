import path from 'node:path';
import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { createRequire } from 'node:module';
import { defineConfig } from 'vite';

const require = createRequire(import.meta.url);
const root = path.dirname(fileURLToPath(import.meta.url));
require('./scripts/buildMapPage')();

const replacements = {
  'react-native': 'react-native-web',
  'react-native-webview': path.join(root, 'web/shims/WebView.tsx'),
  'react-native-linear-gradient': path.join(
    root,
    'web/shims/LinearGradient.tsx'
  ),
  moment: 'moment/moment.js',
};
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
// react-native-toast-message ships JSX in .js files.
const moduleTypes = { '.js': 'jsx' };

// LHMT's CORS policy is unknown, so the development server asks for the browser.
const proxy = Object.fromEntries(
  ['api.meteo.lt', 'www.meteo.lt', 'new.meteo.lt', 'meteo.lt'].map((host) => [
    `/lhmt/${host}/`,
    {
      target: `https://${host}`,
      changeOrigin: true,
      rewrite: (url) => url.slice(`/lhmt/${host}`.length),
    },
  ])
);

export default defineConfig(({ command, mode }) => ({
  root: path.join(root, 'web'),
  base: './',
  envDir: root,
  envPrefix: ['SUMMARY_URL', 'PRIVACY_URL'],
  plugins: [react()],
  define: { __DEV__: command === 'serve', global: 'globalThis' },
  resolve: {
    extensions,
    alias: [
      ...Object.entries(replacements).map(([name, replacement]) => ({
        find: new RegExp(`^${name}$`),
        replacement,
      })),
      ...Object.entries(require('./scripts/aliases')).map(
        ([find, replacement]) => ({ find, replacement })
      ),
    ],
  },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions }, moduleTypes },
  },
  server: { host: '127.0.0.1', proxy: mode === 'demo' ? {} : proxy },
  build: {
    outDir: path.join(root, mode === 'demo' ? 'dist/demo' : 'dist/web'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 2500,
    rolldownOptions: { moduleTypes },
  },
}));
