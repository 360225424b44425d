import type { Sharing } from '../../src/adapters/sharing';

interface SharedFile {
  fileName: string;
  content: string;
}

export interface FakeSharing extends Sharing {
  sharedTexts: string[];
  sharedFiles: SharedFile[];
  /** Keeps the next share sheet of a file open, and returns the function that closes it. */
  keepSheetOpen: () => () => void;
}

export function createFakeSharing(): FakeSharing {
  const sharedTexts: string[] = [];
  const sharedFiles: SharedFile[] = [];
  let isSheetOpen = false;
  let sheetClosed = Promise.resolve();
  return {
    sharedTexts,
    sharedFiles,
    keepSheetOpen() {
      const { promise, resolve } = Promise.withResolvers<void>();
      sheetClosed = promise;
      return resolve;
    },
    async shareText(text) {
      sharedTexts.push(text);
    },
    async shareTextFile({ fileName, writeContent }) {
      if (!/^[\w.-]+$/.test(fileName)) {
        throw new Error(`fileName must match [\\w.-]+, received "${fileName}"`);
      }
      const file = { fileName, content: '' };
      await writeContent(async text => {
        file.content += text;
      });
      if (isSheetOpen) throw new Error('another share request is in progress');
      sharedFiles.push(file);
      if (typeof document !== 'undefined') downloadFile(file);
      isSheetOpen = true;
      await sheetClosed;
      isSheetOpen = false;
    },
    deleteSharedFiles() {
      sharedFiles.length = 0;
    },
  };
}

/** The preview has no share sheet, so the browser saves the file. */
function downloadFile({ fileName, content }: SharedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content]));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
