import { waitFor } from '@testing-library/react-native';
import { noop } from 'es-toolkit/function';
import type { Fetch } from '../../../../dev/adapters/FakeNetwork';
import { NODE_TRANSPORT } from '../../../../dev/adapters/nodeTransport';
import { createTestDevice } from '../../../../dev/testing/app/createTestDevice';
import { renderApp } from '../../../../dev/testing/app/renderApp';
import { startAppDivision } from '../../../../dev/testing/app/startAppDivision';

export const UNREACHABLE_MESSAGE =
  'The server could not be reached. Check your connection and try again.';

/** Runs the officer's app with the phone's date set to 8 January 2027. */
export async function startReportTest() {
  const division = await startAppDivision();
  let reportRequestBarrier = Promise.resolve();

  const fetchAfterBarrier: Fetch = async (input, init) => {
    if (String(input).includes('/report')) {
      await reportRequestBarrier;
    }
    return NODE_TRANSPORT.fetch(input, init);
  };
  const device = createTestDevice({ transport: { ...NODE_TRANSPORT, fetch: fetchAfterBarrier } });
  device.clock.setTime(Date.parse('2027-01-08T06:00:00Z'));
  await renderApp(division.server, { user: division.officer, device });

  /** Blocks report requests until the returned function is called. */
  function blockReportRequests() {
    let unblockRequests = noop;
    reportRequestBarrier = new Promise(resolve => {
      unblockRequests = resolve;
    });
    return unblockRequests;
  }

  async function waitForSharedFile() {
    await waitFor(() => expect(device.sharing.sharedFiles).toHaveLength(1));
    return device.sharing.sharedFiles[0];
  }

  return { ...division, device, blockReportRequests, waitForSharedFile };
}

export type ReportTest = Awaited<ReturnType<typeof startReportTest>>;
