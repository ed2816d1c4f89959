import 'reflect-metadata';
import { container as globalContainer, type DependencyContainer } from 'tsyringe';
import type { DeviceAdapters } from '../../shared/application/ports';
import type { AppConfig } from '../../shared/config/AppConfig';
import {
  AppearanceSettings,
  DEVICE_ADAPTERS,
  HttpClient,
  SessionManager,
} from '../../shared/infrastructure';
import { AppRuntime } from './AppRuntime';

/** Registers the services that outlive a session. Each entry point calls it once. */
export function createContainer(adapters: DeviceAdapters, config: AppConfig): DependencyContainer {
  const container = globalContainer.createChildContainer();
  const httpClient = new HttpClient(config.apiUrl, adapters);
  return container
    .registerInstance(DEVICE_ADAPTERS, adapters)
    .registerInstance(HttpClient, httpClient)
    .registerInstance(SessionManager, new SessionManager(httpClient, adapters.secureStorage))
    .registerInstance(AppearanceSettings, new AppearanceSettings(adapters.settingsStorage))
    .registerInstance(AppRuntime, new AppRuntime(container));
}
