import { transformAsync } from '@babel/core';
import type { Rolldown } from 'vite';

/** Babel is slow, so it runs only on files that can contain a worklet. */
const WORKLET_PATTERN = /['"]worklet['"]|react-native-(reanimated|worklets|gesture-handler)/;
/** In a browser these need the transform only in the code that calls their hooks. */
const RUNTIME_PACKAGES_PATTERN = /node_modules\/react-native-(reanimated|worklets)\//;

/** Runs the worklets transform, as `babel.config.js` does for Metro. */
export function createWorkletsPlugin({
  include = /\.[jt]sx?$/,
  exclude = RUNTIME_PACKAGES_PATTERN,
} = {}): Rolldown.Plugin {
  return {
    name: 'wend:worklets',
    transform: {
      filter: { id: { include, exclude }, code: WORKLET_PATTERN },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['jsx'] },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return result?.code ? { code: result.code, map: JSON.stringify(result.map) } : null;
      },
    },
  };
}
