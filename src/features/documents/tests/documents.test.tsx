import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createSamplePdf } from '../../../../dev/adapters/sampleFiles';
import { renderApp } from '../../../../dev/testing/app/renderApp';
import { openProject, pressButton } from '../../../../dev/testing/app/screenActions';
import { startAppDivision } from '../../../../dev/testing/app/startAppDivision';

async function pickDocument(role, fileName, bytes) {
  const division = await startAppDivision();
  const app = await renderApp(division.server, { user: division[role] });
  await openProject('RD/2026/014', 'Documents');
  app.device.documentPicker.enqueueResult({ fileName, bytes });
  await pressButton('Add document');
  return { ...app, server: division.server };
}

async function addDocument(role = 'officer') {
  const app = await pickDocument(role, 'मंजुरी order.pdf', createSamplePdf('Order'));
  await pressButton('Upload');
  await screen.findByText('Project documents · 1');
  return app;
}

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

describe('the PDF viewer', () => {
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
