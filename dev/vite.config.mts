import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Rolldown } from 'vite';

const extensions = ['.tsx', '.ts', '.mjs', '.js'].flatMap(end => [
  `.web${end}`,
  end,
]);

/** What babel.config.js does for Metro: turns animation callbacks into worklets. */
const worklets = {
  name: 'worklets',
  transform: {
    filter: {
      id: {
        include: /\.(js|tsx?)$/,
        exclude:
          /node_modules\/(?!@gorhom\/bottom-sheet|react-native-(reanimated|worklets|gesture-handler|sortables))/,
      },
      code: /['"]worklet['"]|use(Animated[A-Z]\w+|DerivedValue|FrameCallback|\w*Gesture)\(|Gesture\./,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['typescript', 'jsx'],
        },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return { code: result?.code ?? source, map: result?.map };
    },
  },
} satisfies Rolldown.Plugin;

// React Native libraries publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => {
  const define = {
    global: 'globalThis',
    __DEV__: String(mode === 'development'),
  };
  return {
    root: import.meta.dirname,
    logLevel: 'error',
    define,
    plugins: [{ ...worklets, enforce: 'pre' }, react()],
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: [...extensions, '.json'],
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        plugins: [worklets],
        resolve: { extensions },
        transform: { define },
      },
    },
    build: {
      emptyOutDir: true,
      reportCompressedSize: false,
      rolldownOptions: { moduleTypes },
    },
  };
});
