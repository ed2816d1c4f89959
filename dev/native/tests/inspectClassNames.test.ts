import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
import { findUnresolvedClasses } from '../inspectClassNames';

const { rules = {} } = cssToReactNativeRuntime('.flex-1 { flex: 1 } .grid { display: grid }');

describe('findUnresolvedClasses', () => {
  test.each([
    ['a className attribute', '<View className="grid" />'],
    ['a contentContainerClassName attribute', '<List contentContainerClassName="grid" />'],
    ['a conditional clsx argument', "clsx('flex-1', isWide && 'grid')"],
    ['a template literal', '<View className={`${base} grid`} />'],
    ['a constant named as classes', "const TONE_CLASSES = { 'off-site': 'grid' }"],
    ['a string with another class', "const layouts = { wide: 'flex-1 grid' }"],
  ])('reports a browser-only class in %s', (_description, sourceText) => {
    expect(findUnresolvedClasses('A.tsx', sourceText, rules)).toEqual([
      'A.tsx:1: class "grid" has no native style',
    ]);
  });

  test('reports a misspelled class with its line number', () => {
    expect(findUnresolvedClasses('A.tsx', '\n<View className="flx-1" />', rules)).toEqual([
      'A.tsx:2: class "flx-1" has no native style',
    ]);
  });

  test.each([
    ['a compared value', "clsx(size === 'large' && 'flex-1')"],
    ['a lookup key', "<View className={TONE_CLASSES['info']} />"],
    ['an argument of another function', "<View className={getTone('info')} />"],
    ['text for users', '<Field label="Show as a grid" />'],
  ])('ignores %s', (_description, sourceText) => {
    expect(findUnresolvedClasses('A.tsx', sourceText, rules)).toEqual([]);
  });
});
