import type { Credentials, ServerMessage } from '@kosmark/domain';
import { asyncNoop } from 'es-toolkit';
import { hash } from 'node:crypto';
import { Outbox } from '../../src/features/outbox/application/Outbox';
import { OutboxSender } from '../../src/features/outbox/application/OutboxSender';
import { ApiClient, HttpClient, SessionManager } from '../../src/shared/infrastructure';
import { FakeDevice } from '../adapters/FakeDevice';
import type { Transport } from '../adapters/FakeNetwork';
import { InMemoryFileSystem } from '../adapters/InMemoryFileSystem';
import { ListenerSet } from '../adapters/ListenerSet';

/** Hashing on the thread pool would make the order of events depend on the host's load. */
class DeterministicFileSystem extends InMemoryFileSystem {
  override async computeSha256(path: string): Promise<string> {
    return hash('sha256', this.readFile(path));
  }
}

interface SessionServices {
  userId: string;
  outbox: Outbox;
  sender: OutboxSender;
}

/** Runs the app's session and outbox, without screens or caches, on a fake device. */
export class SimulatedPhone {
  readonly device: FakeDevice;
  /** Null while nobody is signed in or the app is not running. */
  services: SessionServices | null = null;
  /** The app is killed right after this many more writes and removals. */
  writesUntilCrash = Infinity;
  private sessionManager: SessionManager | null = null;
  private socketListeners = new ListenerSet<ServerMessage>();

  constructor(
    private readonly apiUrl: string,
    transport: Transport,
  ) {
    this.device = new FakeDevice({ transport, fileSystem: new DeterministicFileSystem() });
  }

  get isAppRunning(): boolean {
    return this.sessionManager !== null;
  }

  /** Makes each write and removal of the outbox and the files decrement `writesUntilCrash`. */
  async observeWrites(): Promise<void> {
    const countWrite = async (): Promise<void> => {
      this.writesUntilCrash -= 1;
      if (this.writesUntilCrash === 0) {
        this.killApp();
      }
    };
    const backend = {
      readRecords: async () => [],
      writeRecords: countWrite,
      removeRecords: countWrite,
    };
    await this.device.outboxStorage.attachBackend(backend);
    await this.device.fileSystem.attachBackend(backend);
  }

  killApp(): void {
    this.device.killApp();
    this.sessionManager = null;
    this.services = null;
    this.socketListeners = new ListenerSet();
  }

  async launchApp(): Promise<void> {
    const adapters = this.device.launchApp();
    const httpClient = new HttpClient(this.apiUrl, adapters);
    this.sessionManager = new SessionManager(httpClient, adapters.secureStorage);
    this.sessionManager.store.subscribe(({ session }, previousState) => {
      if (!session) {
        this.services = null;
      } else if (session !== previousState.session) {
        const outbox = new Outbox(adapters, session.userId);
        const sender = new OutboxSender({
          ...adapters,
          session,
          outbox,
          api: new ApiClient(httpClient, adapters.fileTransfer, session),
          liveConnection: { onMessage: listener => this.socketListeners.addListener(listener) },
          synchronizer: { applyChanges: asyncNoop },
        });
        this.services = { userId: session.userId, outbox, sender };
        sender.startSending();
      }
    });
    await this.sessionManager.restoreSession();
  }

  /** Offline, it only signs the current user out. */
  async switchUser({ email, password }: Credentials): Promise<void> {
    await this.sessionManager?.signOut();
    if (this.device.connectivity.isOnline()) {
      await this.sessionManager?.signIn({ email, password });
    }
  }

  reopenSocket(): void {
    this.socketListeners.notifyListeners({ type: 'authenticated' });
  }

  removeFaults(): void {
    const { connectivity, fileSystem, outboxStorage } = this.device;
    this.writesUntilCrash = Infinity;
    fileSystem.failingWriteCount = 0;
    outboxStorage.failingWriteCount = 0;
    outboxStorage.failingReadCount = 0;
    connectivity.setOnline(true);
  }
}
