import type { Sharing, TextFile } from '../../src/adapters/sharing';

export interface FakeSharing extends Sharing {
  sharedTexts: string[];
  sharedFiles: TextFile[];
}

export function createFakeSharing(): FakeSharing {
  const sharedTexts: string[] = [];
  const sharedFiles: TextFile[] = [];
  return {
    sharedTexts,
    sharedFiles,
    async shareText(text) {
      sharedTexts.push(text);
    },
    async shareTextFile(file) {
      sharedFiles.push(file);
    },
    deleteSharedFiles() {
      sharedFiles.length = 0;
    },
  };
}
