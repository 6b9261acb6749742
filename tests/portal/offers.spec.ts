import sharp from 'sharp';
import { getPrivateCollection } from '../../backend/src/services/references';
import { insertOffer, insertPublicOffer } from '../../dev/fixtures/offers';
import { insertLead } from '../../dev/fixtures/records';
import { drawScrapPicture } from '../../dev/fixtures/scrapPictures';
import {
  getButton,
  getText,
  getTextField,
  getTopSheet,
  pickOption,
  signInAs,
} from '../support/app';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';
import { addPhotos, describeMaterial } from './offerForm';

function drawPictures() {
  return Promise.all([
    drawScrapPicture('aluminiumShred', 'first'),
    drawScrapPicture('copperWire', 'second'),
  ]);
}

async function drawGeotaggedPhoto() {
  return sharp(await drawScrapPicture('aluminiumShred', 'camera'))
    .resize(3000)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '25/1 0/1 0/1' } })
    .toBuffer();
}

test.describe('offers', { tag: '@portal' }, () => {
  test.use({
    geolocation: { latitude: 25.33, longitude: 55.42 },
    permissions: ['geolocation', 'clipboard-read', 'clipboard-write'],
  });

  test('shows a shared offer to a buyer until it is made private', async ({
    page,
    secondPage: buyerPage,
    request,
    tenant,
  }) => {
    await signInAs(page, tenant.trader, '/offers');
    await expect(getText(page, 'No offers yet')).toBeVisible();
    await captureScreen(page, 'portal/offers-empty');
    await getButton(page, 'Add offer').click();
    await addPhotos(page, [await drawGeotaggedPhoto()]);
    await describeMaterial(page);
    await getButton(page, 'Use my location').click();
    await expect(getButton(page, 'Port: Sharjah')).toBeVisible();
    await captureScreen(page, 'portal/offer-form');
    await getTextField(page, 'Price').fill('2,150');
    await getTextField(page, 'WhatsApp number').fill('+44 7700 900100');
    await captureScreen(page, 'portal/offer-form-terms');
    await getButton(page, 'Save offer').click();

    await getButton(page, 'Share offer').click();
    await getButton(page, 'Make public and share').click();
    await expect(
      getText(page, /Quantity: 75 t\s+Port: Sharjah\s+Price: USD 2,150.00\/t\s+http/),
    ).toBeVisible();
    await captureScreen(page, 'portal/offer-share-sheet');
    await getButton(page, 'Copy link').click();
    await expect(getText(page, 'Link copied')).toBeVisible();
    await buyerPage.goto(await page.evaluate(() => navigator.clipboard.readText()));

    await expect(
      buyerPage.getByRole('heading', { name: 'Zorba 95/2, ready to load' }),
    ).toBeVisible();
    const photoUrl = await buyerPage.getByAltText('Photo 1 of 1').getAttribute('src');
    const { width, exif } = await sharp(await (await request.get(photoUrl)).body()).metadata();
    expect({ width, exif }).toEqual({ width: 1280, exif: undefined });

    await getButton(getTopSheet(page), 'Close').click();
    await page.getByRole('switch', { name: 'Public offer' }).click();
    await expect(getText(page, 'The offer is private')).toBeVisible();
    await buyerPage.reload();
    await expect(buyerPage.getByRole('heading', { name: 'not available' })).toBeVisible();
    await captureScreen(buyerPage, 'portal/public-offer-unavailable');
    for (const imageUrl of [
      photoUrl,
      `${buyerPage.url()}/preview.jpg`,
      `${buyerPage.url()}/thumbnail.jpg`,
    ]) {
      expect((await request.get(imageUrl)).status()).toBe(404);
    }
  });

  test('starts a quotation for a lead that is interested in the grade', async ({
    page,
    tenant,
  }) => {
    const { trader } = tenant;
    await insertLead(trader, {
      company: 'Jamnagar Alloys',
      grades: ['Zorba'],
      phone: '+91 98250 00000',
    });
    await insertLead(trader, { company: 'Öz Metal', grades: ['Honey'] });
    await insertOffer(trader, {
      title: 'Mill-finish extrusion offcuts from the Northern Emirates yard',
      grade: 'Tata',
      price: '1234567890.12',
    });
    await insertOffer(trader, {
      title: 'خردة نحاس أصفر',
      grade: 'Honey',
      price: '',
      images: [await drawScrapPicture('brassPipe', 'lot')],
    });
    await insertPublicOffer(trader, {
      images: await drawPictures(),
      description: 'Loose in 40 ft containers.',
    });
    await signInAs(page, trader, '/offers');
    for (const grade of [/Zorba/, /Honey/])
      await expect(getButton(page, grade).locator('img')).toHaveJSProperty('naturalWidth', 1024);
    await captureScreen(page, 'portal/offers');
    await getButton(page, /Zorba 95/).click();
    await expect(page.getByRole('img', { name: 'Photo 1 of 2' })).toBeVisible();
    await expect(getText(page, 'Jamnagar Alloys')).toBeVisible();
    await expect(getText(page, 'Öz Metal')).toBeHidden();
    await captureScreen(page, 'portal/offer');
    await getButton(page, 'Quote Jamnagar Alloys').scrollIntoViewIfNeeded();
    await captureScreen(page, 'portal/offer-leads');

    await getButton(page, 'Quote Jamnagar Alloys').click();

    await expect(getButton(page, /: Jamnagar Alloys$/)).toBeVisible();
    await expect(getText(page, /161,250\.00/).first()).toBeVisible();
  });

  test("lets a Manager change the cover of a Trader's offer", async ({ page, tenant }) => {
    const { id, photos } = await insertOffer(tenant.trader, { images: await drawPictures() });
    await signInAs(page, tenant.manager, `/offers/${id}/edit`);

    await getButton(page, 'Photo 2 of 2').click();
    await captureScreen(page, 'portal/offer-photo-sheet');
    await getButton(page, /Make cover photo/).click();
    await getButton(page, 'Save offer').click();

    await expect(getText(page, 'Offer saved')).toBeVisible();
    expect((await tenant.records.getRecord('offers', id)).photos).toEqual([photos[1], photos[0]]);
  });
});

