require('reflect-metadata');
const { configure } = require('@testing-library/react-native');
const { Platform } = require('react-native');
const { StyleSheet } = require('react-native-css-interop');

// NativeWind skips the registration of `className` on core components when NODE_ENV is `test`.
require('react-native-css-interop/dist/runtime/components');
StyleSheet.registerCompiled(require(`../../../build/jest/styles.${Platform.OS}.json`));

configure({ asyncUtilTimeout: 15_000 });
