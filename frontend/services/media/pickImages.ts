import { AppError } from '@tonnebook/shared/errors';
import { getBase64Length, type ImageKind } from '@tonnebook/shared/media';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { LocalFileStore } from './localFiles';
import type { FileContent } from './mediaStore';

/** WhatsApp shows no link preview for a larger image. */
const TARGET_BYTES = 290_000;

/** A logo is a PNG, which keeps its transparency. Each quality is tried until the file fits. */
const ENCODINGS = {
  logo: { maxDimension: 400, format: SaveFormat.PNG, qualities: [1] },
  offerPhoto: { maxDimension: 1280, format: SaveFormat.JPEG, qualities: [0.8, 0.6, 0.4, 0.2] },
};

export interface PickOptions {
  kind: ImageKind;
  source: 'library' | 'camera';
  maxCount: number;
}

async function launchPicker({ source, maxCount }: PickOptions): Promise<ImagePickerResult> {
  if (source === 'library')
    return launchImageLibraryAsync({
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
  if (!(await requestCameraPermissionsAsync()).granted)
    throw new AppError('camera-denied', 'The camera permission is not granted');
  return launchCameraAsync();
}

/** Re-encoding converts HEIC, applies the orientation and drops metadata such as GPS tags. */
async function encodeImage(uri: string, kind: ImageKind): Promise<FileContent> {
  const { maxDimension, format, qualities } = ENCODINGS[kind];
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const scale = Math.min(1, maxDimension / Math.max(original.width, original.height));
  const image = await context.resize({ width: Math.round(original.width * scale) }).renderAsync();

  let base64 = '';
  for (const compress of qualities) {
    base64 = (await image.saveAsync({ format, compress, base64: true })).base64 ?? '';
    if (base64.length <= getBase64Length(TARGET_BYTES)) break;
  }
  for (const nativeObject of [context, original, image]) nativeObject.release();
  return { mimeType: `image/${format}`, base64 };
}

/** Returns the local URIs of the chosen images; none if the user cancels. */
export async function pickImages(
  localFiles: LocalFileStore,
  options: PickOptions,
): Promise<string[]> {
  const { assets } = await launchPicker(options);
  const localUris: string[] = [];
  // A decoded photo takes tens of megabytes, so images are encoded one at a time.
  for (const { uri } of (assets ?? []).slice(0, options.maxCount)) {
    const content = await encodeImage(uri, options.kind).catch((error: unknown) => {
      throw new AppError('media-type-unsupported', `Decoding the image failed: ${String(error)}`);
    });
    localUris.push(localFiles.saveFile(content));
  }
  return localUris;
}
