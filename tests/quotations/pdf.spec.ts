import type { Page } from '@playwright/test';
import { writeFile } from 'node:fs/promises';
import { insertCustomer } from '../../dev/fixtures/crm';
import { getInboxApiUrl, waitForEmail } from '../../dev/fixtures/inbox';
import { enterPrices } from '../../dev/fixtures/prices';
import { buildFixedLine, buildLmeLine, createQuotation } from '../../dev/fixtures/quotations';
import { insertLead } from '../../dev/fixtures/records';
import { generateEmailAddress } from '../../dev/fixtures/testTenant';
import { getButton, getText, getTopSheet, signInAs } from '../support/app';
import { capturePdf, readPdf, saveAsPdf } from '../support/pdf';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';
import { applyBranding } from './branding';

const GRADE_TEXTS = ['Zorba', 'Hurda bakır, İskenderun çıkışlı', '废铜'.repeat(24), 'W'.repeat(48)];

/** A browser cannot read what it prints, so the user saves the PDF and then chooses that file. */
async function printAndAttachPdf(page: Page) {
  const { filePath } = await saveAsPdf(page, 'Open print window');
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose the PDF').click();
  await (await fileChooser).setFiles(filePath);
}

test.describe('quotation PDF', { tag: '@quotations' }, () => {
  test('paginates sixty lines with repeated headers, page numbers and one total', async ({
    page,
    tenant,
  }) => {
    await applyBranding(tenant.admin, {
      documentFooter: 'Subject to our general terms of sale. '.repeat(6),
    });
    await enterPrices(tenant.admin, { copper: '9000' });
    const lines = Array.from({ length: 60 }, (_, index) => {
      const grade = `Lot-${index + 101} ${GRADE_TEXTS[index % GRADE_TEXTS.length]}`;
      return index % 3 === 0
        ? buildLmeLine(grade, '20', '80', { premiumUsd: '50' })
        : buildFixedLine(grade, '25', '2000');
    });
    const notes =
      'Material is packed loose in 20 ft containers and inspected before loading. '.repeat(26);
    const quotation = await createQuotation(tenant.trader, await insertLead(tenant.trader), {
      lines,
      notes,
    });
    await signInAs(page, tenant.trader, `/quotations/${quotation.id}/pdf`);

    const pdf = await saveAsPdf(page);

    await capturePdf(pdf, 'quotations/pdf-sixty-lines');
    expect(pdf.text.match(/Lot-\d+/g)).toEqual(lines.map((_, index) => `Lot-${index + 101}`));
    expect(pdf.text.match(/Total USD [\d,.]+/g)).toEqual(['Total USD 4,900,000.00']);
    expect(pdf.pages.length).toBeGreaterThan(2);
    for (const [index, pageText] of pdf.pages.entries()) {
      expect(pageText).toContain(`Page ${index + 1} of ${pdf.pages.length}`);
      expect(pageText.includes('Material Quantity Price (USD/t)')).toBe(pageText.includes('Lot-'));
    }
  });

  test('prints Arabic, Turkish and Chinese names, and markup as text', async ({ page, tenant }) => {
    const markup = '<b>Öz</b> & <img src=x>';
    const customer = await insertCustomer(tenant.trader, {
      company: `İzmir Çelik Döküm ${markup}`,
      contactName: 'محمد حسن',
      address: '宁波金属回收有限公司',
    });
    const quotation = await createQuotation(tenant.trader, customer);
    await signInAs(page, tenant.trader, `/quotations/${quotation.id}/pdf`);

    const pdf = await saveAsPdf(page);

    await capturePdf(pdf, 'quotations/pdf-scripts');
    for (const expectedText of ['İzmir Çelik Döküm', markup, 'محمد حسن', '宁波金属回收有限公司']) {
      expect(pdf.text).toContain(expectedText);
    }
  });

  test('emails the PDF as an attachment and marks the quotation as sent', async ({
    page,
    tenant,
  }) => {
    const lead = await insertLead(tenant.trader, {
      contactName: 'Priya Shah',
      email: generateEmailAddress('buyer'),
    });
    const { id, number } = await createQuotation(tenant.trader, lead);
    await signInAs(page, tenant.trader, `/quotations/${id}/pdf`);

    await getButton(page, 'Email PDF').click();
    await captureScreen(page, 'quotations/email');
    await getButton(page, 'Send email').click();
    await captureScreen(page, 'quotations/email-print-step');
    await printAndAttachPdf(page);

    const email = await waitForEmail(lead.email);
    const response = await fetch(
      `${getInboxApiUrl()}/email/${email.id}/attachment/${email.attachments[0].generatedFileName}`,
    );
    const attachmentPath = test.info().outputPath('attachment.pdf');
    await writeFile(attachmentPath, Buffer.from(await response.arrayBuffer()));
    expect(email.subject).toBe(`Quotation ${number} from Gulf Metals FZE`);
    expect((await readPdf(attachmentPath)).text).toContain('Total USD 43,000.00');
    await expect
      .poll(() => tenant.records.getRecord('quotations', id))
      .toMatchObject({ status: 'Sent' });
  });

  test("hands the saved PDF to the browser's share menu, then asks whether it was sent", async ({
    page,
    tenant,
  }) => {
    const sharedTypes: string[] = [];
    await page.exposeFunction('recordSharedType', (type: string) => sharedTypes.push(type));
    // Chromium on Linux has no Web Share API.
    await page.addInitScript(() => {
      navigator.canShare = () => true;
      navigator.share = ({ files }) => window.recordSharedType(files[0].type);
    });
    const { id } = await createQuotation(tenant.trader, await insertLead(tenant.trader));
    await signInAs(page, tenant.trader, `/quotations/${id}/pdf`);

    await getButton(page, 'Share').click();
    await printAndAttachPdf(page);
    await getButton(page, 'Open share menu').click();
    await getButton(getTopSheet(page), 'Mark as sent').click();

    expect(sharedTypes).toEqual(['application/pdf']);
    await expect(getText(page, 'Quotation marked as sent')).toBeVisible();
  });

  test('offers to save the PDF in a browser without a share menu', async ({ page, tenant }) => {
    await page.addInitScript(() => {
      navigator.canShare = () => false;
    });
    const { id, number } = await createQuotation(tenant.trader, await insertLead(tenant.trader));
    await signInAs(page, tenant.trader, `/quotations/${id}/pdf`);

    await getButton(page, 'Share').click();

    await expect(getText(page, 'This browser can’t share this file')).toBeVisible();
    await captureScreen(page, 'quotations/no-share-menu');
    expect((await saveAsPdf(page)).text).toContain(number);
  });
});
