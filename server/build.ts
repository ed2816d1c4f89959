import { buildSync } from 'esbuild';
import { readdirSync } from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORY = path.join(__dirname, 'src');
const OUTPUT_DIRECTORY = process.argv[2] ?? path.join(__dirname, 'dist');

const COMMAND_FILES = ['main.ts', 'migrate.ts', 'createAdmin.ts'];
const workerFiles = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter(
  file => file.endsWith('.worker.ts'),
);

buildSync({
  entryPoints: [...COMMAND_FILES, ...workerFiles].map(file => path.join(SOURCE_DIRECTORY, file)),
  entryNames: '[name]',
  outdir: OUTPUT_DIRECTORY,
  tsconfig: path.join(__dirname, 'tsconfig.json'),
  bundle: true,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  sourcesContent: false,
  // Packages load from node_modules, except the domain, which exists only as TypeScript.
  packages: 'external',
  alias: { '@kosmark/domain': path.join(__dirname, '../domain/src/index.ts') },
  logLevel: 'info',
});
