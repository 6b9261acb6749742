import { DAY_MS } from '@tonnebook/shared/dates';
import { beforeEach, describe, expect, it } from 'vitest';
import { callCommand } from '../../../dev/fixtures/commands';
import { insertOffer, insertPublicOffer } from '../../../dev/fixtures/offers';
import { requestPage } from '../../../dev/fixtures/pages';
import { patchRecord } from '../../../dev/fixtures/records';
import { createTestTenant, type TestTenant } from '../../../dev/fixtures/testTenant';
import { PUBLIC_BASE_URL } from '../../src/services/settings';

const MAX_PAGE_BYTES = 30_000;

let tenant: TestTenant;
let galleryUrl: string;
beforeEach(async () => {
  tenant = await createTestTenant();
  galleryUrl = (await callCommand(tenant.trader, 'getGalleryLink', {})).url;
});

async function listOfferTitles(queryString = '') {
  const { text } = await requestPage(galleryUrl + queryString);
  return [...text.matchAll(/<h2 dir="auto">(.*?)<\/h2>/g)].map(([, title]) => title);
}

describe('the gallery page', () => {
  it("lists only the company's public offers, newest first", async () => {
    await insertPublicOffer(tenant.trader, { title: 'Older', now: Date.now() - DAY_MS });
    await insertPublicOffer(tenant.colleague, { title: 'Newer' });
    const withdrawn = await insertPublicOffer(tenant.trader, { title: 'Withdrawn' });
    await patchRecord(tenant.trader, 'offers', withdrawn.id, { isPublic: false });
    await insertPublicOffer((await createTestTenant()).trader, { title: 'Other company' });

    expect(await listOfferTitles()).toEqual(['Newer', 'Older']);
  });

  it('loads a logo that was stored under an earlier base URL from the current one', async () => {
    const logoPath = `/media/${tenant.tenantId}/${'a'.repeat(32)}`;
    const logoUrl = `https://previous.example${logoPath}`;
    await patchRecord(tenant.admin, 'tenants', tenant.tenantId, { logoUrl });

    expect((await requestPage(galleryUrl)).text).toContain(PUBLIC_BASE_URL.value() + logoPath);
  });

  it('filters by grade', async () => {
    await insertPublicOffer(tenant.trader, { title: 'Shred', grade: 'Zorba' });
    await insertPublicOffer(tenant.trader, { title: 'Copper', grade: 'Birch/Cliff' });

    expect(await listOfferTitles('?grade=Birch%2FCliff')).toEqual(['Copper']);
  });

  it('offers each public grade once as a filter', async () => {
    for (const grade of ['Zorba', 'Honey', 'Zorba'])
      await insertPublicOffer(tenant.trader, { grade });
    await insertOffer(tenant.trader, { grade: 'Talon' });

    const { text } = await requestPage(galleryUrl);

    expect(text.match(/(?<=\?grade=)\w+/g)).toEqual(['Honey', 'Zorba']);
  });

  it('continues a full page, which weighs under 30 KB, on the next one', async () => {
    const titles = Array.from({ length: 13 }, (_, index) => `${index} `.padEnd(120, 'ن'));
    for (const [index, title] of titles.entries()) {
      await insertPublicOffer(tenant.trader, {
        title,
        grade: `Grade ${index}`,
        now: Date.now() - index * DAY_MS,
      });
    }

    const { text } = await requestPage(galleryUrl);

    expect(Buffer.byteLength(text)).toBeLessThan(MAX_PAGE_BYTES);
    expect(await listOfferTitles(/\?before=\d+/.exec(text)[0])).toEqual(titles.slice(12));
  });

  it('ignores a malformed cursor', async () => {
    await insertPublicOffer(tenant.trader, { title: 'Shred' });

    expect(await listOfferTitles('?before=1e99')).toEqual(['Shred']);
  });
});

describe('the offer page', () => {
  it('has the link preview tags in its first kilobyte', async () => {
    const { url } = await insertPublicOffer(tenant.trader);

    const { text } = await requestPage(url);

    const tags = [...text.slice(0, 1024).matchAll(/property="(.+?)" content="(.*?)"/g)];
    expect(Object.fromEntries(tags.map((match) => match.slice(1)))).toMatchObject({
      'og:title': 'Zorba 95/2, ready to load',
      'og:description': 'Zorba · 75 t · FOB Jebel Ali · USD 2,150.00/t',
      'og:url': url,
      'og:image': `${url}/preview.jpg`,
    });
  });

  it('sends a policy that allows no script and no third party', async () => {
    const { headers } = await requestPage((await insertPublicOffer(tenant.trader)).url);

    expect(headers['Content-Security-Policy']).toMatch(/^default-src 'none'; img-src 'self'; /);
    expect(headers['Content-Security-Policy']).not.toMatch(/script-src|unsafe|http/);
  });

  it('weighs under 30 KB with the longest text and ten photos', async () => {
    const images = Array.from({ length: 10 }, (_, index) => Buffer.from([0xff, 0xd8, 0xff, index]));
    const { url } = await insertPublicOffer(tenant.trader, {
      title: '&'.repeat(120),
      description: '&'.repeat(2000),
      contactPhone: '+971501234567',
      images,
    });

    const { text } = await requestPage(url);

    expect(text).toContain('Photo 10 of 10');
    expect(Buffer.byteLength(text)).toBeLessThan(MAX_PAGE_BYTES);
  });

  it("links to the seller's WhatsApp, phone and email", async () => {
    const { url } = await insertPublicOffer(tenant.trader, { contactPhone: '+971 50 123 4567' });

    const { text } = await requestPage(url);

    for (const link of [
      'https://wa.me/971501234567?',
      'tel:+971501234567',
      `mailto:${tenant.trader.email}?`,
    ])
      expect(text).toContain(`href="${link}`);
  });

  it('directs buyers to an Admin once the seller is deactivated', async () => {
    const { url } = await insertPublicOffer(tenant.trader, { contactPhone: '+971501234567' });
    await patchRecord(tenant.admin, 'members', tenant.trader.id, { active: false });

    const { text } = await requestPage(url);

    expect(text).toContain(`mailto:${tenant.admin.email}`);
    expect(text).not.toContain('971501234567');
  });

  it("is not available under another company's gallery", async () => {
    const { url } = await insertPublicOffer((await createTestTenant()).trader);

    expect((await requestPage(`${galleryUrl}/${url.split('/').at(-1)}`)).status).toBe(404);
  });

  it('is not available, like the gallery, once the company is due for deletion', async () => {
    const { url } = await insertPublicOffer(tenant.trader);

    await patchRecord(tenant.admin, 'tenants', tenant.tenantId, {
      deletionDueAt: Date.now() + DAY_MS,
    });

    for (const pageUrl of [galleryUrl, `${galleryUrl}/preview.jpg`, url, `${url}/preview.jpg`]) {
      expect((await requestPage(pageUrl)).text).toContain('This page is not available');
    }
  });
});
