import path from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig, type ProxyOptions } from 'vite';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../output');
const API_URL = `http://127.0.0.1:${process.env.API_PORT ?? 5050}`;
const API_PATH_PATTERN =
  '^/(account|auth|couple|dev|health|invites|push-tokens|records|sync)([/?]|$)';

/** Libraries ship their own `.web.*` files, which must resolve before the native ones. */
const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'];
const WEB_EXTENSIONS = [...EXTENSIONS.map((extension) => `.web${extension}`), ...EXTENSIONS];

const proxy: Record<string, ProxyOptions> = {
  [API_PATH_PATTERN]: {
    target: API_URL,
    // A page load is for the app, even when the screen's path equals an API path.
    bypass: (request) => (request.headers.accept?.includes('text/html') ? '/' : undefined),
  },
  '/socket.io/': { target: API_URL, ws: true },
};

const server = {
  host: '127.0.0.1',
  port: Number(process.env.PREVIEW_PORT ?? 5173),
  strictPort: true,
  proxy,
};

export default defineConfig(({ command }) => ({
  root: import.meta.dirname,
  cacheDir: path.join(OUTPUT_DIRECTORY, 'vite'),
  clearScreen: false,
  plugins: [react()],
  define: { global: 'globalThis', __DEV__: String(command === 'serve') },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: WEB_EXTENSIONS,
    tsconfigPaths: true,
  },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions: WEB_EXTENSIONS }, moduleTypes: { '.js': 'jsx' } },
  },
  build: {
    outDir: path.join(OUTPUT_DIRECTORY, 'preview'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: { moduleTypes: { '.js': 'jsx' } },
  },
  server,
  preview: server,
}));
