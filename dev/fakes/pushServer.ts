/** Stands in for Expo's push service, with the request and response shapes of expo-server-sdk. */
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { LOOPBACK_HOST } from '../stack/addresses';

export interface ReceivedPush {
  ticketId: string;
  receivedAt: number;
  to: string;
  title: string;
  body: string;
  data: unknown;
}

export interface PushServerState {
  /** The accepted messages. Any GET request returns them. */
  messages: ReceivedPush[];
  /** Expo error codes by token, reported in the ticket or in the receipt. */
  ticketErrors: Map<string, string>;
  receiptErrors: Map<string, string>;
  /** While true, every request gets HTTP 503. */
  isUnavailable: boolean;
}

export interface PushServer {
  url: string;
  state: PushServerState;
  close(): void;
}

function buildErrorResult(token: string, errorCode: string | undefined): object | undefined {
  if (!errorCode) return undefined;
  return { status: 'error', message: `${token} failed`, details: { error: errorCode } };
}

function acceptMessage(state: PushServerState, message: ReceivedPush): object {
  const errorResult = buildErrorResult(message.to, state.ticketErrors.get(message.to));
  if (errorResult) return errorResult;
  const ticketId = randomUUID();
  state.messages.push({ ...message, ticketId, receivedAt: Date.now() });
  return { status: 'ok', id: ticketId };
}

function buildReceipts({ messages, receiptErrors }: PushServerState, ticketIds: string[]): object {
  return Object.fromEntries(
    messages
      .filter(({ ticketId }) => ticketIds.includes(ticketId))
      .map(({ ticketId, to }) => [
        ticketId,
        buildErrorResult(to, receiptErrors.get(to)) ?? { status: 'ok' },
      ]),
  );
}

async function handleRequest(state: PushServerState, request: IncomingMessage): Promise<unknown> {
  if (state.isUnavailable) throw new Error('The push service is unavailable');
  if (request.method === 'GET') return state.messages;

  const isCompressed = request.headers['content-encoding'] === 'gzip';
  const body = await json(isCompressed ? request.pipe(createGunzip()) : request);
  if (request.url === '/--/api/v2/push/send')
    return { data: (body as ReceivedPush[]).map((message) => acceptMessage(state, message)) };
  if (request.url === '/--/api/v2/push/getReceipts')
    return { data: buildReceipts(state, (body as { ids: string[] }).ids) };
  throw new Error(`Unknown path ${request.url}`);
}

/** Listens on loopback. A `port` of 0 takes a free one. */
export async function startPushServer(port: number): Promise<PushServer> {
  const state: PushServerState = {
    messages: [],
    ticketErrors: new Map(),
    receiptErrors: new Map(),
    isUnavailable: false,
  };
  const server = createServer((request, response) => {
    response.setHeader('Content-Type', 'application/json; charset=utf-8');
    handleRequest(state, request).then(
      (body) => response.end(JSON.stringify(body, null, 2)),
      ({ message }: Error) =>
        response
          .writeHead(503)
          .end(JSON.stringify({ errors: [{ code: 'INTERNAL_SERVER_ERROR', message }] })),
    );
  });
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    state,
    close: () => void server.close(),
  };
}
