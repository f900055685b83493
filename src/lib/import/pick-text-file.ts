import type { FilePicker } from '../dependencies';

export type PickFileErrorCode = 'fileTooLarge' | 'readFailed';

export type PickTextFileResult =
  | { status: 'read'; name: string; text: string }
  | { status: 'cancelled' }
  | { status: 'rejected'; errorCode: PickFileErrorCode };

/** Lets the user choose a file, and reads it only if its size is at most `maxBytes`. */
export async function pickTextFile(
  filePicker: FilePicker,
  maxBytes: number,
): Promise<PickTextFileResult> {
  try {
    const file = await filePicker.pickFile();
    if (!file) return { status: 'cancelled' };
    if (file.sizeBytes > maxBytes) return { status: 'rejected', errorCode: 'fileTooLarge' };
    return { status: 'read', name: file.name, text: await file.readText() };
  } catch {
    return { status: 'rejected', errorCode: 'readFailed' };
  }
}
