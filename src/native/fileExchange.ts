import { pick, saveDocuments, types } from '@react-native-documents/picker';
import Share from 'react-native-share';

import type { FileExchange, PickedFileKind } from '../interfaces/FileExchange';
import { catchCancellation, copyToCache } from './documentDialogs';
import { convertPathToUri } from './fileUri';

const LOCAL_COPY_NAMES: Record<PickedFileKind, string> = {
  backup: 'restore.zip',
  calendar: 'import.ics',
  spreadsheet: 'import.csv',
};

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
    // Document providers label zip, calendar and CSV files inconsistently, so no type is excluded.
    const documents = await catchCancellation(pick({ type: types.allFiles }));
    if (documents === null) {
      return null;
    }
    const [{ uri, name }] = documents;
    const fileName = LOCAL_COPY_NAMES[kind];
    return { path: await copyToCache(uri, fileName), name: name ?? fileName };
  },
};
