import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

export const DESKTOP_PORT = Number(process.env.PORT ?? 4173);

/** Serves dist/ to this machine only. Port 0 chooses a free port. */
export async function startDesktopServer(port: number): Promise<{ server: Server; url: string }> {
  // `dev` reads the directory for each request, so a rebuild needs no restart.
  const server = createServer(sirv('dist', { dev: true })).listen(port, 'localhost');
  await once(server, 'listening');
  return { server, url: `http://localhost:${(server.address() as AddressInfo).port}` };
}
