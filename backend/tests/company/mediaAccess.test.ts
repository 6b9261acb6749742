import { MINUTE_MS } from '@tonnebook/shared/dates';
import { beforeAll, describe, expect, it } from 'vitest';
import { callCommand } from '../../../dev/fixtures/commands';
import { requestPage } from '../../../dev/fixtures/pages';
import { patchRecord } from '../../../dev/fixtures/records';
import { createTestTenant, type TestTenant } from '../../../dev/fixtures/testTenant';
import { storeMedia } from '../../src/services/media/mediaFiles';
import { getPublicMediaUrl, signMediaUrl } from '../../src/services/media/mediaUrls';
import { buildPdf, insertOfferWithPhoto, putImage } from './mediaFixtures';

let tenant: TestTenant;
beforeAll(async () => {
  tenant = await createTestTenant();
});

async function storeKycDocument(recordId = 'customer-1') {
  const { url } = await storeMedia(
    { tenantId: tenant.tenantId, actorId: tenant.admin.id, now: Date.now() },
    { kind: 'kycDocument', recordId, fileName: 'licence.pdf', bytes: buildPdf() },
  );
  return url;
}

async function getStatus(url: string, now?: number) {
  return (await requestPage(url, { now })).status;
}

describe('the unsigned media route', () => {
  it("serves a public offer's photo and forbids caching it", async () => {
    const { url, bytes } = await insertOfferWithPhoto(tenant.trader, { isPublic: true });

    expect(await requestPage(url)).toMatchObject({
      status: 200,
      body: bytes,
      headers: { 'Content-Type': 'image/jpeg', 'Cache-Control': 'no-store' },
    });
  });

  it.each([
    ['is made private', { isPublic: false }],
    ['no longer lists it', { photos: [] }],
  ])('stops serving a photo when its offer %s', async (_description, patch) => {
    const { url, offerId } = await insertOfferWithPhoto(tenant.trader, { isPublic: true });

    await patchRecord(tenant.trader, 'offers', offerId, patch);

    expect(await getStatus(url)).toBe(404);
  });

  it("does not serve a private photo that a colleague's public offer lists", async () => {
    const { url } = await insertOfferWithPhoto(tenant.trader);
    const { offerId } = await insertOfferWithPhoto(tenant.colleague, { isPublic: true });

    await patchRecord(tenant.colleague, 'offers', offerId, { photos: [url] });

    expect(await getStatus(url)).toBe(404);
  });

  it('serves only the current logo', async () => {
    const previousUrl = await putImage(tenant.admin, 'logo', tenant.tenantId);
    const logoUrl = await putImage(tenant.admin, 'logo', tenant.tenantId);

    await patchRecord(tenant.admin, 'tenants', tenant.tenantId, { logoUrl });

    expect([await getStatus(logoUrl), await getStatus(previousUrl)]).toEqual([200, 404]);
  });

  it('does not serve a KYC document that is named as the logo and as a public photo', async () => {
    const { offerId } = await insertOfferWithPhoto(tenant.trader, { isPublic: true });
    const url = await storeKycDocument(offerId);

    await patchRecord(tenant.trader, 'offers', offerId, { photos: [url] });
    await patchRecord(tenant.admin, 'tenants', tenant.tenantId, { logoUrl: url });

    expect(await getStatus(url)).toBe(404);
  });

  it('replaces the host of a stored URL', () => {
    expect(getPublicMediaUrl('https://tracker.example/pixel.png')).not.toContain('tracker');
  });
});

describe('a signed URL', () => {
  it('serves a KYC document for 10 minutes', async () => {
    const now = Date.now();
    const signedUrl = signMediaUrl(await storeKycDocument(), now);

    expect(await getStatus(signedUrl, now + 10 * MINUTE_MS - 1)).toBe(200);
    expect(await getStatus(signedUrl, now + 10 * MINUTE_MS)).toBe(404);
  });

  it('is rejected with a later expiry', async () => {
    const signedUrl = signMediaUrl(await storeKycDocument(), Date.now());

    expect(await getStatus(signedUrl.replace('expires=', 'expires=9'))).toBe(404);
  });

  it('is rejected for another file', async () => {
    const { search } = new URL(signMediaUrl(await storeKycDocument(), Date.now()));

    expect(await getStatus((await storeKycDocument()) + search)).toBe(404);
  });
});

it('serves nothing, signed or public, once the company is scheduled for deletion', async () => {
  const { admin, tenantId } = await createTestTenant();
  const { url } = await insertOfferWithPhoto(admin, { isPublic: true });

  await patchRecord(admin, 'tenants', tenantId, { deletionDueAt: Date.now() + MINUTE_MS });

  expect([await getStatus(url), await getStatus(signMediaUrl(url, Date.now()))]).toEqual([
    404, 404,
  ]);
});

describe('the media commands', () => {
  it("sign a private photo only for the offer's owner and for Managers", async () => {
    const { url } = await insertOfferWithPhoto(tenant.trader);
    const callers = [
      tenant.trader,
      tenant.manager,
      tenant.colleague,
      (await createTestTenant()).admin,
    ];

    const results = await Promise.all(
      callers.map((caller) => callCommand(caller, 'signMediaUrls', { urls: [url] })),
    );

    expect(results.flat()).toEqual([expect.any(String), expect.any(String), null, null]);
  });

  it('let the owner read a photo that a Manager added', async () => {
    const { offerId } = await insertOfferWithPhoto(tenant.trader);
    const url = await putImage(tenant.manager, 'offerPhoto', offerId);

    await expect(callCommand(tenant.trader, 'readMedia', { url })).resolves.toBeDefined();
  });

  it("reject a photo for a colleague's offer", async () => {
    const { offerId } = await insertOfferWithPhoto(tenant.trader);

    await expect(putImage(tenant.colleague, 'offerPhoto', offerId)).rejects.toMatchObject({
      code: 'not-found',
    });
  });

  it('reject a logo from a Manager', async () => {
    await expect(putImage(tenant.manager, 'logo', tenant.tenantId)).rejects.toMatchObject({
      code: 'not-found',
    });
  });

  it("reject a logo for another tenant's id", async () => {
    const { admin } = await createTestTenant();

    await expect(putImage(admin, 'logo', tenant.tenantId)).rejects.toMatchObject({
      code: 'not-found',
    });
  });

  it('do not reach a KYC document', async () => {
    const url = await storeKycDocument();

    expect(await callCommand(tenant.admin, 'signMediaUrls', { urls: [url] })).toEqual([null]);
    for (const name of ['readMedia', 'removeMedia'] as const)
      await expect(callCommand(tenant.admin, name, { url })).rejects.toMatchObject({
        code: 'not-found',
      });
  });
});
