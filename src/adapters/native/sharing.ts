import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '../sharing';

const FILE_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};

const getExportDirectory = () => new Directory(Paths.cache, 'exports');

export const nativeSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareTextFile({ fileName, format, writeContent }) {
    const directory = getExportDirectory();
    directory.create({ idempotent: true });
    const file = new File(directory, fileName);
    file.create({ overwrite: true });
    const handle = file.open();
    await writeContent(text => handle.writeBytes(new TextEncoder().encode(text))).finally(() =>
      handle.close(),
    );
    await shareAsync(file.uri, FILE_TYPES[format]);
  },
  deleteSharedFiles() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
