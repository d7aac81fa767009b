import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { files } from '../../src/platform/files.js';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const PROOF = { uri: 'https://mahalla.example/media/1', headers: { a: 'b' }, name: 'proof.pdf' };

afterEach(() => {
  jest.restoreAllMocks();
  shareAsync.mockClear();
});

function listSharedNames() {
  const directory = new Directory(Paths.cache, 'shared');
  return directory.exists ? directory.list().map((file) => file.name) : [];
}

it('shares data as a JSON file', async () => {
  await files.shareJson({ name: 'export.json', data: { name: 'أمينة' } });
  const [uri, options] = shareAsync.mock.lastCall;
  expect(JSON.parse(await new File(uri).text())).toEqual({ name: 'أمينة' });
  expect(options.mimeType).toBe('application/json');
});

it('keeps only the last shared file', async () => {
  await files.shareJson({ name: 'first.json', data: {} });
  await files.shareJson({ name: 'second.json', data: {} });
  expect(listSharedNames()).toEqual(['second.json']);
});

it('deletes the shared file on request', async () => {
  await files.shareJson({ name: 'export.json', data: {} });
  files.deleteSharedFiles();
  expect(listSharedNames()).toEqual([]);
});

it('downloads a remote file with its headers and shares it', async () => {
  const download = jest.spyOn(File, 'downloadFileAsync');
  download.mockImplementation(async (_uri, file) => file);
  await files.openRemoteFile(PROOF);
  expect(download).toHaveBeenCalledWith(PROOF.uri, expect.any(File), { headers: PROOF.headers });
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/shared\/proof\.pdf$/));
});

it('rejects and shares nothing when the download fails', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error('UnableToDownload'));
  await expect(files.openRemoteFile(PROOF)).rejects.toThrow('UnableToDownload');
  expect(shareAsync).not.toHaveBeenCalled();
});
