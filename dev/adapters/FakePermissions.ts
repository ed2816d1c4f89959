import type {
  Clock,
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../src/shared/application/ports';
import type { FakeAppLifecycle } from './FakeAppLifecycle';

const ACTIVITY_RESUME_DELAY_MS = 100;

type StatusByName = Record<PermissionName, PermissionStatus>;

/** Both permissions start granted. */
export class FakePermissions implements Permissions {
  settingsOpenCount = 0;
  private readonly statuses: StatusByName = { camera: 'granted', location: 'granted' };
  private readonly promptResults: StatusByName = { ...this.statuses };

  constructor(
    private readonly platform: 'android' | 'ios',
    private readonly appLifecycle: FakeAppLifecycle,
    private readonly clock: Clock,
  ) {}

  /** `promptResult` is the user's answer to the system prompt, which appears only if `denied`. */
  setStatus(name: PermissionName, status: PermissionStatus, promptResult = status): void {
    this.statuses[name] = status;
    this.promptResults[name] = promptResult;
  }

  getStatus(name: PermissionName): PermissionStatus {
    return this.statuses[name];
  }

  /** Android reports a blocked permission only in the result of a request. */
  async checkPermission(name: PermissionName): Promise<PermissionStatus> {
    const status = this.statuses[name];
    return status === 'blocked' && this.platform === 'android' ? 'denied' : status;
  }

  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    const initialStatus = this.statuses[name];
    if (initialStatus === 'denied') {
      this.statuses[name] = this.promptResults[name];
    }
    // Android pauses the activity even if it shows no prompt, and resumes it after the result.
    if (this.platform === 'android' && initialStatus !== 'granted') {
      this.clock.startTimer(() => this.appLifecycle.enterForeground(), ACTIVITY_RESUME_DELAY_MS);
    }
    return this.statuses[name];
  }

  async openSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }
}
