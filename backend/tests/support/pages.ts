import { routeRequest } from '../../src/pages/router';
import { PAGE_ROUTES } from '../../src/pages/routes';
import { PUBLIC_BASE_URL } from '../../src/services/settings';

interface RequestOptions {
  /** Makes the request a POST. */
  form?: FormData | URLSearchParams;
  headers?: Record<string, string>;
  now?: number;
}

/** Sends a request without credentials to the `pages` router. `url` is absolute or a path. */
export async function requestPage(url: string, { form, headers, now }: RequestOptions = {}) {
  const encodedForm = new Response(form);
  const response = await routeRequest(PAGE_ROUTES, {
    method: form ? 'POST' : 'GET',
    url: url.replace(PUBLIC_BASE_URL.value(), ''),
    headers: { ...Object.fromEntries(encodedForm.headers), ...headers },
    body: new Uint8Array(await encodedForm.arrayBuffer()),
    now: now ?? Date.now(),
  });
  return { ...response, text: response.body.toString() };
}
