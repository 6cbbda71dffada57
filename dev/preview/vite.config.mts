import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

/** Libraries ship their own `.web` files; the app has none. */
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

const WORKLET_LIBRARIES =
  /node_modules\/react-native-(gesture-handler|reanimated|worklets)\/.*\.js$/;
const APP_SOURCES = /\/src\/(components|hooks)\/.*\.tsx?$/;

/** Worklets in `files` need the same Babel plugin as in Metro. */
function createWorkletsPlugin(files: RegExp[]): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: { id: files, code: /worklet|useAnimated|Gesture/ },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          parserOpts: { plugins: ['jsx'] },
          plugins: ['react-native-worklets/plugin'],
        });
        return { code: result?.code ?? code, map: null };
      },
    },
  };
}

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
  };
  return {
    root: import.meta.dirname,
    clearScreen: false,
    define: {
      ...define,
      SERVER_URL: JSON.stringify(
        `http://localhost:${process.env.PORT ?? 3000}`,
      ),
    },
    plugins: [createWorkletsPlugin([WORKLET_LIBRARIES, APP_SOURCES])],
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions },
        transform: { define },
        plugins: [createWorkletsPlugin([WORKLET_LIBRARIES])],
      },
    },
    server: { port: 5173, strictPort: true },
    build: {
      outDir: '../../build/preview',
      emptyOutDir: true,
      chunkSizeWarningLimit: 4000,
      // React Native's libraries mark modules with 'use client'.
      rolldownOptions: {
        checks: { moduleLevelDirective: false, bundlerTimings: false },
      },
    },
  };
});
