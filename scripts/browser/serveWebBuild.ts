import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

const WEB_BUILD_DIRECTORY = 'dev/dist';

export type WebServer = { origin: string; close: () => void };

/** Serves the output of `npm run build:web` on a free loopback port. */
export async function serveWebBuild(): Promise<WebServer> {
  const server = createServer(sirv(WEB_BUILD_DIRECTORY, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close(),
  };
}
