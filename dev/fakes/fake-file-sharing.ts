import type { FileSharing, FileSharingResult, TextFile } from '../../src/lib/dependencies';

export interface FakeFileSharing {
  fileSharing: FileSharing;
  controls: {
    getSharedFiles(): TextFile[];
    setResult(result: FileSharingResult): void;
  };
}

export function createFakeFileSharing(onShare?: (file: TextFile) => void): FakeFileSharing {
  const sharedFiles: TextFile[] = [];
  let result: FileSharingResult = 'shared';

  return {
    fileSharing: {
      async shareFile(file) {
        if (result === 'shared') {
          sharedFiles.push(file);
          onShare?.(file);
        }
        return result;
      },
    },
    controls: {
      getSharedFiles: () => [...sharedFiles],
      setResult(nextResult) {
        result = nextResult;
      },
    },
  };
}
