import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { test, type Page } from '@playwright/test';
import { getButton } from './app';

export interface PrintedPdf {
  filePath: string;
  /** The text of each page, with runs of white space collapsed. */
  pages: string[];
  text: string;
  /** The pixel size of each embedded image. */
  images: { width: number; height: number }[];
  /** The output of `pdfinfo`. */
  info: string;
}

async function runPoppler(command: string, ...commandArguments: string[]) {
  return (await promisify(execFile)(command, commandArguments)).stdout;
}

/** Reads a PDF file back with poppler. */
export async function readPdf(filePath: string): Promise<PrintedPdf> {
  const pages = (await runPoppler('pdftotext', '-layout', filePath, '-'))
    .split('\f')
    .slice(0, -1)
    .map((pageText) =>
      pageText
        .normalize('NFKC')
        .replace(/\p{Cf}/gu, '')
        .replace(/\s+/g, ' '),
    );
  const imageList = await runPoppler('pdfimages', '-list', filePath);
  const images = [...imageList.matchAll(/ image +(\d+) +(\d+)/g)].map(([, width, height]) => ({
    width: Number(width),
    height: Number(height),
  }));
  return {
    filePath,
    pages,
    text: pages.join(' '),
    images,
    info: await runPoppler('pdfinfo', filePath),
  };
}

/** Prints `html` with Chromium, as the print dialog's "Save as PDF" does. */
async function printHtml(page: Page, html: string): Promise<PrintedPdf> {
  const filePath = test.info().outputPath(`${randomUUID()}.pdf`);
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  await printPage.pdf({ path: filePath, preferCSSPageSize: true });
  await printPage.close();
  return readPdf(filePath);
}

/** Presses the button `buttonName`, and prints the HTML that the app hands to the print dialog. */
export async function saveAsPdf(page: Page, buttonName = 'Save as PDF'): Promise<PrintedPdf> {
  const printRequest = await page.evaluateHandle(() => ({
    html: new Promise<string>((resolve) => {
      // The capture phase runs before the app's own load listener, which calls print().
      document.addEventListener(
        'load',
        ({ target }) => {
          if (target instanceof HTMLIFrameElement)
            target.contentWindow.print = () => resolve(target.srcdoc);
        },
        { capture: true },
      );
    }),
  }));
  await getButton(page, buttonName).last().click();
  return printHtml(page, await printRequest.evaluate(({ html }) => html));
}

/** Under `npm run screenshots`, saves each page as `screenshots/{name}-{page}.png`. */
export async function capturePdf({ filePath }: PrintedPdf, name: string) {
  if (!process.env.CAPTURE_SCREENSHOTS) return;
  const outputPrefix = `screenshots/${name}`;
  await mkdir(path.dirname(outputPrefix), { recursive: true });
  await runPoppler('pdftoppm', '-png', '-r', '80', filePath, outputPrefix);
}
