import { screen, waitFor } from '@testing-library/react-native';
import { sortBy } from 'es-toolkit/array';

const PROJECT_CODE = /^[A-Z]{2}\/\d{4}\/\d{3}$/;

type TestElement = ReturnType<typeof screen.getByText>;

/** FlashList moves a row by changing the index and offset of its cell, not the element order. */
function getRowIndex({ props, parent }: TestElement): number {
  return props.index ?? (parent ? getRowIndex(parent) : 0);
}

/** Waits until the list shows exactly `expectedCodes`, in that order. */
export function waitForProjectCodes(expectedCodes: string[]): Promise<void> {
  return waitFor(() => {
    const codeElements = sortBy(screen.queryAllByText(PROJECT_CODE), [getRowIndex]);
    expect(codeElements.map(element => element.props.children)).toEqual(expectedCodes);
  });
}
