import { hasErrorCode } from '@tonnebook/shared/errors';
import * as logger from 'firebase-functions/logger';
import { renderMessagePage, renderNotAvailablePage } from './layout/messagePage';
import type { PageRequest, PageResponse, PageRoute } from './route';

export interface RouterRequest extends Pick<PageRequest, 'headers' | 'body' | 'now'> {
  method: string;
  /** The path below the function's base URL, with its query string. */
  url: string;
}

/** Excludes `/` and the forms that Firestore reserves, so a parameter is a valid document id. */
const PARAMETER_PATTERN = /^(?!\.|__.*__$)[\w.-]{1,200}$/;

const DEFAULT_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy': "default-src 'none'; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
};

function matchPath(routePath: string, requestPath: string): Record<string, string> | undefined {
  const routeSegments = routePath.split('/').filter(Boolean);
  const requestSegments = requestPath.split('/').filter(Boolean);
  if (routeSegments.length !== requestSegments.length) return undefined;

  const params: Record<string, string> = {};
  for (const [index, routeSegment] of routeSegments.entries()) {
    const requestSegment = requestSegments[index] ?? '';
    if (routeSegment.startsWith(':') && PARAMETER_PATTERN.test(requestSegment)) {
      params[routeSegment.slice(1)] = requestSegment;
    } else if (routeSegment.startsWith(':') || routeSegment !== requestSegment) {
      return undefined;
    }
  }
  return params;
}

async function runMatchingRoute(
  routes: readonly PageRoute[],
  { method, url, ...request }: RouterRequest,
): Promise<PageResponse> {
  const [path = ''] = url.split('?');
  const query = new URLSearchParams(url.slice(path.length));
  const routeMethod = method === 'HEAD' ? 'GET' : method;
  for (const route of routes) {
    const params = route.method === routeMethod && matchPath(route.path, path);
    if (params) return route.handleRequest({ ...request, params, query });
  }
  return renderNotAvailablePage();
}

function renderErrorPage(error: unknown): PageResponse {
  if (hasErrorCode(error, 'not-found')) return renderNotAvailablePage();
  const isClientError = hasErrorCode(error, 'invalid-input');
  if (!isClientError) logger.error('Page request failed', error);
  return renderMessagePage({
    status: isClientError ? 400 : 500,
    tone: 'danger',
    icon: 'alert',
    title: 'Something went wrong',
    message: 'We could not complete that. Please go back and try again.',
  });
}

/** Runs the first route that matches `request`, and adds the default security headers. */
export async function routeRequest(
  routes: readonly PageRoute[],
  request: RouterRequest,
): Promise<PageResponse> {
  const response = await runMatchingRoute(routes, request).catch(renderErrorPage);
  return { ...response, headers: { ...DEFAULT_HEADERS, ...response.headers } };
}
