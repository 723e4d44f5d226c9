import { ImportError } from '../../domain/import/ImportError';
import type { PickedFile } from '../../interfaces/FileExchange';
import type { ServiceContext } from '../ServiceContext';

export const MAX_FILE_SIZE_BYTES = 20_000_000;
/** Starts a Google Calendar export and an Excel workbook, which no encoding could decode. */
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

/** Resolves with the bytes of `file` for `decodeText`, and deletes its copy in the cache. */
export async function readImportFile(
  { fileStorage }: Pick<ServiceContext, 'fileStorage'>,
  { path }: PickedFile,
): Promise<Uint8Array> {
  try {
    if ((await fileStorage.getFileSize(path)) > MAX_FILE_SIZE_BYTES) {
      throw new ImportError('fileTooLarge');
    }
    const bytes = await fileStorage.readBytes(path);
    if (ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
      throw new ImportError('zipArchive');
    }
    return bytes;
  } finally {
    await fileStorage.deletePath(path);
  }
}
