/** A file's content as it crosses the command boundary: exports, imports and attachments. */
export interface EncodedFile {
  fileName: string;
  mimeType: string;
  base64: string;
}
