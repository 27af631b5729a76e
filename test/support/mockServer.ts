// A loopback HTTP server whose responses each test sets.
import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

export interface MockRequest {
  path: string | undefined;
  headers: IncomingHttpHeaders;
  body: Buffer;
  response: ServerResponse;
}

export async function startMockServer() {
  const requests: MockRequest[] = [];
  let handleRequest = (_response: ServerResponse) => {};

  const server = createServer(async (incoming, response) => {
    const request = { path: incoming.url, headers: incoming.headers, body: await buffer(incoming), response };
    requests.push(request);
    handleRequest(response);
    server.emit('received', request);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    /** Until a handler is set, requests get no response. */
    setHandler(handler: typeof handleRequest) {
      handleRequest = handler;
    },
    setResponse(status: number, body: unknown) {
      handleRequest = (response) =>
        response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
    },
    async waitForRequest(): Promise<MockRequest> {
      return requests[0] ?? (await once(server, 'received'))[0];
    },
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}

export type MockServer = Awaited<ReturnType<typeof startMockServer>>;
