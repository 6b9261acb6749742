import { AppError } from '@tonnebook/shared/errors';
import type { EncodedFile } from '@tonnebook/shared/files';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { CancellationError } from '../errorMessages';
import {
  isPdfSource,
  PDF_MIME_TYPE,
  type FileService,
  type OutputFile,
  type PdfSource,
} from '../files';
import PdfView from './PdfView';

const A4_SIZE_POINTS = { width: 595, height: 842 };
// Each page of the HTML has its own padding.
const NO_MARGINS = { top: 0, right: 0, bottom: 0, left: 0 };
const PICKER_CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

function isPickerCancellation(error: unknown): boolean {
  return (
    error instanceof Error &&
    'code' in error &&
    PICKER_CANCELLATION_CODES.includes(String(error.code))
  );
}

/** Appends ` (2)`, ` (3)` and so on, because iOS throws when the name exists. */
function findUnusedName(directory: Directory, fileName: string): string {
  const usedNames = new Set(directory.list().map((entry) => entry.name.toLowerCase()));
  let candidate = fileName;
  for (let copyNumber = 2; usedNames.has(candidate.toLowerCase()); copyNumber++) {
    candidate = fileName.replace(/(\.\w+)?$/, ` (${copyNumber})$1`);
  }
  return candidate;
}

async function createPdf({ fileName, html }: PdfSource): Promise<EncodedFile> {
  try {
    // Android applies the system font scale unless textZoom is set, which would overflow the pages.
    const { uri, base64 = '' } = await printToFileAsync({
      html,
      ...A4_SIZE_POINTS,
      margins: NO_MARGINS,
      textZoom: 100,
      base64: true,
    });
    // Expo Go on Android prints outside the project's directories, where `File` has no access.
    const printedFile = new File(uri);
    if (printedFile.exists) printedFile.delete();
    return { fileName, mimeType: PDF_MIME_TYPE, base64 };
  } catch (error) {
    throw new AppError('pdf-creation-failed', `Printing ${fileName} failed: ${String(error)}`);
  }
}

async function encodeFile(file: OutputFile): Promise<EncodedFile> {
  return isPdfSource(file) ? createPdf(file) : file;
}

async function saveFile(file: OutputFile): Promise<string> {
  const { fileName, mimeType, base64 } = await encodeFile(file);
  try {
    const directory = await Directory.pickDirectoryAsync();
    const savedName = findUnusedName(directory, fileName);
    directory.createFile(savedName, mimeType).write(base64, { encoding: 'base64' });
    return savedName;
  } catch (error) {
    if (isPickerCancellation(error))
      throw new CancellationError('The directory picker was dismissed');
    throw new AppError('file-save-failed', `Saving ${fileName} failed: ${String(error)}`);
  }
}

async function shareFile(file: OutputFile): Promise<void> {
  const { fileName, mimeType, base64 } = await encodeFile(file);
  try {
    // The receiving app can read the file after shareAsync resolves, so it stays in the cache.
    const cachedFile = new File(Paths.cache, fileName);
    cachedFile.create({ overwrite: true });
    cachedFile.write(base64, { encoding: 'base64' });
    await shareAsync(cachedFile.uri, { mimeType, dialogTitle: fileName });
  } catch (error) {
    throw new AppError('file-share-failed', `Sharing ${fileName} failed: ${String(error)}`);
  }
}

export const deviceFiles: FileService = {
  destination: 'phone',
  saveFile,
  shareFile,
  createPdf,
  PdfView,
};
