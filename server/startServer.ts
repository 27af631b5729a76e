// Serves the app on a port, and shuts down without dropping requests in progress.
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { REMOTE_TIMEOUT_MS } from '../Services/RemoteAI';
import { createApp, type Endpoints } from './app';
import type { Settings } from './settings';

// Longer than the 60 s for which proxies commonly reuse an idle connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CHECK_INTERVAL_MS = 100;

export interface RunningServer {
  url: string;
  /** Stops accepting connections, then waits up to REMOTE_TIMEOUT_MS for requests in progress. */
  close(): Promise<void>;
}

export async function startServer(settings: Settings, endpoints: Endpoints): Promise<RunningServer> {
  const server = createServer(
    { requestTimeout: REMOTE_TIMEOUT_MS, connectionsCheckingInterval: 1000, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    getRequestListener(createApp(settings, endpoints).fetch),
  );
  await once(server.listen(settings.PORT, settings.HOST), 'listening');
  const { address, family, port } = server.address() as AddressInfo;

  return {
    url: `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`,
    async close() {
      // server.close() ends only the keep-alive connections that are already idle.
      const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      const deadlineTimer = setTimeout(() => server.closeAllConnections(), REMOTE_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearInterval(idleTimer);
      clearTimeout(deadlineTimer);
      await Promise.all(Object.values(endpoints).map((endpoint) => endpoint.close?.()));
    },
  };
}
