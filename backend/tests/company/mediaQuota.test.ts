import { DAY_MS } from '@tonnebook/shared/dates';
import { beforeEach, describe, expect, it } from 'vitest';
import { callCommand } from '../../../dev/fixtures/commands';
import { createTestTenant, type TestTenant } from '../../../dev/fixtures/testTenant';
import { removeUnusedMedia } from '../../src/jobs/removeUnusedMedia';
import { listChunkReferences } from '../../src/services/fileChunks';
import {
  findMedia,
  getMediaUsageReference,
  MEDIA_QUOTA_BYTES,
} from '../../src/services/media/mediaFiles';
import { getPrivateCollection } from '../../src/services/references';
import { buildPng, insertOfferWithPhoto, putImage } from './mediaFixtures';

let tenant: TestTenant;
beforeEach(async () => {
  tenant = await createTestTenant();
});

function putPhoto(bytes = buildPng(200)) {
  return putImage(tenant.trader, 'offerPhoto', 'unsaved-offer', bytes);
}

async function getUsedBytes() {
  return (await getMediaUsageReference(tenant.tenantId).get()).get('byteCount');
}

describe('the media quota', () => {
  it('admits only one of two simultaneous files when one fits', async () => {
    await getMediaUsageReference(tenant.tenantId).set({ byteCount: MEDIA_QUOTA_BYTES - 200 });

    const results = await Promise.allSettled([putPhoto(), putPhoto()]);

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'media-quota-exceeded' } },
    ]);
  });

  it('counts a repeated upload once', async () => {
    const bytes = buildPng(300);

    await putPhoto(bytes);
    await putPhoto(bytes);

    expect(await getUsedBytes()).toBe(300);
  });

  it('is released, with the chunks, when a file is removed', async () => {
    await callCommand(tenant.trader, 'removeMedia', { url: await putPhoto() });

    expect(await getUsedBytes()).toBe(0);
    expect((await getPrivateCollection(tenant.tenantId, 'fileChunks').get()).size).toBe(0);
  });
});

it('hides an upload that stopped halfway until it is repeated', async () => {
  const bytes = buildPng(1_000_000);
  const url = await putPhoto(bytes);
  const media = await findMedia(tenant.tenantId, url);
  await (await listChunkReferences(tenant.tenantId, media.id))[1].delete();
  await expect(callCommand(tenant.trader, 'readMedia', { url })).rejects.toMatchObject({
    code: 'not-found',
  });

  await putPhoto(bytes);

  await expect(callCommand(tenant.trader, 'readMedia', { url })).resolves.toBeDefined();
});

describe('removeUnusedMedia', () => {
  it('keeps a recent upload whose offer is still queued', async () => {
    const url = await putPhoto();

    await removeUnusedMedia(Date.now() + DAY_MS);

    expect(await findMedia(tenant.tenantId, url)).toBeDefined();
  });

  it('removes only the unused image, once, when runs overlap', async () => {
    const unusedUrl = await putPhoto();
    const used = await insertOfferWithPhoto(tenant.trader);
    const now = Date.now() + 31 * DAY_MS;

    await Promise.all([removeUnusedMedia(now), removeUnusedMedia(now)]);

    expect(await findMedia(tenant.tenantId, unusedUrl)).toBeUndefined();
    expect(await getUsedBytes()).toBe(used.bytes.length);
  });
});
