import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';

export function resolveRootPath(...segments: string[]): string {
  return path.resolve(ROOT_DIRECTORY, ...segments);
}

/** Runs in the repository root and returns stdout. A failure throws with the script's stderr. */
export function runNodeScript(scriptPath: string, args: string[]): string {
  return execFileSync(process.execPath, [scriptPath, ...args], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Prints the result of a check and makes the process fail if `errors` is not empty. */
export function reportCheck(checkName: string, errors: string[]): void {
  if (errors.length === 0) {
    console.log(`PASS ${checkName}`);
  } else {
    console.log([`FAIL ${checkName}`, ...errors].join('\n  '));
    process.exitCode = 1;
  }
}
