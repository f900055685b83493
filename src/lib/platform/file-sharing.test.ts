import { File } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import type { TextFile } from '../dependencies';
import { fileSharing } from './file-sharing';

jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));

const file: TextFile = { name: 'string.csv', mimeType: 'text/csv', content: '1,280' };

beforeEach(() => {
  jest.mocked(isAvailableAsync).mockResolvedValue(true);
  jest.mocked(shareAsync).mockResolvedValue();
});

test('shares the new content when a file of the same name was shared before', async () => {
  await fileSharing.shareFile({ ...file, content: 'an earlier, longer export' });
  await fileSharing.shareFile(file);

  const [uri] = jest.mocked(shareAsync).mock.lastCall!;
  expect(await new File(uri).text()).toBe('1,280');
});

test('reports a phone without a share sheet', async () => {
  jest.mocked(isAvailableAsync).mockResolvedValue(false);

  expect(await fileSharing.shareFile(file)).toBe('sharingUnavailable');
});

test('reports a failed write', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });

  expect(await fileSharing.shareFile(file)).toBe('writeFailed');
});

test('reports a failed share sheet', async () => {
  jest.mocked(shareAsync).mockRejectedValue(new Error('No activity'));

  expect(await fileSharing.shareFile(file)).toBe('sharingFailed');
});
