import type { IncomingHttpHeaders } from 'node:http';
import { AppError } from '@tonnebook/shared/errors';
import type { Instant } from '@tonnebook/shared/values';

export interface PageRequest<ParameterName extends string = never> {
  /** The path segments that the route's `:name` placeholders matched. They match `[\w.-]{1,200}`. */
  params: Record<ParameterName, string>;
  query: URLSearchParams;
  headers: IncomingHttpHeaders;
  body: Uint8Array;
  now: Instant;
}

export interface PageResponse {
  status: number;
  /** Added to the router's defaults, which include `Cache-Control: no-store`. */
  headers: Record<string, string>;
  body: string | Buffer;
}

export interface PageRoute {
  method: 'GET' | 'POST';
  path: string;
  handleRequest(request: PageRequest<string>): Promise<PageResponse>;
}

type PathParameter<Path extends string> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | PathParameter<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

/**
 * Declares a route such as `defineRoute('GET', '/kyc/:token', showKycForm)`. A GET route also
 * answers HEAD. A handler that throws `not-found` gives the generic 404 page.
 */
export function defineRoute<Path extends string>(
  method: PageRoute['method'],
  path: Path,
  handleRequest: (request: PageRequest<PathParameter<Path>>) => Promise<PageResponse>,
): PageRoute {
  return { method, path, handleRequest };
}

/** Parses a URL-encoded or multipart body. A malformed one gives the generic 400 page. */
export function readFormData({ body, headers }: PageRequest): Promise<FormData> {
  const contentType = headers['content-type'] ?? '';
  return new Response(new Uint8Array(body), { headers: { 'Content-Type': contentType } })
    .formData()
    .catch(() => {
      throw new AppError('invalid-input', `The body is not a form of type ${contentType}`);
    });
}

/** Returns the empty string when the field is missing or is a file. */
export function getFormText(form: FormData, fieldName: string): string {
  const value = form.get(fieldName);
  return typeof value === 'string' ? value : '';
}

/** Answers a POST so that reloading the next page does not repeat it. */
export function buildRedirect(url: string): PageResponse {
  return { status: 303, headers: { Location: url }, body: '' };
}
