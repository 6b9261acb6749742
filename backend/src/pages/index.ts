import type { ServerResponse } from 'node:http';
import type { Request } from 'firebase-functions/v2/https';
import { routeRequest } from './router';
import { PAGE_ROUTES } from './routes';

/** The handler of the `pages` HTTP function. */
export async function handlePageRequest(request: Request, response: ServerResponse): Promise<void> {
  const { status, headers, body } = await routeRequest(PAGE_ROUTES, {
    method: request.method,
    url: request.url,
    headers: request.headers,
    // Despite its type, `rawBody` is undefined for a request without a body.
    body: request.rawBody ?? new Uint8Array(),
    now: Date.now(),
  });
  response.writeHead(status, { ...headers, 'Content-Length': Buffer.byteLength(body) }).end(body);
}
