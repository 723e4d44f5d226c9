import { once } from 'node:events';
import {
  createServer,
  type IncomingHttpHeaders,
  type Server,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';

export type RequestHandler = (response: ServerResponse, url: URL) => void;

/** Without a rate limit, for the tests of everything else. */
export const UNLIMITED_TIMING = { minIntervalMs: 0, timeoutMs: 10_000 };

const runningServers: Server[] = [];

export function respondWithJson(body: unknown, status = 200): RequestHandler {
  return response =>
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

export function respondWithHtml(status: number): RequestHandler {
  return response =>
    response.writeHead(status, { 'Content-Type': 'text/html' }).end('<h1>Access blocked</h1>');
}

/** Responses that either service, or a proxy in front of it, can send instead of a result. */
export const FAILURE_RESPONSES: [
  description: string,
  expectedFailure: string,
  handleRequest: RequestHandler,
][] = [
  ['a JSON 400', 'refused', respondWithJson({ code: 'InvalidUrl' }, 400)],
  ['an HTML 403', 'refused', respondWithHtml(403)],
  ['an HTML 429', 'busy', respondWithHtml(429)],
  ['an HTML 500', 'busy', respondWithHtml(500)],
  ['the HTML 200 of a captive portal', 'invalidResponse', respondWithHtml(200)],
  [
    'invalid JSON',
    'invalidResponse',
    response => response.setHeader('Content-Type', 'application/json').end('[{"a'),
  ],
  ['JSON of another shape', 'invalidResponse', respondWithJson({ features: [] })],
  ['a closed connection', 'connection', response => response.destroy()],
];

export const STALLED_RESPONSES: [description: string, handleRequest: RequestHandler][] = [
  ['before its headers', () => undefined],
  ['inside its body', response => response.writeHead(200).write('[')],
];

/** Starts an HTTP server on a free loopback port. It stops when the current test ends. */
export async function startLoopbackServer(handleRequest: RequestHandler) {
  const requests: { url: URL; headers: IncomingHttpHeaders }[] = [];
  const server = createServer((request, response) => {
    const url = new URL(request.url ?? '/', 'http://127.0.0.1');
    requests.push({ url, headers: request.headers });
    handleRequest(response, url);
  });
  runningServers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requests };
}

// Under Node, axios would otherwise send loopback requests to the proxy in HTTP_PROXY.
process.env.no_proxy = '127.0.0.1';

afterEach(async () => {
  for (const server of runningServers.splice(0)) {
    server.close().closeAllConnections();
    await once(server, 'close');
  }
});
