import { ROLE_LABELS } from '@kosmark/domain';
import { parseArgs } from 'node:util';
import { createServer, type ServerOptions } from '../../server/src/createServer';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../seed/demoUsers';
import { seedDivision } from '../seed/seedDivision';
import { registerFaultInjector } from './registerFaultInjector';
import { startPreview } from './startPreview';

const {
  HOST = '127.0.0.1',
  PORT = '3000',
  PREVIEW_PORT = '5173',
  TOKEN_SECRET = 'development-secret-that-protects-nothing',
} = process.env;

interface DevServerOptions extends Pick<ServerOptions, 'persistence' | 'mediaStorage'> {
  hasUsers: boolean;
}

function printAddresses(apiUrl: string): void {
  console.log(`\nPreview  http://localhost:${PREVIEW_PORT}\nAPI      ${apiUrl}\n`);
  for (const { role, email } of Object.values(DEMO_LOGINS)) {
    console.log(`${ROLE_LABELS[role].padEnd(17)}${email}`);
  }
  console.log(`${'Password'.padEnd(17)}${DEMO_PASSWORD}\n`);
}

/** Seeds a division that has no users, then starts the API and the preview. */
export async function startDevServers({ hasUsers, ...storage }: DevServerOptions): Promise<void> {
  const { values: flags } = parseArgs({
    options: { empty: { type: 'boolean' }, bundled: { type: 'boolean' } },
  });
  const serverOptions = { ...storage, tokenSecret: TOKEN_SECRET, logger: { level: 'warn' } };
  if (!hasUsers) {
    console.log('Seeding the demo division…');
    await seedDivision(serverOptions, { shouldCreateWorks: !flags.empty });
  }

  const server = createServer(serverOptions);
  registerFaultInjector(server);
  const apiUrl = await server.listen({ host: HOST, port: Number(PORT) });

  await startPreview({ apiUrl, port: Number(PREVIEW_PORT), isBundled: flags.bundled === true });
  printAddresses(apiUrl);
}
