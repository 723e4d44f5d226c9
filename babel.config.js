const { version: runtimeVersion } = require('@babel/runtime/package.json');

module.exports = {
  // Without the version, Babel copies its newer helpers into each module instead of importing them.
  presets: [['module:@react-native/babel-preset', { enableBabelRuntime: runtimeVersion }]],
  plugins: [
    ['module:react-native-dotenv', { allowlist: ['MAPBOX_ACCESS_TOKEN'], quiet: true }],
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
  // Metro handles `import()` itself, whereas Jest needs it converted to `require`.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
