import { transformAsync } from '@babel/core';
import path from 'node:path';
import tailwindcss from 'tailwindcss';
import { defineConfig, type Plugin } from 'vite';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

// Libraries ship their browser code in `.web` files. The app has none.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** Reanimated reads a worklet's dependencies from data that its Babel plugin adds. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.(js|tsx?)$/, exclude: /node_modules\/(?!react-native-zoom-toolkit)/ },
      code: /react-native-(reanimated|worklets|gesture-handler)|'worklet'/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        retainLines: true,
        parserOpts: { plugins: ['typescript', 'jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code: result?.code ?? code, map: null };
    },
  },
};

export default defineConfig({
  root: import.meta.dirname,
  logLevel: 'warn',
  plugins: [workletsPlugin],
  define: { __DEV__: 'true', global: 'globalThis', 'process.env': '{}' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  oxc: { jsx: { runtime: 'automatic', importSource: 'nativewind' } },
  optimizeDeps: {
    include: ['nativewind/jsx-dev-runtime'],
    rolldownOptions: {
      plugins: [workletsPlugin],
      resolve: { extensions: EXTENSIONS },
      moduleTypes: { '.js': 'jsx' },
    },
  },
  build: {
    outDir: path.join(ROOT_DIRECTORY, 'build/preview'),
    emptyOutDir: true,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      checks: { moduleLevelDirective: false },
      input: ['index.html', 'phone.html'].map(page => path.join(import.meta.dirname, page)),
      moduleTypes: { '.js': 'jsx' },
    },
  },
  css: { postcss: { plugins: [tailwindcss(path.join(ROOT_DIRECTORY, 'tailwind.config.js'))] } },
  server: { host: '127.0.0.1', strictPort: true },
});
