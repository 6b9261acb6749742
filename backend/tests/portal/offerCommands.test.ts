import { describe, expect, it } from 'vitest';
import { callCommand } from '../../../dev/fixtures/commands';
import { insertOffer, insertPublicOffer } from '../../../dev/fixtures/offers';
import { requestPage } from '../../../dev/fixtures/pages';
import { patchRecord } from '../../../dev/fixtures/records';
import { drawScrapPicture } from '../../../dev/fixtures/scrapPictures';
import { createTestTenant } from '../../../dev/fixtures/testTenant';
import { findMedia } from '../../src/services/media/mediaFiles';
import { getCollection } from '../../src/services/references';
import { handleOfferWrite } from '../../src/triggers/offerSlugs';

const { tenantId, trader, manager, records } = await createTestTenant();

async function buildWriteEvent(offerId: string) {
  const snapshot = await getCollection(tenantId, 'offers').doc(offerId).get();
  return { id: 'event-1', params: { tenantId }, data: { before: snapshot, after: snapshot } };
}

async function getSlug(offerId: string) {
  return (await records.getRecord('offers', offerId)).slug;
}

describe('offer links', () => {
  it.each([
    ['Öz Zorba 95/2', /\/gallery\/gulf-metals-fze-[\da-f]{8}\/oz-zorba-95-2-[\da-f]{8}$/],
    ['خردة نحاس', /\/[\da-f]{8}$/],
  ])('builds a URL-safe slug for the title %s', async (title, expectedUrl) => {
    expect((await insertPublicOffer(trader, { title })).url).toMatch(expectedUrl);
  });

  it('keeps the link when the title changes', async () => {
    const { id, url } = await insertPublicOffer(trader);

    await patchRecord(trader, 'offers', id, { title: 'Tense' });

    expect(await callCommand(trader, 'getOfferLink', { offerId: id })).toEqual({ url });
  });
});

describe('the offer trigger', () => {
  it('assigns one slug when its event repeats', async () => {
    const { id } = await insertOffer(trader, { isPublic: true });
    const event = await buildWriteEvent(id);
    await handleOfferWrite(event);
    const firstSlug = await getSlug(id);

    await handleOfferWrite(event);

    expect(firstSlug).toMatch(/^zorba/);
    expect(await getSlug(id)).toBe(firstSlug);
  });

  it('assigns no slug to a private offer', async () => {
    const { id } = await insertOffer(trader);

    await handleOfferWrite(await buildWriteEvent(id));

    expect(await getSlug(id)).toBeNull();
  });

  it('succeeds for an offer that has been deleted meanwhile', async () => {
    const { id } = await insertOffer(trader, { isPublic: true });
    const event = await buildWriteEvent(id);
    await callCommand(trader, 'deleteOffer', { offerId: id });

    await expect(handleOfferWrite(event)).resolves.toBeUndefined();
  });
});

describe('updateOffer', () => {
  it("applies a Manager's changes and keeps the owner", async () => {
    const { id } = await insertOffer(trader);

    await callCommand(manager, 'updateOffer', {
      offerId: id,
      version: 1,
      changes: { price: '', slug: 'chosen', ownerId: manager.id },
    });

    expect(await records.getRecord('offers', id)).toMatchObject({
      price: null,
      slug: null,
      ownerId: trader.id,
      updatedBy: manager.id,
    });
  });

  it('rejects a stale version', async () => {
    const { id } = await insertOffer(trader);
    await patchRecord(trader, 'offers', id, { tonnes: '60' });

    const result = callCommand(manager, 'updateOffer', {
      offerId: id,
      version: 1,
      changes: { tonnes: '50' },
    });

    await expect(result).rejects.toMatchObject({ code: 'stale-version' });
  });
});

describe('deleteOffer', () => {
  it('removes the page and the photos', async () => {
    const images = [await drawScrapPicture('copperWire', 'test')];
    const { id, url, photos } = await insertPublicOffer(trader, { images });

    await callCommand(trader, 'deleteOffer', { offerId: id });

    expect((await requestPage(url)).text).toContain('This offer is not available');
    expect(await findMedia(tenantId, photos[0])).toBeUndefined();
  });

  it("keeps a colleague's photos when a replay names their offer", async () => {
    const images = [await drawScrapPicture('copperWire', 'test')];
    const otherOffer = await insertOffer(manager, { images });
    const options = { operationId: 'delete-once' };
    await callCommand(trader, 'deleteOffer', { offerId: (await insertOffer(trader)).id }, options);

    await callCommand(trader, 'deleteOffer', { offerId: otherOffer.id }, options);

    expect(await findMedia(tenantId, otherOffer.photos[0])).toBeDefined();
  });
});
