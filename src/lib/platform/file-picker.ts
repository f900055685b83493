import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { FilePicker } from '../dependencies';

/**
 * Android's document providers label a CSV file text/csv, text/comma-separated-values, text/plain
 * or one of the application types below, and a file of unknown type application/octet-stream.
 */
const ACCEPTED_MIME_TYPES = [
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/json',
  'application/octet-stream',
];

export const filePicker: FilePicker = {
  async pickFile() {
    const { assets } = await getDocumentAsync({
      type: ACCEPTED_MIME_TYPES,
      copyToCacheDirectory: true,
    });
    const asset = assets?.[0];
    if (!asset) return null;

    // `asset.size` is absent when the provider does not report one; the cached copy always has it.
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, readText: () => file.text() };
  },
};
