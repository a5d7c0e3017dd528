import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';
import { serviceWorker } from './web/service-worker-plugin.mjs';

const require = createRequire(import.meta.url);
const extensions = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];

/** Runs the Babel plugin that Metro runs, on the files that hold worklets. */
const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(code, filename) {
    if (filename.includes('node_modules') || !/react-native-(reanimated|worklets)|'worklet'/.test(code))
      return null;
    const result = await transformAsync(code, {
      filename,
      configFile: false,
      parserOpts: { plugins: ['typescript', 'jsx'] },
      plugins: [require.resolve('react-native-worklets/plugin')],
    });
    return result?.code;
  },
};

// Some React Native packages ship JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  plugins: [worklets, react(), serviceWorker],
  define: { global: 'globalThis', __DEV__: JSON.stringify(mode !== 'production') },
  resolve: {
    alias: [
      { find: /^react-native$/, replacement: dirname(require.resolve('react-native-web/package.json')) },
    ],
    extensions: [...extensions.map((extension) => `.web${extension}`), ...extensions, '.json'],
  },
  build: { rolldownOptions: { moduleTypes } },
  optimizeDeps: { rolldownOptions: { moduleTypes } },
}));
