import type { InjectionToken } from 'tsyringe';
import type { DeviceAdapters } from '../../application/ports';

/** Only an interface needs a token. A class is its own injection token. */
export const DEVICE_ADAPTERS: InjectionToken<DeviceAdapters> = Symbol('DeviceAdapters');
