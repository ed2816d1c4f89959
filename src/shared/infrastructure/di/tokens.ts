import type { InjectionToken } from 'tsyringe';
import type { DeviceAdapters } from '../../application/ports';

/** A service that is a class needs no token, because the class is its own. */
export const DEVICE_ADAPTERS: InjectionToken<DeviceAdapters> = Symbol('DeviceAdapters');
