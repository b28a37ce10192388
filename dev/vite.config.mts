import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

/** Libraries ship their browser implementations as `.web` files. */
const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'].flatMap(extension => [
  `.web${extension}`,
  extension,
]);

/** React Native libraries publish JSX in `.js` files. */
const MODULE_TYPES = { '.js': 'jsx' } as const;

/** Reanimated reads each worklet's closure, which its Babel plugin records. */
function transformWorklets(): Plugin {
  return {
    name: 'transform-worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: { include: /\.(js|tsx?)$/, exclude: /\/\.vite\// },
        code: /['"](worklet|react-native-(reanimated|worklets))['"]/,
      },
      async handler(code, id) {
        const result = await transformAsync(code, {
          filename: id,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: id.endsWith('.ts')
              ? ['typescript']
              : ['jsx', 'typescript'],
          },
          plugins: ['react-native-worklets/plugin'],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [transformWorklets(), react()],
  define: { __DEV__: String(mode !== 'production'), global: 'globalThis' },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    // Otherwise the first import of each icon optimizes again and reloads the page.
    exclude: ['lucide-react-native'],
    include: ['react-native-svg'],
    rolldownOptions: {
      moduleTypes: MODULE_TYPES,
      plugins: [transformWorklets()],
      resolve: { extensions: EXTENSIONS },
    },
  },
  server: { host: '127.0.0.1' },
  preview: { host: '127.0.0.1' },
  build: {
    outDir: '../dist/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: {
      moduleTypes: MODULE_TYPES,
      checks: { bundlerTimings: false },
    },
  },
}));