test.describe('offer photos', { tag: ['@offline', '@portal'] }, () => {
  test('uploads each photo once after a failed upload and a restart', async ({
    page,
    context,
    tenant,
  }) => {
    const countStoredFiles = async () =>
      (await getPrivateCollection(tenant.tenantId, 'mediaFiles').get()).size;
    const listOffers = () => tenant.records.listRecords({ collection: 'offers' });
    await signInAs(page, tenant.trader, '/offers/new');
    await addPhotos(page, await drawPictures());
    await describeMaterial(page);
    await pickOption(page, 'Port', 'Jebel Ali');
    await context.setOffline(true);
    await getButton(page, 'Save offer').click();
    await expect(getText(page, 'Waiting').first()).toBeVisible();
    await captureScreen(page, 'portal/offer-waiting');

    // The server stores the first photo, but every upload's response is lost.
    await context.route('**/executeCommand', async (route) => {
      if (route.request().postDataJSON()?.data.name !== 'putMedia') return route.continue();
      await route.fetch();
      return route.abort();
    });
    await context.setOffline(false);
    await expect.poll(countStoredFiles).toBe(1);
    await page.reload();
    await expect(getText(page, 'Waiting').first()).toBeVisible();
    expect(await listOffers()).toEqual([]);

    await context.unrouteAll({ behavior: 'ignoreErrors' });

    await expect
      .poll(listOffers, { timeout: 60_000 })
      .toMatchObject([
        { photos: [expect.stringContaining('/media/'), expect.stringContaining('/media/')] },
      ]);
    expect(await countStoredFiles()).toBe(2);
    await expect(getText(page, 'Waiting')).toHaveCount(0);
  });
});
