import { createHmac, timingSafeEqual } from 'node:crypto';
import { MINUTE_MS } from '@tonnebook/shared/dates';
import type { Instant } from '@tonnebook/shared/values';
import { MEDIA_SIGNING_KEY, PUBLIC_BASE_URL } from '../settings';

const SIGNED_URL_LIFETIME_MS = 10 * MINUTE_MS;
const MEDIA_PATH_PATTERN = /\/media\/([\w-]{1,128})\/([\da-f]{32})$/;

interface MediaAddress {
  tenantId: string;
  mediaId: string;
}

function buildMediaPath({ tenantId, mediaId }: MediaAddress): string {
  return `/media/${tenantId}/${mediaId}`;
}

function getMediaPath(url: string): string {
  return MEDIA_PATH_PATTERN.exec(url)?.[0] ?? '/media';
}

function calculateSignature(path: string, expires: string): string {
  return createHmac('sha256', MEDIA_SIGNING_KEY.value()).update(`${path}:${expires}`).digest('hex');
}

export function buildMediaUrl(address: MediaAddress): string {
  return PUBLIC_BASE_URL.value() + buildMediaPath(address);
}

export function parseMediaUrl(url: string): MediaAddress | undefined {
  const [, tenantId, mediaId] = MEDIA_PATH_PATTERN.exec(url) ?? [];
  return tenantId && mediaId ? { tenantId, mediaId } : undefined;
}

/**
 * Returns a stored URL under the current `PUBLIC_BASE_URL`, for a page or an email. Clients write
 * stored URLs, so one that names another host becomes a URL that answers 404.
 */
export function getPublicMediaUrl(url: string): string {
  return PUBLIC_BASE_URL.value() + getMediaPath(url);
}

/** Anyone who holds the result can read the file for 10 minutes, so authorize the caller first. */
export function signMediaUrl(url: string, now: Instant): string {
  const expires = String(now + SIGNED_URL_LIFETIME_MS);
  const signature = calculateSignature(getMediaPath(url), expires);
  return `${getPublicMediaUrl(url)}?${new URLSearchParams({ expires, signature })}`;
}

export function hasValidSignature(
  address: MediaAddress,
  query: URLSearchParams,
  now: Instant,
): boolean {
  const expires = query.get('expires') ?? '';
  const actual = Buffer.from(query.get('signature') ?? '');
  const expected = Buffer.from(calculateSignature(buildMediaPath(address), expires));
  return (
    Number(expires) > now && actual.length === expected.length && timingSafeEqual(actual, expected)
  );
}
