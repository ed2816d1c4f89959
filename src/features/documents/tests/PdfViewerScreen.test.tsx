import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openProject, pressButton } from '../../../../dev/testing/app/screenActions';
import { addDocument } from './documentActions';

describe('PdfViewerScreen', () => {
  test('shares the document under its own name', async () => {
    const { device } = await addDocument();
    await pressButton(/order\.pdf/);

    await pressButton('Share');

    await waitFor(() =>
      expect(device.sharing.sharedFiles).toMatchObject([{ fileName: 'मंजुरी order.pdf' }]),
    );
  });

  test('opens a previously opened document after an offline restart', async () => {
    const { device, restartApp } = await addDocument();
    await pressButton(/order\.pdf/);
    await screen.findByText('Page 1 of 1');
    device.connectivity.setOnline(false);
    await restartApp();
    await openProject('RD/2026/014', 'Documents');

    await pressButton(/order\.pdf/);

    expect(await screen.findByText('Page 1 of 1')).toBeVisible();
  });

  test('asks for a connection for a document that was never opened', async () => {
    const { device } = await addDocument();
    device.connectivity.setOnline(false);

    await pressButton(/order\.pdf/);

    expect(await screen.findByText('Connect to the internet to load this document.')).toBeVisible();
  });

  test('downloads again after a proxy answered 200 with an HTML page', async () => {
    const { server } = await addDocument();
    await server.setFaults({ status: 200, pathPrefix: '/attachments' });
    await pressButton(/order\.pdf/);
    await screen.findByText('Could not load this document');
    await server.setFaults({});

    await pressButton('Retry');

    expect(await screen.findByText('Page 1 of 1')).toBeVisible();
  });

  test('offers another app when rendering fails', async () => {
    await addDocument();
    await pressButton(/order\.pdf/);

    fireEvent(await screen.findByTestId('pdf-view'), 'error');

    expect(await screen.findByRole('button', { name: 'Open in another app' })).toBeVisible();
  });
});
