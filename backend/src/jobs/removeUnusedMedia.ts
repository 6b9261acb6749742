import type { Instant } from '@tonnebook/shared/values';
import {
  deleteMedia,
  includesMedia,
  scheduleUsageCheck,
  type StoredMedia,
} from '../services/media/mediaFiles';
import { RecordReader } from '../services/recordReader';
import { buildDueQuery, processDocuments } from './dueDocuments';

const PAGE_SIZE = 20;

async function listUsedUrls({ tenantId, kind, recordId }: StoredMedia): Promise<string[]> {
  const records = new RecordReader(tenantId);
  if (kind === 'logo') return [(await records.findRecord('tenants', tenantId))?.logoUrl ?? ''];
  return (await records.findRecord('offers', recordId))?.photos ?? [];
}

/** Frees the quota of images whose write was discarded or whose removal request was lost. */
export function removeUnusedMedia(now: Instant): Promise<void> {
  return processDocuments<StoredMedia>(
    buildDueQuery('mediaFiles', 'usageCheckAt', now),
    PAGE_SIZE,
    async (media) =>
      includesMedia(await listUsedUrls(media), media)
        ? scheduleUsageCheck(media, now)
        : deleteMedia(media),
  );
}
