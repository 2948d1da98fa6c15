import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import path from 'node:path';
import { defineConfig, type Plugin } from 'vite';

const root = import.meta.dirname;
const pages = ['index.html', 'phone.html'].map((page) => path.join(root, page));

/** The `.web` files are the libraries' own. The app has none. */
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.mjs', '.js', '.tsx', '.ts', '.json'];

const WORKLET_FILES =
  /(apps\/mobile\/src|node_modules\/(react-native-(reanimated|worklets|gesture-handler|draggable-flatlist)|@gorhom\/bottom-sheet))\/.*\.[jt]sx?$/;

const worklets = {
  name: 'worklets',
  transform: {
    filter: { id: WORKLET_FILES, code: /worklet|reanimated/i },
    async handler(code: string, filename: string) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
} satisfies Plugin;

export default defineConfig(({ mode }) => {
  const define = { __DEV__: String(mode === 'development'), global: 'globalThis' };
  const moduleTypes = { '.js': 'jsx' } as const;
  const address = {
    host: '127.0.0.1',
    port: Number(process.env.PORT ?? 5173),
    strictPort: 'PORT' in process.env,
  };
  return {
    root,
    define,
    plugins: [react(), worklets],
    resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions },
        moduleTypes,
        transform: { define },
        plugins: [worklets],
      },
    },
    build: { chunkSizeWarningLimit: Infinity, rolldownOptions: { input: pages, moduleTypes } },
    server: address,
    preview: address,
  };
});
