import { groupBy, orderBy, sumBy } from 'es-toolkit';

const MAX_BYTECODE_BYTES = 6_000_000;

const FORBIDDEN_PATH_PATTERN =
  /^(dev|server|bench|__tests__)\/|^(src|domain)\/.*\/tests\/|node_modules\/(react-native-web|react-dom|@kosmark\/server)\//;

export interface BundledModule {
  /** Relative to the repository root, with forward slashes. */
  path: string;
  sizeBytes: number;
}

export function findBundleErrors(sourcePaths: string[], bytecodeBytes: number): string[] {
  const errors = sourcePaths
    .filter(path => FORBIDDEN_PATH_PATTERN.test(path))
    .map(path => `${path} must not be in a release bundle`);
  if (bytecodeBytes >= MAX_BYTECODE_BYTES) {
    errors.push(`Bytecode has ${bytecodeBytes} bytes; it must stay below ${MAX_BYTECODE_BYTES}`);
  }
  return errors;
}

/** Returns the npm package of a dependency, or the top-level directory of the repository's code. */
function getPackageName(modulePath: string): string {
  const [scopeOrName = '', name] = modulePath.replace(/^.*node_modules\//, '').split('/');
  return scopeOrName.startsWith('@') ? `${scopeOrName}/${name}` : scopeOrName;
}

/** Returns the largest package first. */
export function sumSizesByPackage(modules: BundledModule[]): { name: string; sizeBytes: number }[] {
  const packages = Object.entries(groupBy(modules, ({ path }) => getPackageName(path))).map(
    ([name, group]) => ({ name, sizeBytes: sumBy(group, ({ sizeBytes }) => sizeBytes) }),
  );
  return orderBy(packages, ['sizeBytes'], ['desc']);
}
