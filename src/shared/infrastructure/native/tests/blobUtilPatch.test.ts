import { DeviceEventEmitter, NativeModules } from 'react-native';

/** Runs the library's own JavaScript, with patches/ applied, against a mock native module. */

const EVENT_SUFFIXES = ['Progress', 'Progress-upload', 'State', 'Expire', 'ServerPush'];
const fetchBlob = jest.fn();

NativeModules.ReactNativeBlobUtil = {
  fetchBlob,
  fetchBlobForm: jest.fn(),
  getConstants: () => ({}),
  cancelRequest: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

// The library reads its native module when it loads.
const ReactNativeBlobUtil = jest.requireActual('react-native-blob-util').default;

function listSubscribedEvents() {
  return EVENT_SUFFIXES.map(suffix => `ReactNativeBlobUtil${suffix}`).filter(
    eventName => DeviceEventEmitter.listenerCount(eventName) > 0,
  );
}

beforeEach(() => DeviceEventEmitter.removeAllListeners());

describe('the patched react-native-blob-util', () => {
  test('removes its listeners when a transfer completes', async () => {
    const request = ReactNativeBlobUtil.fetch('GET', 'https://kosmark.example/file');
    const completeRequest = fetchBlob.mock.lastCall.at(-1);

    completeRequest(null, 'utf8', '', { status: 200 });
    await request;

    expect(listSubscribedEvents()).toEqual([]);
  });

  test('removes its listeners when a transfer is cancelled', async () => {
    const request = ReactNativeBlobUtil.fetch('GET', 'https://kosmark.example/file');

    request.cancel();
    await Promise.allSettled([request]);

    expect(listSubscribedEvents()).toEqual([]);
  });
});
