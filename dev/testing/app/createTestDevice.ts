import { Platform } from 'react-native';
import { FakeDevice, type FakeDeviceOptions } from '../../adapters/FakeDevice';
import { NODE_TRANSPORT } from '../../adapters/nodeTransport';
import { addCleanup } from './addCleanup';

/** Its clock follows real time, unless `options` supplies one or the test calls `stopTicking`. */
export function createTestDevice(options: Partial<FakeDeviceOptions> = {}): FakeDevice {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const device = new FakeDevice({ transport: NODE_TRANSPORT, platform, ...options });
  if (!options.clock) {
    device.clock.startTicking();
  }
  addCleanup(() => {
    device.killApp();
    device.clock.stopTicking();
  });
  return device;
}
