import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { callCommand } from '../../../dev/fixtures/commands';
import { insertCustomer } from '../../../dev/fixtures/crm';
import { drawCertificate, submitKyc } from '../../../dev/fixtures/kyc';
import { insertOffer, insertPublicOffer } from '../../../dev/fixtures/offers';
import { requestPage } from '../../../dev/fixtures/pages';
import { drawScrapPicture } from '../../../dev/fixtures/scrapPictures';
import { createTestTenant } from '../../../dev/fixtures/testTenant';

const { trader, colleague, manager } = await createTestTenant();
const picture = await drawScrapPicture('brassPipe', 'test');

/** Random pixels are the content that compresses worst. */
function drawNoise() {
  const raw = { width: 1200, height: 630, channels: 1 } as const;
  return sharp(randomBytes(raw.width * raw.height), { raw })
    .threshold()
    .png()
    .toBuffer();
}

async function readPreview(offerOptions) {
  return (await requestPage(`${(await insertPublicOffer(trader, offerOptions)).url}/preview.jpg`))
    .body as Buffer;
}

async function getKycImageUrl() {
  const files = [await drawCertificate('Trade licence', 'Mundra Alloys')];
  const review = await submitKyc(trader, await insertCustomer(trader), { files });
  return (await callCommand(manager, 'getKycSubmission', review)).documents[0].url;
}

async function getPrivatePhotoUrl(owner) {
  return (await insertOffer(owner, { images: [picture] })).photos[0];
}

describe('the og:image', () => {
  it.each([
    ['no photo', async () => []],
    ['a photo of another shape', async () => [picture]],
    ['a photo that hardly compresses', async () => [await drawNoise()]],
  ])('is a 1200×630 JPEG under 300 KB for an offer with %s', async (_description, createImages) => {
    const image = await readPreview({ images: await createImages() });

    expect(await sharp(image).metadata()).toMatchObject({
      format: 'jpeg',
      width: 1200,
      height: 630,
    });
    expect(image.length).toBeLessThan(300_000);
  });

  it('shows the cover photo', async () => {
    const create = { width: 40, height: 40, channels: 3, background: 'red' } as const;
    const redCover = await sharp({ create }).jpeg().toBuffer();

    const image = await readPreview({ images: [redCover, picture] });

    expect((await sharp(image).stats()).dominant).toEqual({ r: 248, g: 8, b: 8 });
  });
});

describe.each([
  ['a KYC document', getKycImageUrl],
  ["a photo of a colleague's private offer", () => getPrivatePhotoUrl(colleague)],
  ["another company's photo", async () => getPrivatePhotoUrl((await createTestTenant()).trader)],
  ['a third-party URL', async () => 'https://tracker.example/pixel-1.gif'],
])('a public offer whose photos list %s', (_description, getPhotoUrl) => {
  it('leaves it off the page', async () => {
    const photoUrl = await getPhotoUrl();

    const { url } = await insertPublicOffer(trader, { photos: [photoUrl] });

    expect((await requestPage(url)).text).not.toContain(photoUrl.split('/').at(-1));
    expect((await requestPage(photoUrl)).status).toBe(404);
  });

  it('has the preview of an offer without photos', async () => {
    const image = await readPreview({ photos: [await getPhotoUrl()] });

    expect(image.equals(await readPreview({}))).toBe(true);
  });
});
