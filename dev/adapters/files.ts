import type { Files } from '../../src/adapters/files';
import type { Transport } from '../../src/adapters/network';
import type { FakeStorage } from './storage';

const URI_PREFIX = 'data:application/octet-stream;base64,';

export interface FakeFiles extends Files {
  sharedPaths: string[];
  listPaths: () => string[];
}

/** Returns the content of a URI that `getUri` has returned. */
export function readFileUri(uri: string): Uint8Array<ArrayBuffer> {
  if (!uri.startsWith(URI_PREFIX)) throw new Error(`${uri} does not exist`);
  return Uint8Array.from(atob(uri.slice(URI_PREFIX.length)), character => character.charCodeAt(0));
}

/** Keeps each file in `storage` as a data URI, which a browser can show or play. */
export function createFakeFiles(transport: Transport, storage: FakeStorage): FakeFiles {
  const sharedPaths: string[] = [];
  const listPaths = () => JSON.parse(storage.getItem('filePaths') ?? '[]') as string[];
  const findUri = (path: string) => storage.getItem(`file.${path}`);

  function requireUri(path: string): string {
    const uri = findUri(path);
    if (uri === null) throw new Error(`file ${path} does not exist`);
    return uri;
  }

  function storeUri(path: string, uri: string): void {
    storage.setItem(`file.${path}`, uri);
    storage.setItem('filePaths', JSON.stringify([...new Set(listPaths()).add(path)]));
  }

  function deleteFile(path: string): void {
    storage.removeItem(`file.${path}`);
    storage.setItem('filePaths', JSON.stringify(listPaths().filter(other => other !== path)));
  }

  return {
    sharedPaths,
    listPaths,
    deleteFile,
    getUri: path => findUri(path) ?? `file:///${path}`,
    findSize: path => (findUri(path) === null ? null : readFileUri(requireUri(path)).length),
    listFileNames: directoryPath =>
      listPaths()
        .filter(path => path.startsWith(`${directoryPath}/`))
        .map(path => path.slice(directoryPath.length + 1)),
    async writeFile(path, content) {
      const characters = Array.from(content, byte => String.fromCharCode(byte));
      storeUri(path, URI_PREFIX + btoa(characters.join('')));
    },
    async moveFile(sourcePath, destinationPath) {
      if (findUri(destinationPath) !== null) throw new Error(`file ${destinationPath} exists`);
      const uri = requireUri(sourcePath);
      deleteFile(sourcePath);
      storeUri(destinationPath, uri);
    },
    async uploadFile(path, { url, headers, fields, signal }) {
      const body = new FormData();
      for (const [name, value] of Object.entries(fields)) body.append(name, value);
      body.append('file', new Blob([readFileUri(requireUri(path))]));
      const response = await new Promise<Response>((resolve, reject) => {
        signal.addEventListener('abort', () => reject(new Error('the upload was aborted')));
        const request = new Request(url, { method: 'POST', headers, body });
        transport.fetch(request, signal).then(resolve, reject);
      });
      return { status: response.status, body: await response.text() };
    },
    async shareFile(path) {
      requireUri(path);
      sharedPaths.push(path);
    },
  };
}
