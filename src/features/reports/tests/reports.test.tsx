import { act, screen, waitFor } from '@testing-library/react-native';
import { NODE_TRANSPORT } from '../../../../dev/adapters/nodeTransport';
import { createTestDevice } from '../../../../dev/testing/app/createTestDevice';
import { renderApp } from '../../../../dev/testing/app/renderApp';
import {
  openProject,
  pressButton,
  pressRadio,
  pressTab,
} from '../../../../dev/testing/app/screenActions';
import { startAppDivision } from '../../../../dev/testing/app/startAppDivision';
import { editTestProject } from '../../../../dev/testing/server/projectBuilders';
import { readPdfPages } from '../../../../dev/testing/server/readPdfPages';

const UNREACHABLE_MESSAGE = 'The server could not be reached. Check your connection and try again.';

let division, device, reportRequestBarrier;

/** Blocks report requests until the returned function is called. */
function blockReportRequests() {
  let unblockRequests;
  reportRequestBarrier = new Promise(resolve => {
    unblockRequests = resolve;
  });
  return unblockRequests;
}

async function fetchAfterBarrier(input, init) {
  if (String(input).includes('/report')) {
    await reportRequestBarrier;
  }
  return NODE_TRANSPORT.fetch(input, init);
}

async function waitForSharedFile() {
  await waitFor(() => expect(device.sharing.sharedFiles).toHaveLength(1));
  return device.sharing.sharedFiles[0];
}

beforeEach(async () => {
  reportRequestBarrier = null;
  division = await startAppDivision();
  device = createTestDevice({ transport: { ...NODE_TRANSPORT, fetch: fetchAfterBarrier } });
  device.clock.setTime(Date.parse('2027-01-08T06:00:00Z'));
  await renderApp(division.server, { user: division.officer, device });
});

describe('MonthlyReportScreen', () => {
  beforeEach(async () => {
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

    const { bytes } = await waitForSharedFile();
    expect(readPdfPages(bytes)[0]).toContain('Monthly progress report, March 2026');
  });

  test('shares the workbook with its name and type', async () => {
    await pressRadio(/Excel workbook/);

    await pressButton('Share workbook');

    expect(await waitForSharedFile()).toMatchObject({
      fileName: 'Progress report December 2026.xlsx',
      mime: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    });
  });

  test('shows a notice while the download is pending', async () => {
    blockReportRequests();

    await pressButton('Open PDF');

    expect(await screen.findByText(/^Preparing the report/)).toBeVisible();
  });

  test('shares nothing when the download ends after the user has left', async () => {
    const unblockRequests = blockReportRequests();
    const readFileHeader = jest.spyOn(device.fileSystem, 'readFileHeader');
    await pressButton('Share');
    await pressButton('Back');

    unblockRequests();
    await waitFor(() => expect(readFileHeader).toHaveReturned());

    expect(device.sharing.sharedFiles).toEqual([]);
  });

  test('shows an error when a proxy answers 200 with an HTML page', async () => {
    await division.server.setFaults({ status: 200, pathPrefix: '/reports' });

    await pressButton('Open PDF');

    expect(await screen.findByRole('alert')).toHaveTextContent(UNREACHABLE_MESSAGE);
  });

  test('opens the PDF on a retry after a 503', async () => {
    await division.server.setFaults({ status: 503, pathPrefix: '/reports' });
    await pressButton('Open PDF');
    await screen.findByRole('alert');
    await division.server.setFaults({});

    await pressButton('Open PDF');

    expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
  });

  test('disables the download and gives the reason while offline', async () => {
    await act(async () => device.connectivity.setOnline(false));

    expect(screen.getByText('You are offline. Connect to get the report.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Open PDF' })).toBeDisabled();
  });

  test('shows the empty state when the last project is unassigned', async () => {
    await editTestProject(division.admin, division.project, { assignedOfficerIds: [] });

    expect(await screen.findByText('No projects to report on')).toBeVisible();
  });
});

describe('ShareProjectReportButton', () => {
  beforeEach(() => openProject('RD/2026/014'));

  test('shares the PDF of the project', async () => {
    await pressButton('Share project report');

    const { bytes } = await waitForSharedFile();
    expect(readPdfPages(bytes)[0]).toContain('Project report RD/2026/014');
  });

  test('is busy while the download is pending', async () => {
    blockReportRequests();

    await pressButton('Share project report');

    expect(screen.getByRole('button', { name: 'Share project report' })).toBeBusy();
  });

  test('shows a toast when the download fails', async () => {
    await division.server.setFaults({
      status: 200,
      pathPrefix: `/projects/${division.project.id}/report`,
    });

    await pressButton('Share project report');

    expect(await screen.findByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen();
  });

  test('shows a toast while offline', async () => {
    await act(async () => device.connectivity.setOnline(false));

    await pressButton('Share project report');

    expect(
      await screen.findByText('You are offline. Connect to share the project report.'),
    ).toBeOnTheScreen();
  });
});
