/** Records what would reach the share sheet. With `isFailing`, each attempt rejects. */
export function createFakeFiles({ isFailing = false } = {}) {
  async function recordFile(list, file) {
    if (isFailing) throw new Error('The file could not be shared');
    list.push(file);
  }

  const files = {
    sharedFiles: [],
    openedFiles: [],
    shareJson: (file) => recordFile(files.sharedFiles, file),
    openRemoteFile: (file) => recordFile(files.openedFiles, file),
    deleteSharedFiles() {
      files.sharedFiles.length = 0;
      files.openedFiles.length = 0;
    },
  };
  return files;
}
