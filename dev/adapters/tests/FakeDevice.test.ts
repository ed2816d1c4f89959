import { setImmediate as flushPromises } from 'node:timers/promises';
import { FakeDevice, type ServiceAdapters } from '../FakeDevice';
import { NODE_TRANSPORT } from '../nodeTransport';

let device: FakeDevice;
let adapters: ServiceAdapters;

beforeEach(() => {
  device = new FakeDevice({ transport: NODE_TRANSPORT });
  adapters = device.launchApp();
});

describe('FakeDevice', () => {
  test('a new launch reads what the previous launch stored', async () => {
    await adapters.outboxStorage.setItems({ draft: '40%' });

    expect(await device.launchApp().outboxStorage.getItem('draft')).toBe('40%');
  });

  test('killApp cancels the timers of the launch', () => {
    adapters.clock.startTimer(jest.fn(), 10);

    device.killApp();

    expect(device.clock.getPendingDelays()).toEqual([]);
  });

  test('a killed launch cannot write to storage', async () => {
    device.killApp();

    void adapters.outboxStorage.setItems({ draft: '40%' });

    expect(await device.outboxStorage.getKeys()).toEqual([]);
  });

  test('a call that is pending at killApp never settles', async () => {
    const onSettled = jest.fn();
    void adapters.outboxStorage.getKeys().finally(onSettled);

    device.killApp();
    await flushPromises();

    expect(onSettled).not.toHaveBeenCalled();
  });
});
