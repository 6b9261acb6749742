import { AppError } from '@tonnebook/shared/errors';
import { isPublicMedia } from '../../services/media/mediaAccess';
import { findMedia, readMediaBytes } from '../../services/media/mediaFiles';
import { buildMediaUrl, hasValidSignature } from '../../services/media/mediaUrls';
import { RecordReader } from '../../services/recordReader';
import { defineRoute, type PageRequest, type PageResponse } from '../route';

/** The router's `Cache-Control: no-store` applies, so no copy outlives making an offer private. */
async function serveMedia({
  params,
  query,
  now,
}: PageRequest<'tenantId' | 'mediaId'>): Promise<PageResponse> {
  const { tenantId, mediaId } = params;
  const [tenant, media] = await Promise.all([
    new RecordReader(tenantId).findRecord('tenants', tenantId),
    findMedia(tenantId, buildMediaUrl(params)),
  ]);
  const isServed =
    media &&
    tenant?.deletionDueAt === null &&
    (hasValidSignature(params, query, now) || (await isPublicMedia(tenant, media)));
  if (!isServed) throw new AppError('not-found', `File ${mediaId} is missing or private`);
  return {
    status: 200,
    headers: { 'Content-Type': media.mimeType },
    body: await readMediaBytes(media),
  };
}

export const MEDIA_ROUTES = [defineRoute('GET', '/media/:tenantId/:mediaId', serveMedia)];
