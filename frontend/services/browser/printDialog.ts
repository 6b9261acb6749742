import type { PdfSource } from '../files';

/** Opens the browser's print dialog for `source`. expo-print would print the app's own page. */
export async function openPrintDialog({ fileName, html }: PdfSource): Promise<void> {
  const frame = document.createElement('iframe');
  frame.title = fileName;
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });

  // The dialog proposes the title of the top document as the file name.
  const appTitle = document.title;
  document.title = fileName.replace(/\.pdf$/, '');
  const controller = new AbortController();
  const restorePage = (): void => {
    controller.abort();
    document.title = appTitle;
    frame.remove();
  };
  frame.contentWindow?.addEventListener('afterprint', restorePage, { signal: controller.signal });
  // afterprint does not fire when printing is unavailable. The dialog is modal, so any tap follows it.
  window.addEventListener('pointerdown', restorePage, { signal: controller.signal });
  frame.contentWindow?.print();
}
