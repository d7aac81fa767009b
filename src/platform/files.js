import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

// The receiving app may read a file after the share sheet has closed, so each file stays until the
// next one is shared or the member signs out.
function getSharedDirectory() {
  return new Directory(Paths.cache, 'shared');
}

function deleteSharedFiles() {
  const directory = getSharedDirectory();
  if (directory.exists) directory.delete();
}

function createSharedFile(name) {
  deleteSharedFiles();
  const directory = getSharedDirectory();
  directory.create();
  return new File(directory, name);
}

/** Hands files to other apps through the share sheet. The extension of `name` gives the type. */
export const files = {
  deleteSharedFiles,

  async shareJson({ name, data }) {
    const file = createSharedFile(name);
    file.write(JSON.stringify(data, null, 2));
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  /** Rejects when the download fails. */
  async openRemoteFile({ uri, headers, name }) {
    const file = await File.downloadFileAsync(uri, createSharedFile(name), { headers });
    await shareAsync(file.uri);
  },
};
