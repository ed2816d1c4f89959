require('reflect-metadata');
const { setMaxListeners } = require('node:events');
const { timeoutManager } = require('@tanstack/react-query');
const { configure } = require('@testing-library/react-native');
const { Platform } = require('react-native');
const { StyleSheet } = require('react-native-css-interop');

// NativeWind skips the registration of `className` on core components when NODE_ENV is `test`.
require('react-native-css-interop/dist/runtime/components');
StyleSheet.registerCompiled(require(`../../../build/jest/styles.${Platform.OS}.json`));

configure({ asyncUtilTimeout: 15_000 });

// Each request in flight listens to the session's AbortSignal, and Node warns above 10 listeners.
setMaxListeners(50);

// A killed app never clears its query cache, whose timers would keep the Jest worker alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout,
  clearInterval,
});
