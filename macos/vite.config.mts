// Bundles src/menuBar into the one script that the app runs in JavaScriptCore.
import { defineConfig } from 'vite';

export default defineConfig({
  root: import.meta.dirname,
  build: {
    // The JavaScriptCore of macOS 13.
    target: 'safari16',
    outDir: 'build',
    // Xcode passes the app's Resources directory as `outDir`.
    emptyOutDir: false,
    lib: {
      entry: '../src/menuBar/createMenuBar.ts',
      name: 'Bellhour',
      formats: ['iife'],
      fileName: () => 'menu-bar.js',
    },
  },
});
