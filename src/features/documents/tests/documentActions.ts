import { screen } from '@testing-library/react-native';
import { createSamplePdf } from '../../../../dev/adapters/sampleFiles';
import { renderSyncedApp } from '../../../../dev/testing/app/renderApp';
import { openProject, pressButton } from '../../../../dev/testing/app/screenActions';
import { startAppDivision } from '../../../../dev/testing/app/startAppDivision';

type Uploader = 'officer' | 'reviewer';

export async function pickDocument(uploader: Uploader, fileName: string, bytes: Uint8Array) {
  const division = await startAppDivision();
  const app = await renderSyncedApp(division.server, { user: division[uploader] });
  await openProject('RD/2026/014', 'Documents');
  app.device.documentPicker.enqueueResult({ fileName, bytes });
  await pressButton('Add document');
  return { ...app, server: division.server };
}

export async function addDocument(uploader: Uploader = 'officer') {
  const app = await pickDocument(uploader, 'मंजुरी order.pdf', createSamplePdf('Order'));
  await pressButton('Upload');
  await screen.findByText('Project documents · 1');
  return app;
}
