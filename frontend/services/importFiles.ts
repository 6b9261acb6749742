import { assertImportSize } from '@tonnebook/shared/imports/options';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

/** Android's file providers report a CSV file under any of the first five types. */
const IMPORT_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
  'text/tab-separated-values',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

export interface ImportFile {
  fileName: string;
  base64: string;
}

/** Opens the system's file picker. Returns `undefined` if the user cancels. */
export async function pickImportFile(): Promise<ImportFile | undefined> {
  const { assets } = await getDocumentAsync({
    type: IMPORT_MIME_TYPES,
    base64: true,
    // Expo Go on Android copies to a directory that `File` cannot read. It can read a content URI.
    copyToCacheDirectory: Platform.OS !== 'android',
  });
  const asset = assets?.[0];
  if (!asset) return undefined;
  assertImportSize(asset.size ?? 0);
  // The picker supplies either the content as a data URL or the URI of the file.
  const base64 = asset.base64?.replace(/^data:[^,]*,?/, '') ?? (await new File(asset.uri).base64());
  return { fileName: asset.name, base64 };
}
