import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../src/shared/application/ports';

type StatusByName = Record<PermissionName, PermissionStatus>;

/** Both permissions start granted. */
export class FakePermissions implements Permissions {
  settingsOpenCount = 0;
  private readonly statuses: StatusByName = { camera: 'granted', location: 'granted' };
  private readonly promptResults: StatusByName = { ...this.statuses };

  constructor(private readonly platform: string) {}

  /** `promptResult` is the user's answer to the system prompt, which appears only if `denied`. */
  setStatus(name: PermissionName, status: PermissionStatus, promptResult = status): void {
    this.statuses[name] = status;
    this.promptResults[name] = promptResult;
  }

  getStatus(name: PermissionName): PermissionStatus {
    return this.statuses[name];
  }

  async checkPermission(name: PermissionName): Promise<PermissionStatus> {
    const status = this.statuses[name];
    return status === 'blocked' && this.platform === 'android' ? 'denied' : status;
  }

  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    if (this.statuses[name] === 'denied') {
      this.statuses[name] = this.promptResults[name];
    }
    return this.statuses[name];
  }

  async openSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }
}
