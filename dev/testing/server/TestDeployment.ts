import { execFile, spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm, symlink } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { signInTestUser, type TestUser } from './startTestServer';
import { TestClient } from './TestClient';
import { createEmptyDatabase, type TestDatabase } from './testDatabase';

const SERVER_DIRECTORY = path.join(__dirname, '../../../server');
export const HEAP_LIMIT_OPTION = '--max-old-space-size=512';

type Environment = Record<string, string>;

class CommandProcess {
  /** Standard output and standard error. */
  output = '';
  /** Resolves when the process ends; null when a signal killed it. */
  readonly exitCode: Promise<number | null>;

  constructor(private readonly child: ChildProcessWithoutNullStreams) {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk: Buffer) => {
        this.output += chunk.toString();
      });
    }
    this.exitCode = new Promise(resolve => child.once('close', resolve));
  }

  get processId(): number | undefined {
    return this.child.pid;
  }

  async waitForOutput(pattern: RegExp): Promise<string> {
    for (;;) {
      const match = pattern.exec(this.output);
      if (match) {
        return match[0];
      }
      if (this.child.stdout.closed) {
        throw new Error(`The process ended without output matching ${pattern}: ${this.output}`);
      }
      await Promise.race([once(this.child.stdout, 'data'), this.exitCode]);
    }
  }

  sendSignal(signal: NodeJS.Signals): void {
    this.child.kill(signal);
  }
}

/** The production build in child processes, with a 512 MB heap, a database and a media directory. */
export class TestDeployment {
  readonly distDirectory: string;
  readonly mediaDirectory: string;
  readonly environment: Environment;
  private readonly processes: CommandProcess[] = [];

  private constructor(
    private readonly directory: string,
    readonly database: TestDatabase,
  ) {
    this.distDirectory = path.join(directory, 'dist');
    this.mediaDirectory = path.join(directory, 'media');
    this.environment = {
      DATABASE_URL: database.url,
      TOKEN_SECRET: randomUUID(),
      MEDIA_DIRECTORY: this.mediaDirectory,
      HOST: '127.0.0.1',
      PORT: '0',
    };
  }

  /** Builds the server and migrates a new database with the built command. */
  static async createDeployment(): Promise<TestDeployment> {
    // The build stays under server/, from where it resolves its packages.
    const parentDirectory = path.join(SERVER_DIRECTORY, 'build');
    await mkdir(parentDirectory, { recursive: true });
    const directory = await mkdtemp(path.join(parentDirectory, 'deployment-'));
    await symlink(path.join(SERVER_DIRECTORY, 'drizzle'), path.join(directory, 'drizzle'));

    const deployment = new TestDeployment(directory, await createEmptyDatabase());
    const buildArguments = ['--import', 'tsx', 'build.ts', deployment.distDirectory];
    await promisify(execFile)(process.execPath, buildArguments, { cwd: SERVER_DIRECTORY });
    await deployment.startCommand('migrate').waitForOutput(/has every migration/);
    return deployment;
  }

  startCommand(
    name: string,
    overrides: Environment = {},
    commandArguments: string[] = [],
  ): CommandProcess {
    const scriptPath = path.join(this.distDirectory, `${name}.js`);
    const child = spawn(process.execPath, [HEAP_LIMIT_OPTION, scriptPath, ...commandArguments], {
      env: { ...process.env, ...this.environment, ...overrides },
    });
    const commandProcess = new CommandProcess(child);
    this.processes.push(commandProcess);
    return commandProcess;
  }

  async startServer(
    overrides?: Environment,
  ): Promise<{ serverProcess: CommandProcess; api: TestClient }> {
    const serverProcess = this.startCommand('main', overrides);
    const url = await serverProcess.waitForOutput(/http:\/\/127\.0\.0\.1:\d+(?=")/);
    return { serverProcess, api: new TestClient(url) };
  }

  /** Runs the built `createAdmin` command, and signs that admin in through `api`. */
  async createAdmin(api: TestClient): Promise<TestUser> {
    const email = `${randomUUID()}@test.example`;
    const password = randomUUID();
    const commandArguments = ['--name', 'Test admin', '--email', email];
    await this.startCommand(
      'createAdmin',
      { ADMIN_PASSWORD: password },
      commandArguments,
    ).waitForOutput(/Created/);
    return signInTestUser(api, { email, password });
  }

  async stopProcesses(): Promise<void> {
    for (const commandProcess of this.processes.splice(0)) {
      commandProcess.sendSignal('SIGKILL');
      await commandProcess.exitCode;
    }
  }

  async removeDeployment(): Promise<void> {
    await this.stopProcesses();
    await this.database.dropDatabase();
    await rm(this.directory, { recursive: true });
  }
}
