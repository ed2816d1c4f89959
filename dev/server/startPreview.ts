import { execSync } from 'node:child_process';
import { createServer, preview, type CommonServerOptions } from 'vite';

const CONFIG_FILE = 'dev/preview/vite.config.mts';

interface PreviewOptions {
  apiUrl: string;
  port: number;
  /** A bundle has no hot reload, and each page loads several times faster. */
  isBundled: boolean;
}

export async function startPreview({ apiUrl, port, isBundled }: PreviewOptions): Promise<void> {
  const serverOptions: CommonServerOptions = {
    port,
    proxy: { '/api': { target: apiUrl, ws: true, rewrite: path => path.replace(/^\/api/, '') } },
  };
  if (isBundled) {
    // In this process, tsx would rewrite the helper functions that Vite copies into the bundle.
    execSync(`npx vite build --config ${CONFIG_FILE}`, { stdio: 'inherit' });
    await preview({ configFile: CONFIG_FILE, preview: serverOptions, logLevel: 'silent' });
  } else {
    const server = await createServer({ configFile: CONFIG_FILE, server: serverOptions });
    await server.listen();
  }
}
