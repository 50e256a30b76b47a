import {once} from 'node:events';
import {createServer, type IncomingHttpHeaders} from 'node:http';
import type {AddressInfo, Socket} from 'node:net';
import {text} from 'node:stream/consumers';
import {onTestFinished} from 'vitest';

interface StubRequest {
  url?: string;
  headers: IncomingHttpHeaders;
  body: string;
  socket: Socket;
}

interface StubResponse {
  status?: number;
  headers?: Record<string, string>;
  body?: string | object;
}

/** Stubs an external service over HTTP until the test ends. When `getResponse` returns null, the request hangs. */
export async function startStubServer(
  getResponse: (request: StubRequest) => StubResponse | null,
) {
  const requests: StubRequest[] = [];
  const server = createServer(async (incoming, outgoing) => {
    const request = {
      url: incoming.url,
      headers: incoming.headers,
      socket: incoming.socket,
      body: await text(incoming),
    };
    requests.push(request);
    const response = getResponse(request);
    if (response) {
      const {status = 200, headers, body} = response;
      outgoing
        .writeHead(status, headers)
        .end(typeof body === 'string' ? body : JSON.stringify(body));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
  };
}
