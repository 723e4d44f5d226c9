import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import Share from 'react-native-share';

import type { FileExchange, PickedFileKind } from '../interfaces/FileExchange';
import { convertPathToUri, convertUriToPath } from './fileUri';

const LOCAL_COPY_NAMES: Record<PickedFileKind, string> = {
  backup: 'restore.zip',
  calendar: 'import.ics',
};

/** Resolves with null when the user cancels `dialog`, which the library reports as an error. */
async function catchCancellation<Result>(dialog: Promise<Result>): Promise<Result | null> {
  try {
    return await dialog;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export const fileExchange: FileExchange = {
  async shareFile(path, mimeType) {
    const { success } = await Share.open({
      url: convertPathToUri(path),
      type: mimeType,
      failOnCancel: false,
    });
    return success;
  },

  async saveFile(path, mimeType) {
    const documents = await catchCancellation(
      saveDocuments({
        sourceUris: [convertPathToUri(path)],
        fileName: path.split('/').at(-1),
        mimeType,
        // Without `copy`, iOS moves the source file.
        copy: true,
      }),
    );
    if (documents === null) {
      return false;
    }
    const [{ error }] = documents;
    if (error) {
      throw new Error(`saveDocuments failed for path ${path}: ${error}`);
    }
    return true;
  },

  async pickFile(kind) {
    // Document providers label zip and calendar files inconsistently, so no type is excluded.
    const documents = await catchCancellation(pick({ type: types.allFiles }));
    if (documents === null) {
      return null;
    }
    const [{ uri, name }] = documents;
    const fileName = LOCAL_COPY_NAMES[kind];
    const [localCopy] = await keepLocalCopy({
      files: [{ uri, fileName }],
      destination: 'cachesDirectory',
    });
    if (localCopy.status === 'error') {
      throw new Error(`keepLocalCopy failed for uri ${uri}: ${localCopy.copyError}`);
    }
    return { path: convertUriToPath(localCopy.localUri), name: name ?? fileName };
  },
};
