import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from '../files';

const getFile = (path: string) => new File(Paths.document, path);

function prepareDestination(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const nativeFiles: Files = {
  getUri: path => getFile(path).uri,
  findSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },
  listFileNames(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    return directory.exists ? directory.list().map(entry => entry.name) : [];
  },
  writeFile: async (path, content) => prepareDestination(path).write(content),
  moveFile: async (sourcePath, destinationPath) =>
    getFile(sourcePath).move(prepareDestination(destinationPath)),
  deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },
  uploadFile: (path, { url, headers, fields, signal }) =>
    getFile(path).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      parameters: fields,
      headers,
      signal,
      // The promise of a background session never settles once iOS has ended the app.
      sessionType: 'foreground',
    }),
  shareFile: path => shareAsync(getFile(path).uri),
};
