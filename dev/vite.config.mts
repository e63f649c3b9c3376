//@
import { join } from 'node:path';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

/** The `.web` entries are for the libraries' own files. */
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

/** Some React Native libraries publish JSX in `.js` files. */
const MODULE_TYPES = { '.js': 'jsx' } as const;

function compileWorklets(): Plugin {
  return {
    name: 'compile-worklets',
    enforce: 'pre',
    async transform(code, filename) {
      if (
        filename.includes('node_modules') ||
        !code.includes('react-native-reanimated')
      ) {
        return null;
      }
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code ? { code: result.code, map: result.map } : null;
    },
  };
}

/**
 * Outside its root Vite watches single files, and loses one that git replaces.
 */
function watchSource(): Plugin {
  return {
    name: 'watch-source',
    configureServer({ watcher }) {
      watcher.add(join(import.meta.dirname, '../src'));
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [compileWorklets(), react(), watchSource()],
  define: {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode !== 'production'),
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    exclude: ['@evolu/sqlite-wasm'],
    extensions: ['.tsx'],
    rolldownOptions: {
      moduleTypes: MODULE_TYPES,
      resolve: { extensions: EXTENSIONS },
    },
  },
  worker: { format: 'es' },
  build: {
    outDir: '../build/web',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: { moduleTypes: MODULE_TYPES },
  },
}));
