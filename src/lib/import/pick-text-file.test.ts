import { pickTextFile } from './pick-text-file';

const MAX_BYTES = 10;

function createPicker(sizeBytes: number, readText = async () => '280') {
  return { pickFile: async () => ({ name: 'shots.csv', sizeBytes, readText }) };
}

test('reads a file of exactly the maximum size', async () => {
  const result = await pickTextFile(createPicker(MAX_BYTES), MAX_BYTES);

  expect(result).toEqual({ status: 'read', name: 'shots.csv', text: '280' });
});

test('rejects a larger file without reading it', async () => {
  const readText = jest.fn();

  const result = await pickTextFile(createPicker(MAX_BYTES + 1, readText), MAX_BYTES);

  expect(result).toEqual({ status: 'rejected', errorCode: 'fileTooLarge' });
  expect(readText).not.toHaveBeenCalled();
});

test('reports a failed read', async () => {
  const picker = createPicker(1, () => Promise.reject(new Error('Read failed.')));

  expect(await pickTextFile(picker, MAX_BYTES)).toEqual({
    status: 'rejected',
    errorCode: 'readFailed',
  });
});

test('reports a failure of the picker as a failed read', async () => {
  const picker = { pickFile: () => Promise.reject(new Error('Copy failed.')) };

  expect(await pickTextFile(picker, MAX_BYTES)).toEqual({
    status: 'rejected',
    errorCode: 'readFailed',
  });
});

test('does not treat cancelling as an error', async () => {
  expect(await pickTextFile({ pickFile: async () => null }, MAX_BYTES)).toEqual({
    status: 'cancelled',
  });
});
