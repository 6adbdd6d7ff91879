import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

// The .web files are the libraries' own browser code. This project has none.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

// React Native libraries ship JSX in .js files, and some re-export names that are only types.
const lenient = { moduleTypes: { '.js': 'jsx' }, shimMissingExports: true } as const;

/** Compiles the worklets of whatever uses Reanimated, as Metro's Babel pass does. */
const worklets: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: [
        /node_modules\/react-native-(gesture-handler|keyboard-controller)\/.*\.js$/,
        /src\/components\/SwipeToDelete\.tsx$/,
      ],
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: result?.code ?? source, map: null };
    },
  },
};

const shippingServer = `http://127.0.0.1:${process.env.PORT ?? 3000}`;
const serving = {
  host: '127.0.0.1',
  port: Number(process.env.APP_PORT ?? 5173),
  strictPort: true,
  proxy: { '/shipping/': shippingServer, '/health': shippingServer },
};

export default defineConfig(({ mode }) => ({
  root: 'dev',
  plugins: [worklets, react()],
  define: {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode !== 'production'),
    'process.env.EXPO_OS': '"web"',
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
    mainFields: ['browser', 'module'],
  },
  optimizeDeps: { rolldownOptions: { ...lenient, resolve: { extensions }, plugins: [worklets] } },
  build: {
    outDir: '../build/browser',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: {
      ...lenient,
      checks: { eval: false },
      onLog: (level, log, report) =>
        log.code === 'SHIMMED_EXPORT' ? undefined : report(level, log),
    },
  },
  server: serving,
  preview: serving,
}));
