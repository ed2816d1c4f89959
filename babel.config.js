module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  // zod is published with `export * as` syntax, which the React Native preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
};
