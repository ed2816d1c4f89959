const { execFile } = require('node:child_process');
const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { promisify } = require('node:util');
const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');

const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/jest');

/** Writes the styles that Metro would give `platform` to build/jest/styles.<platform>.json. */
async function compileNativeStyles(platform) {
  const { stdout: css } = await promisify(execFile)(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
    { cwd: ROOT_DIRECTORY, env: { ...process.env, NATIVEWIND_OS: platform } },
  );
  const styles = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(path.join(OUTPUT_DIRECTORY, `styles.${platform}.json`), JSON.stringify(styles));
}

module.exports = { compileNativeStyles };
