import path from 'node:path';

import type { InlineConfig } from 'vite';

import importAliases from '../../importAliases.js';

/** The libraries' own browser versions come first. The app has none. */
const extensions = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** Serves the preview under /preview/, and proxies every other path to `serverUrl`. */
export function createViteConfig(serverUrl?: string, port = 0): InlineConfig {
  const serverOptions = {
    host: '127.0.0.1',
    port,
    proxy: { '^/(?!preview/|$)': { target: serverUrl } },
  };
  return {
    configFile: false,
    root: import.meta.dirname,
    base: '/preview/',
    cacheDir: path.resolve(import.meta.dirname, '../../node_modules/.vite'),
    logLevel: 'error',
    define: { global: 'globalThis' },
    resolve: {
      alias: { ...importAliases, 'react-native': 'react-native-web' },
      extensions,
      // With Vite's default fields, moment and its locale load two copies of moment.
      mainFields: ['browser', 'module', 'main'],
    },
    optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
    server: serverOptions,
    preview: serverOptions,
  };
}
