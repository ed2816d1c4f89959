import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../dev/testing/app/screenActions';
import { addDocument, pickDocument } from './documentActions';

describe('the Documents tab', () => {
  test('lists an added document with its name and uploader', async () => {
    await addDocument();

    expect(await screen.findByRole('button', { name: /मंजुरी order\.pdf/ })).toHaveTextContent(
      /Anil Patil/,
    );
  });

  test('refuses a file whose content is not a PDF', async () => {
    await pickDocument('officer', 'Scan.pdf', new TextEncoder().encode('<html>'));

    expect(await screen.findByText('Scan.pdf is not a PDF. Choose a PDF file.')).toBeVisible();
  });

  test('refuses a file one byte above 10 MB', async () => {
    await pickDocument('officer', 'Drawing.pdf', new Uint8Array(10_485_761));

    expect(await screen.findByText(/Drawing.pdf is larger than 10 MB/)).toBeVisible();
  });

  test('offers no removal to a field officer', async () => {
    await addDocument('officer');

    expect(screen.queryByRole('button', { name: /^Remove/ })).toBeNull();
  });

  test('removes a document after a reviewer confirms', async () => {
    await addDocument('reviewer');

    await pressButton('Remove मंजुरी order.pdf');
    await pressButton('Remove document');

    expect(await screen.findByText('No documents yet')).toBeVisible();
  });
});
