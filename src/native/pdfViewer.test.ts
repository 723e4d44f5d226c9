import { viewDocument } from '@react-native-documents/viewer';

import { pdfViewer } from './pdfViewer';

jest.mock('@react-native-documents/viewer', () => ({
  errorCodes: { UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE' },
  isErrorWithCode: error => 'code' in error,
  viewDocument: jest.fn(),
}));

function rejectWithCode(code) {
  viewDocument.mockRejectedValue(Object.assign(new Error(code), { code }));
}

test('opens an encoded file URI with read permission only', async () => {
  viewDocument.mockResolvedValue(null);

  await expect(pdfViewer.openPdf('/App Data/a.pdf', 'Hotel booking')).resolves.toBe(true);

  expect(viewDocument).toHaveBeenLastCalledWith({
    uri: 'file:///App%20Data/a.pdf',
    mimeType: 'application/pdf',
    headerTitle: 'Hotel booking',
    grantPermissions: 'read',
  });
});

test('resolves with false when no app opens a PDF', async () => {
  rejectWithCode('UNABLE_TO_OPEN_FILE_TYPE');

  await expect(pdfViewer.openPdf('/a.pdf', 'Hotel booking')).resolves.toBe(false);
});

test('rejects for any other error code', async () => {
  rejectWithCode('NULL_PRESENTER');

  await expect(pdfViewer.openPdf('/a.pdf', 'Hotel booking')).rejects.toThrow('NULL_PRESENTER');
});
