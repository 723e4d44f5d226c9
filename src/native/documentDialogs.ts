import { errorCodes, isErrorWithCode, keepLocalCopy } from '@react-native-documents/picker';

import { convertUriToPath } from './fileUri';

/** Resolves with null when the user cancels `dialog`, which the library reports as an error. */
export async function catchCancellation<Result>(dialog: Promise<Result>): Promise<Result | null> {
  try {
    return await dialog;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** Copies a picked document to a new directory in the cache, and resolves with the copy's path. */
export async function copyToCache(uri: string, fileName: string): Promise<string> {
  const [localCopy] = await keepLocalCopy({
    files: [{ uri, fileName }],
    destination: 'cachesDirectory',
  });
  if (localCopy.status === 'error') {
    throw new Error(`keepLocalCopy failed for uri ${uri}: ${localCopy.copyError}`);
  }
  return convertUriToPath(localCopy.localUri);
}
