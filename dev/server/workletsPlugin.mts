import { transformAsync } from '@babel/core';
import { Plugin } from 'vite';

const WORKLET_SOURCES = [
  /^(?!.*\/node_modules\/).*\.tsx?$/,
  /\/react-native-(actions-sheet|keyboard-controller|zoom-toolkit)\/.*\.js$/,
  /\/ReanimatedSwipeable\.js$/,
];

/** Reanimated's hooks find their dependencies through the Babel plugin that Metro also runs. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: { id: WORKLET_SOURCES, code: 'react-native-reanimated' },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          parserOpts: { plugins: ['jsx', 'typescript'] },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
          retainLines: true,
        });
        return { code: result?.code ?? source, map: null };
      },
    },
  };
}
