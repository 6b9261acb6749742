import sharp from 'sharp';
import { callCommand } from '../../dev/fixtures/commands';
import { insertPublicOffer } from '../../dev/fixtures/offers';
import { drawScrapPicture } from '../../dev/fixtures/scrapPictures';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';

test.describe('the public gallery without JavaScript', { tag: '@portal' }, () => {
  test.use({ javaScriptEnabled: false });

  test('filters by grade and opens an offer with no third-party request', async ({
    page,
    tenant: { trader },
  }) => {
    await insertPublicOffer(trader, { title: '6063 extrusion offcuts', grade: 'Tata', price: '' });
    await insertPublicOffer(trader, {
      title: 'Bright bare copper wire in bales',
      grade: 'Barley',
      price: '9120',
      description: 'Stripped and uncoated.\nStrapped bales of about 1 t.',
      contactPhone: '+44 7700 900100',
      images: await Promise.all(
        ['a', 'b', 'c'].map((seedText) => drawScrapPicture('copperWire', seedText)),
      ),
    });
    const { url } = await callCommand(trader, 'getGalleryLink', {});
    const requestedOrigins = new Set<string>();
    page.on('request', (request) => requestedOrigins.add(new URL(request.url()).origin));
    await page.goto(url);
    await captureScreen(page, 'portal/public-gallery');

    await page.getByRole('link', { name: 'Barley', exact: true }).click();
    await expect(page.getByRole('heading', { level: 2 })).toHaveText([
      'Bright bare copper wire in bales',
    ]);
    await page.getByRole('link', { name: 'Bright bare' }).click();

    await expect(page.getByRole('link', { name: 'Ask on WhatsApp' })).toHaveAttribute(
      'href',
      /^https:\/\/wa\.me\/447700900100/,
    );
    await expect(page.getByAltText('Photo 1 of 3')).toHaveJSProperty('naturalWidth', 1024);
    await captureScreen(page, 'portal/public-offer');
    await page.getByRole('link', { name: 'Show photo 3' }).click();
    await expect(page.getByAltText('Photo 3 of 3')).toBeInViewport({ ratio: 0.9 });
    expect([...requestedOrigins]).toEqual([new URL(url).origin]);
  });
});

test.describe('a public offer page', { tag: '@portal' }, () => {
  test('shows markup in a title as text', async ({ page, tenant }) => {
    const title = '"></title><script>alert(1)</script><b>Zorba</b>';
    await page.goto(
      (await insertPublicOffer(tenant.trader, { title, price: '1234567890.12' })).url,
    );

    await expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
    await expect(page.locator('[property="og:title"]')).toHaveAttribute('content', title);
    await expect(page.locator('script')).toHaveCount(0);
    await captureScreen(page, 'portal/public-offer-no-photo');
  });

  test('serves its og:image without credentials', async ({ page, request, tenant }) => {
    const images = [await drawScrapPicture('aluminiumShred', 'cover')];
    await page.goto((await insertPublicOffer(tenant.trader, { images })).url);

    const response = await request.get(
      await page.locator('[property="og:image"]').getAttribute('content'),
    );

    const image = await response.body();
    expect(response.headers()['content-type']).toBe('image/jpeg');
    expect(await sharp(image).metadata()).toMatchObject({ width: 1200, height: 630 });
    expect(image.length).toBeLessThan(300_000);
  });
});
