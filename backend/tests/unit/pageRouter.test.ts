import { AppError } from '@tonnebook/shared/errors';
import { describe, expect, it, vi } from 'vitest';
import { buildReadableColor } from '../../src/pages/layout/accentColors';
import { defineRoute, readFormData } from '../../src/pages/route';
import { routeRequest } from '../../src/pages/router';

vi.mock('firebase-functions/logger', () => ({ error: vi.fn() }));

const ROUTES = [
  defineRoute('GET', '/items/:id', async ({ params, query }) => ({
    status: 200,
    headers: {},
    body: `${params.id} ${query.get('grade')}`,
  })),
  defineRoute('GET', '/missing', () => Promise.reject(new AppError('not-found', 'No record'))),
  defineRoute('GET', '/broken', () => Promise.reject(new Error('internal detail'))),
  defineRoute('POST', '/form', readFormData),
];

function sendRequest(method: string, url: string) {
  return routeRequest(ROUTES, { method, url, headers: {}, body: new Uint8Array(), now: 0 });
}

describe('routeRequest', () => {
  it('passes the path parameters and the query to the handler', async () => {
    expect((await sendRequest('GET', '/items/a-1/?grade=Birch%2FCliff')).body).toBe(
      'a-1 Birch/Cliff',
    );
  });

  it.each([
    ['HEAD', '/items/a', 200],
    ['POST', '/items/a', 404],
    ['GET', '/items/a%2Fb', 404],
    ['GET', '/items/..', 404],
    ['GET', '/items/__id__', 404],
    ['GET', '/missing', 404],
    ['POST', '/form', 400],
    ['GET', '/broken', 500],
  ])('answers %s %s with %i', async (method, url, expectedStatus) => {
    expect((await sendRequest(method, url)).status).toBe(expectedStatus);
  });

  it('keeps the cause of a failure out of the page', async () => {
    expect((await sendRequest('GET', '/broken')).body).not.toContain('internal detail');
  });

  it('forbids caching and referrers by default', async () => {
    expect((await sendRequest('GET', '/items/a')).headers).toMatchObject({
      'Cache-Control': 'no-store',
      'Referrer-Policy': 'no-referrer',
    });
  });
});

describe('buildReadableColor', () => {
  it('keeps a colour that already has a contrast of 4.5', () => {
    expect(buildReadableColor('#047857', '#FFFFFF')).toBe('#047857');
  });

  it('darkens a colour for a light background', () => {
    expect(buildReadableColor('#FFFFFF', '#FFFFFF')).toBe('#737373');
  });

  it('lightens a colour for a dark background', () => {
    expect(buildReadableColor('#000000', '#000000')).toBe('#808080');
  });
});
