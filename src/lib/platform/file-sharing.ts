import { File, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import type { FileSharing, TextFile } from '../dependencies';

const UNIFORM_TYPE_IDENTIFIERS: Record<TextFile['mimeType'], string> = {
  'application/json': 'public.json',
  'text/csv': 'public.comma-separated-values-text',
};

/** The file outlives the share sheet, because an Android receiver reads it after the sheet closes. */
function writeCacheFile({ name, content }: TextFile): string {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  return file.uri;
}

export const fileSharing: FileSharing = {
  async shareFile(file) {
    if (!(await isAvailableAsync())) return 'sharingUnavailable';

    let uri: string;
    try {
      uri = writeCacheFile(file);
    } catch {
      return 'writeFailed';
    }

    try {
      await shareAsync(uri, {
        mimeType: file.mimeType,
        UTI: UNIFORM_TYPE_IDENTIFIERS[file.mimeType],
        dialogTitle: file.name,
      });
      return 'shared';
    } catch {
      return 'sharingFailed';
    }
  },
};
