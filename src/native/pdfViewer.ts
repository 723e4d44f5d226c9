import { errorCodes, isErrorWithCode, viewDocument } from '@react-native-documents/viewer';

import type { PdfViewer } from '../interfaces/PdfViewer';
import { convertPathToUri } from './fileUri';

export const pdfViewer: PdfViewer = {
  async openPdf(path, title) {
    try {
      await viewDocument({
        // The library decodes a string without the `file://` scheme as a bookmark.
        uri: convertPathToUri(path),
        mimeType: 'application/pdf',
        headerTitle: title,
        grantPermissions: 'read',
      });
      return true;
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.UNABLE_TO_OPEN_FILE_TYPE) {
        return false;
      }
      throw error;
    }
  },
};
