import { act, screen, waitFor } from '@testing-library/react-native';
import { pressButton, pressRadio, pressTab } from '../../../../dev/testing/app/screenActions';
import { editTestProject } from '../../../../dev/testing/server/projectBuilders';
import { readPdfPages } from '../../../../dev/testing/server/readPdfPages';
import { startReportTest, UNREACHABLE_MESSAGE, type ReportTest } from './startReportTest';

let app: ReportTest;

describe('MonthlyReportScreen', () => {
  beforeEach(async () => {
    app = await startReportTest();
    await pressTab(/Summary/);
    await pressButton('Monthly report');
    await screen.findByText('Financial year 2026–27');
  });

  test('selects the previous month by default', () => {
    expect(screen.getByRole('radio', { name: 'December 2026' })).toBeChecked();
  });

  test('disables a future month', () => {
    expect(screen.getByRole('radio', { name: 'February 2027' })).toBeDisabled();
  });

  test('dates the current month as on today', async () => {
    await pressRadio('January 2027');

    expect(
      screen.getByText('Progress and spending of your projects by scheme, as on 8 Jan 2027.'),
    ).toBeVisible();
  });

  test('opens the PDF in the viewer', async () => {
    await pressButton('Open PDF');

    expect(await screen.findByTestId('pdf-view')).toHaveAccessibilityValue({
      text: /2026-12\.report\.pdf$/,
    });
  });

  test('shares the PDF of a month in an earlier financial year', async () => {
    await pressButton('Previous financial year');
    await pressRadio('March 2026');

    await pressButton('Share');

    const { bytes } = await app.waitForSharedFile();
    expect(readPdfPages(bytes)[0]).toContain('Monthly progress report, March 2026');
  });

  test('shares the workbook with its name and type', async () => {
    await pressRadio(/Excel workbook/);

    await pressButton('Share workbook');

    expect(await app.waitForSharedFile()).toMatchObject({
      fileName: 'Progress report December 2026.xlsx',
      mime: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    });
  });

  test('shows a notice while the download is pending', async () => {
    app.blockReportRequests();

    await pressButton('Open PDF');

    expect(await screen.findByText(/^Preparing the report/)).toBeVisible();
  });

  test('shares nothing when the download ends after the user has left', async () => {
    const unblockRequests = app.blockReportRequests();
    const readFileHeader = jest.spyOn(app.device.fileSystem, 'readFileHeader');
    await pressButton('Share');
    await pressButton('Back');

    unblockRequests();
    await waitFor(() => expect(readFileHeader).toHaveReturned());

    expect(app.device.sharing.sharedFiles).toEqual([]);
  });

  test('shows an error when a proxy answers 200 with an HTML page', async () => {
    await app.server.setFaults({ status: 200, pathPrefix: '/reports' });

    await pressButton('Open PDF');

    expect(await screen.findByRole('alert')).toHaveTextContent(UNREACHABLE_MESSAGE);
  });

  test('opens the PDF on a retry after a 503', async () => {
    await app.server.setFaults({ status: 503, pathPrefix: '/reports' });
    await pressButton('Open PDF');
    await screen.findByRole('alert');
    await app.server.setFaults({});

    await pressButton('Open PDF');

    expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
  });

  test('disables the download and gives the reason while offline', async () => {
    await act(async () => app.device.connectivity.setOnline(false));

    expect(screen.getByText('You are offline. Connect to get the report.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Open PDF' })).toBeDisabled();
  });

  test('shows the empty state when the last project is unassigned', async () => {
    await editTestProject(app.admin, app.project, { assignedOfficerIds: [] });

    expect(await screen.findByText('No projects to report on')).toBeVisible();
  });
});
