import { findBundleErrors, sumSizesByPackage } from '../inspectBundle';

describe('findBundleErrors', () => {
  test.each([
    'dev/adapters/FakeCamera.ts',
    'server/src/main.ts',
    'src/features/auth/tests/builders.ts',
    'node_modules/react-native-web/dist/index.js',
  ])('reports %s', sourcePath => {
    expect(findBundleErrors([sourcePath], 1)).toEqual([
      `${sourcePath} must not be in a release bundle`,
    ]);
  });

  test.each(['index.js', 'domain/src/index.ts', 'node_modules/a/dev/index.js'])(
    'accepts %s',
    sourcePath => {
      expect(findBundleErrors([sourcePath], 1)).toEqual([]);
    },
  );

  test('accepts bytecode of one byte less than 6 MB', () => {
    expect(findBundleErrors([], 5_999_999)).toEqual([]);
  });

  test('reports bytecode of exactly 6 MB', () => {
    expect(findBundleErrors([], 6_000_000)).toEqual([
      'Bytecode has 6000000 bytes; it must stay below 6000000',
    ]);
  });
});

test('sumSizesByPackage totals modules by their innermost package, largest first', () => {
  const modules = [
    { path: 'src/a.ts', sizeBytes: 1 },
    { path: 'node_modules/@scope/a/index.js', sizeBytes: 5 },
    { path: 'node_modules/@scope/a/node_modules/b/index.js', sizeBytes: 4 },
    { path: 'node_modules/b/lib/index.js', sizeBytes: 3 },
  ];
  expect(sumSizesByPackage(modules)).toEqual([
    { name: 'b', sizeBytes: 7 },
    { name: '@scope/a', sizeBytes: 5 },
    { name: 'src', sizeBytes: 1 },
  ]);
});
