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

/** Files that hold worklets, which need the same Babel plugin as in Metro. */
const WORKLET_SOURCE =
  /node_modules\/react-native-(gesture-handler|reanimated|worklets)\/.*\.js$|\/src\/(components|hooks)\/.*\.tsx?$/;

const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: { id: WORKLET_SOURCE, code: /worklet|useAnimated|Gesture/ },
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
    plugins: [workletsPlugin],
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions },
        transform: { define },
        plugins: [workletsPlugin],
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
