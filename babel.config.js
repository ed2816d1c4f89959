const path = require('node:path');

const ENTRY_FILE = path.join(__dirname, 'index.js');

module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  // zod is published with `export * as` syntax, which the React Native preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  overrides: [
    {
      // The plugin also inlines `process.env` reads, so it runs only on the phone entry point.
      test: filename => filename === ENTRY_FILE,
      plugins: [
        ['module:react-native-dotenv', { path: path.join(__dirname, '.env'), quiet: true }],
      ],
    },
  ],
};
