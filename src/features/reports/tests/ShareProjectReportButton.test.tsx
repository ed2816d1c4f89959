import { act, screen } from '@testing-library/react-native';
import { openProject, pressButton } from '../../../../dev/testing/app/screenActions';
import { readPdfPages } from '../../../../dev/testing/server/readPdfPages';
import { startReportTest, UNREACHABLE_MESSAGE, type ReportTest } from './startReportTest';

let app: ReportTest;

describe('ShareProjectReportButton', () => {
  beforeEach(async () => {
    app = await startReportTest();
    await openProject('RD/2026/014');
  });

  test('shares the PDF of the project', async () => {
    await pressButton('Share project report');

    const { bytes } = await app.waitForSharedFile();
    expect(readPdfPages(bytes)[0]).toContain('Project report RD/2026/014');
  });

  test('is busy while the download is pending', async () => {
    app.blockReportRequests();

    await pressButton('Share project report');

    expect(screen.getByRole('button', { name: 'Share project report' })).toBeBusy();
  });

  test('shows a toast when the download fails', async () => {
    await app.server.setFaults({
      status: 200,
      pathPrefix: `/projects/${app.project.id}/report`,
    });

    await pressButton('Share project report');

    expect(await screen.findByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen();
  });

  test('shows a toast while offline', async () => {
    await act(async () => app.device.connectivity.setOnline(false));

    await pressButton('Share project report');

    expect(
      await screen.findByText('You are offline. Connect to share the project report.'),
    ).toBeOnTheScreen();
  });
});
