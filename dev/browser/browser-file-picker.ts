import { getDocumentAsync } from 'expo-document-picker';
import type { FilePicker } from '../../src/lib/dependencies';

/** Reads through the DOM File, because expo-file-system has no browser implementation. */
export const browserFilePicker: FilePicker = {
  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    return file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null;
  },
};
