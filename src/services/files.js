import {
  CachesDirectoryPath,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';

const ignoreCancellation = error => {
  if (error.code !== errorCodes.OPERATION_CANCELED) {
    throw error;
  }
  return [];
};

const readPickedFile = async uri => {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'restore.json'}],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(`Cannot copy the picked file: ${copy.copyError}`);
  }
  const path = decodeURIComponent(copy.localUri);
  return readFile(path, 'utf8').finally(() => unlink(path));
};

export default {
  /** Resolves to {byteCount, readText}, or to null if the player cancels. */
  pickFile: async () => {
    const [file] = await pick().catch(ignoreCancellation);
    return file
      ? {byteCount: file.size, readText: () => readPickedFile(file.uri)}
      : null;
  },

  /** Resolves to false if the player cancels. */
  saveFile: async ({fileName, mimeType, text}) => {
    const path = `${CachesDirectoryPath}/${fileName}`;
    await writeFile(path, text, 'utf8');
    const [result] = await saveDocuments({
      sourceUris: [encodeURI(`file://${path}`)],
      fileName,
      mimeType,
      copy: true,
    })
      .catch(ignoreCancellation)
      .finally(() => unlink(path));
    if (result?.error) {
      throw new Error(`Cannot save fileName=${fileName}: ${result.error}`);
    }
    return result !== undefined;
  },
};
