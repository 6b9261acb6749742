import { AppError } from './errors';

export const IMAGE_KINDS = ['logo', 'offerPhoto'] as const;
/** The kinds that the app uploads. A `kycDocument` comes from the KYC portal. */
export type ImageKind = (typeof IMAGE_KINDS)[number];
export type MediaKind = ImageKind | 'kycDocument';
export type MediaType = 'image/jpeg' | 'image/png' | 'application/pdf';

export const MEGABYTE = 1024 * 1024;
export const MAX_MEDIA_BYTES = 10 * MEGABYTE;

const SIGNATURES: { mimeType: MediaType; prefix: number[] }[] = [
  { mimeType: 'image/jpeg', prefix: [0xff, 0xd8, 0xff] },
  { mimeType: 'image/png', prefix: [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a] },
  { mimeType: 'application/pdf', prefix: [0x25, 0x50, 0x44, 0x46, 0x2d] },
];

/** Returns the type that the file's leading bytes declare. */
export function detectMediaType(bytes: Uint8Array): MediaType | undefined {
  return SIGNATURES.find(({ prefix }) => prefix.every((byte, index) => bytes[index] === byte))
    ?.mimeType;
}

/** Returns the type of `bytes`. Throws if the file is too large or `kind` excludes that type. */
export function validateMedia(kind: MediaKind, bytes: Uint8Array): MediaType {
  if (bytes.length > MAX_MEDIA_BYTES) {
    throw new AppError(
      'media-too-large',
      `bytes.length must be at most ${MAX_MEDIA_BYTES}, received ${bytes.length}`,
      { megabytes: MAX_MEDIA_BYTES / MEGABYTE },
    );
  }
  const mimeType = detectMediaType(bytes);
  if (!mimeType || (mimeType === 'application/pdf' && kind !== 'kycDocument')) {
    throw new AppError('media-type-unsupported', `A ${kind} cannot have the type ${mimeType}`);
  }
  return mimeType;
}

/** Returns the length of the padded base64 encoding of `byteCount` bytes. */
export function getBase64Length(byteCount: number): number {
  return Math.ceil(byteCount / 3) * 4;
}

export function buildDataUri(mimeType: string, base64: string): string {
  return `data:${mimeType};base64,${base64}`;
}
