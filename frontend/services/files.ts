import type { EncodedFile } from '@tonnebook/shared/files';
import type { ComponentType } from 'react';

export const PDF_MIME_TYPE = 'application/pdf';

const MAX_BASE_NAME_LENGTH = 60;

/** The HTML of a PDF that has not been printed yet. */
export interface PdfSource {
  fileName: string;
  html: string;
}

export type OutputFile = EncodedFile | PdfSource;

export interface PdfViewProps {
  html: string;
  accessibilityLabel: string;
}

/** Each method throws `CancellationError` when the user dismisses a picker or a prompt. */
export interface FileService {
  /** Where files are saved. It selects the wording of buttons and messages. */
  destination: 'phone' | 'browser';
  /** Returns the saved file's name, or `null` after a print dialog, which reports no outcome. */
  saveFile(file: OutputFile): Promise<string | null>;
  /** Resolves when the share menu closes. No platform reports whether the file was delivered. */
  shareFile(file: OutputFile): Promise<void>;
  /** Returns the bytes of `source`, for an attachment. */
  createPdf(source: PdfSource): Promise<EncodedFile>;
  PdfView: ComponentType<PdfViewProps>;
}

export function isPdfSource(file: OutputFile): file is PdfSource {
  return 'html' in file;
}

/** `'Statement A/B Metals', 'pdf'` → `Statement A B Metals.pdf`, valid on every file system. */
export function buildFileName(baseName: string, extension: string): string {
  const characters = [...baseName.replace(/[^\p{L}\p{M}\p{N}-]+/gu, ' ').trim()];
  return `${characters.slice(0, MAX_BASE_NAME_LENGTH).join('').trim()}.${extension}`;
}
