import axios from 'axios';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { WebSocketServer } from 'ws';
import { FakeDevice } from '../FakeDevice';
import { NODE_TRANSPORT } from '../nodeTransport';

const server = createServer((request, response) => {
  if (request.url === '/echo') {
    request.pipe(response);
  } else if (request.url === '/file') {
    response.end('content');
  } else if (request.url !== '/stalled') {
    response.writeHead(404).end('absent');
  }
});
new WebSocketServer({ server }).on('connection', socket => socket.send('greeting'));

let url: string;
let device: FakeDevice;

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
});
beforeEach(() => {
  device = new FakeDevice({ transport: NODE_TRANSPORT });
});
afterEach(() => device.killApp());
afterAll(() => server.close().closeAllConnections());

describe('httpAdapter', () => {
  const createClient = () => axios.create({ baseURL: url, adapter: device.network.httpAdapter });

  test('resolves the response while online', async () => {
    const response = await createClient().post('/echo', { physicalPct: 40 });

    expect(response.data).toEqual({ physicalPct: 40 });
  });

  test('rejects with ERR_NETWORK while offline', async () => {
    device.connectivity.setOnline(false);

    await expect(createClient().get('/file')).rejects.toMatchObject({ code: 'ERR_NETWORK' });
  });

  test('rejects a request in flight with ERR_NETWORK when the device goes offline', async () => {
    server.once('request', () => device.connectivity.setOnline(false));

    await expect(createClient().get('/stalled')).rejects.toMatchObject({ code: 'ERR_NETWORK' });
  });

  test('rejects with ERR_CANCELED when the caller aborts', async () => {
    const controller = new AbortController();
    server.once('request', () => controller.abort());

    const request = createClient().get('/stalled', { signal: controller.signal });

    await expect(request).rejects.toMatchObject({ code: 'ERR_CANCELED' });
  });
});

describe('createSocket', () => {
  /** Resolves the events of one socket when it closes. */
  function recordEvents(onMessage = () => {}) {
    const events: string[] = [];
    return new Promise(resolve =>
      device.network.createSocket(url, {
        onOpen: () => events.push('open'),
        onMessage: data => {
          events.push(data);
          onMessage();
        },
        onClose: () => resolve([...events, 'close']),
      }),
    );
  }

  test('closes an open socket when the device goes offline', async () => {
    const events = await recordEvents(() => device.connectivity.setOnline(false));

    expect(events).toEqual(['open', 'greeting', 'close']);
  });

  test('closes without opening while offline', async () => {
    device.connectivity.setOnline(false);

    expect(await recordEvents()).toEqual(['close']);
  });
});

describe('FakeFileTransfer', () => {
  const buildRequest = (route: string) => ({
    url: url + route,
    path: '/photo',
    headers: {},
    mime: 'image/jpeg',
    fields: { id: '1', kind: 'photo' },
    signal: new AbortController().signal,
  });

  test('uploadFile sends the fields before the file', async () => {
    await device.fileSystem.writeFile('/photo', Buffer.from('abc'));

    const { body } = await device.fileTransfer.uploadFile(buildRequest('/echo'));

    expect(body.match(/(?<= name=")\w+/g)).toEqual(['id', 'kind', 'file']);
  });

  test('uploadFile rejects a missing source file', async () => {
    await expect(device.fileTransfer.uploadFile(buildRequest('/echo'))).rejects.toThrow('ENOENT');
  });

  test('uploadFile rejects when the device goes offline during the transfer', async () => {
    await device.fileSystem.writeFile('/photo', Buffer.from('abc'));
    server.once('request', () => device.connectivity.setOnline(false));

    await expect(device.fileTransfer.uploadFile(buildRequest('/stalled'))).rejects.toThrow(
      'offline',
    );
  });

  test('downloadFile writes the body of a 200 response', async () => {
    await device.fileTransfer.downloadFile(buildRequest('/file'));

    expect(await device.fileSystem.readFileHeader('/photo', 100)).toBe('content');
  });

  test('downloadFile resolves a 404 response without creating the file', async () => {
    const response = await device.fileTransfer.downloadFile(buildRequest('/absent'));

    expect(response).toEqual({ status: 404, body: 'absent' });
    expect(await device.fileSystem.getFileSize('/photo')).toBeNull();
  });
});
