import { waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { FakeClock } from '../../../../dev/adapters/FakeClock';
import type { Transport } from '../../../../dev/adapters/FakeNetwork';
import { NODE_TRANSPORT } from '../../../../dev/adapters/nodeTransport';
import { createSampleJpeg } from '../../../../dev/adapters/sampleFiles';
import { createTestDevice } from '../../../../dev/testing/app/createTestDevice';
import { getSessionService } from '../../../../dev/testing/app/getSessionService';
import { queueTestUpdate, type UpdateContent } from '../../../../dev/testing/app/queueTestUpdate';
import { startAppDivision } from '../../../../dev/testing/app/startAppDivision';
import { switchUser } from '../../../../dev/testing/app/switchUser';
import { waitForLaunchSync } from '../../../../dev/testing/app/waitForLaunchSync';
import { AppRuntime } from '../../../app/bootstrap/AppRuntime';
import { createContainer } from '../../../app/bootstrap/createContainer';
import { Outbox } from '../application/Outbox';
import { OutboxSender } from '../application/OutboxSender';

type Interceptor = (path: string, sendRequest: () => Promise<Response>) => Promise<Response>;

export function createPhotos(count: number) {
  return range(count).map(() => ({ kind: 'photo' as const, bytes: createSampleJpeg() }));
}

export function stallRequest(): Promise<Response> {
  return new Promise(() => {});
}

/** Runs the officer's services without screens, on a clock that only `advanceTime` moves. */
export async function startOutboxTest() {
  const division = await startAppDivision();
  /** The paths of the uploads and submissions that the phone has started. */
  const postedPaths: string[] = [];
  let interceptor: Interceptor | null = null;

  const transport: Transport = {
    ...NODE_TRANSPORT,
    fetch(input, init) {
      const { url, method } = input instanceof Request ? input : { ...init, url: input };
      const { pathname } = new URL(url);
      const sendRequest = () => NODE_TRANSPORT.fetch(input, init);
      if (method !== 'POST' || pathname.startsWith('/auth')) {
        return sendRequest();
      }
      postedPaths.push(pathname);
      return interceptor?.(pathname, sendRequest) ?? sendRequest();
    },
  };
  const device = createTestDevice({ transport, clock: new FakeClock() });
  const views = { DatePicker: () => null, MapView: null, PdfView: () => null };
  const launchContainer = () =>
    createContainer({ ...device.launchApp(), ...views }, { apiUrl: division.server.url });

  let container = launchContainer();
  await switchUser(container, division.officer);
  // The opening WebSocket requests a drain, which would otherwise reset a test's backoff.
  await waitForLaunchSync(container);

  const getOutbox = () => getSessionService(container, Outbox);
  const getSender = () => getSessionService(container, OutboxSender);
  const getRecords = () => getOutbox().store.getState().records;
  const getBackoff = (id: string) => getSender().retrySchedule.store.getState()[id];

  async function waitForFailure(id: string, failureCount: number) {
    await waitFor(() => expect(getBackoff(id)).toMatchObject({ failureCount }));
  }

  return {
    ...division,
    device,
    postedPaths,
    launchContainer,
    getOutbox,
    getSender,
    getRecords,
    getBackoff,
    waitForFailure,
    getContainer: () => container,
    listLocalFiles: () =>
      device.fileSystem.listDescendantPaths(device.fileSystem.documentDirectory),
    queueUpdate: (content?: UpdateContent) =>
      queueTestUpdate(device, getOutbox(), division.project, content),
    interceptPosts(nextInterceptor: Interceptor | null) {
      interceptor = nextInterceptor;
    },
    async restartApp() {
      container = launchContainer();
      await container.resolve(AppRuntime).startApp();
      await getOutbox().loadRecords();
    },
    waitForEmptyOutbox: () => waitFor(() => expect(getRecords()).toEqual([])),
    async waitForRejection() {
      await waitFor(() => expect(getRecords()).toMatchObject([{ state: 'failed' }]));
      return getRecords()[0].rejection;
    },
  };
}

export type OutboxTest = Awaited<ReturnType<typeof startOutboxTest>>;
