import { AppError } from '@tonnebook/shared/errors';
import type { EncodedFile } from '@tonnebook/shared/files';
import { getDocumentAsync } from 'expo-document-picker';
import { requestConfirmation } from '../confirmation';
import { CancellationError } from '../errorMessages';
import {
  isPdfSource,
  PDF_MIME_TYPE,
  type FileService,
  type OutputFile,
  type PdfSource,
} from '../files';
import { i18n } from '../i18n';
import PdfView from './PdfView';
import { openPrintDialog } from './printDialog';

const DOWNLOAD_URL_LIFETIME_MS = 60_000;

function decodeFile({ fileName, mimeType, base64 }: EncodedFile): File {
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  return new File([bytes], fileName, { type: mimeType });
}

async function saveFile(file: OutputFile): Promise<string | null> {
  if (isPdfSource(file)) {
    await openPrintDialog(file);
    return null;
  }
  const link = document.createElement('a');
  link.href = URL.createObjectURL(decodeFile(file));
  link.download = file.fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
  return file.fileName;
}

/** A page cannot read what the browser prints, so the user saves the PDF and then picks it. */
async function createPdf(source: PdfSource): Promise<EncodedFile> {
  await requestConfirmation({
    title: i18n.t('files.browser.printTitle'),
    message: i18n.t('files.browser.printMessage'),
    confirmLabel: i18n.t('files.browser.printAction'),
  });
  await openPrintDialog(source);
  await requestConfirmation({
    title: i18n.t('files.browser.pickTitle'),
    message: i18n.t('files.browser.pickMessage', { fileName: source.fileName }),
    confirmLabel: i18n.t('files.browser.pickAction'),
  });
  const asset = (await getDocumentAsync({ type: PDF_MIME_TYPE, base64: true })).assets?.[0];
  if (!asset) throw new CancellationError('The file picker was dismissed');
  // In a browser, asset.base64 is a data URL.
  const base64 = asset.base64?.split(',')[1];
  if (asset.mimeType !== PDF_MIME_TYPE || !base64) {
    throw new AppError(
      'not-a-pdf',
      `Expected a non-empty PDF, received mimeType ${asset.mimeType}`,
    );
  }
  return { fileName: asset.name, mimeType: PDF_MIME_TYPE, base64 };
}

/** Desktop browsers often have no share menu, and Chromium's refuses Excel files. */
function canShareFile(file: OutputFile): boolean {
  const type = isPdfSource(file) ? PDF_MIME_TYPE : file.mimeType;
  return (
    'canShare' in navigator &&
    navigator.canShare({ files: [new File([], file.fileName, { type })] })
  );
}

async function shareFile(file: OutputFile): Promise<void> {
  if (!canShareFile(file)) {
    await requestConfirmation({
      title: i18n.t('files.browser.noShareMenuTitle'),
      message: i18n.t('files.browser.noShareMenuMessage'),
      confirmLabel: i18n.t(isPdfSource(file) ? 'files.savePdf.browser' : 'files.save.browser'),
    });
    await saveFile(file);
    return;
  }
  const sharedFile = decodeFile(isPdfSource(file) ? await createPdf(file) : file);
  // navigator.share needs a recent tap, and the tap that started the export may have expired.
  await requestConfirmation({
    title: i18n.t('files.browser.shareTitle'),
    message: sharedFile.name,
    confirmLabel: i18n.t('files.browser.shareAction'),
  });
  await navigator.share({ files: [sharedFile] }).catch((error: DOMException) => {
    if (error.name === 'AbortError') throw new CancellationError('The share menu was dismissed');
    throw new AppError('file-share-failed', `Sharing ${sharedFile.name} failed: ${error.name}`);
  });
}

export const browserFiles: FileService = {
  destination: 'browser',
  saveFile,
  shareFile,
  createPdf,
  PdfView,
};
