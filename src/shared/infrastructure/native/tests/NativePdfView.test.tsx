import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativePdfView } from '../NativePdfView';

jest.mock('react-native-pdf', () => 'Pdf');

function renderPdfView() {
  const handlers = { onPageChange: jest.fn(), onError: jest.fn() };
  render(<NativePdfView uri="file:///cache/a.pdf" {...handlers} />);
  return handlers;
}

describe('NativePdfView', () => {
  test('loads the uri with certificate validation on', () => {
    renderPdfView();
    expect(screen.root.props).toMatchObject({
      source: { uri: 'file:///cache/a.pdf' },
      trustAllCerts: false,
    });
  });

  test('reports page 1 after loading', () => {
    const { onPageChange } = renderPdfView();
    fireEvent(screen.root, 'loadComplete', 12, '/cache/a.pdf');
    expect(onPageChange.mock.calls).toEqual([[1, 12]]);
  });

  test('reports a page change', () => {
    const { onPageChange } = renderPdfView();
    fireEvent(screen.root, 'pageChanged', 3, 12);
    expect(onPageChange.mock.calls).toEqual([[3, 12]]);
  });

  test('calls onError for an unreadable document', () => {
    const { onError } = renderPdfView();
    screen.root.props.onError(new Error('Password required'));
    expect(onError).toHaveBeenCalledTimes(1);
  });
});
