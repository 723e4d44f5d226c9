import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import Share from 'react-native-share';

import { fileExchange } from './fileExchange';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
  types: { allFiles: '*/*' },
}));

function buildPickerError(code) {
  return Object.assign(new Error(code), { code });
}

describe('shareFile', () => {
  test('shares a file URI without failing on cancellation', async () => {
    Share.open.mockResolvedValue({ success: true });

    await expect(fileExchange.shareFile('/cache/a.pdf', 'application/pdf')).resolves.toBe(true);

    expect(Share.open).toHaveBeenLastCalledWith({
      url: 'file:///cache/a.pdf',
      type: 'application/pdf',
      failOnCancel: false,
    });
  });

  test('resolves with false when cancelled', async () => {
    Share.open.mockResolvedValue({ success: false, dismissedAction: true });

    await expect(fileExchange.shareFile('/cache/a.pdf', 'application/pdf')).resolves.toBe(false);
  });
});

describe('saveFile', () => {
  test('saves a copy under the name of the source file', async () => {
    saveDocuments.mockResolvedValue([{ uri: 'content://1', error: null }]);

    await expect(fileExchange.saveFile('/cache/a.zip', 'application/zip')).resolves.toBe(true);

    expect(saveDocuments).toHaveBeenLastCalledWith({
      sourceUris: ['file:///cache/a.zip'],
      fileName: 'a.zip',
      mimeType: 'application/zip',
      copy: true,
    });
  });

  test('resolves with false when cancelled', async () => {
    saveDocuments.mockRejectedValue(buildPickerError('OPERATION_CANCELED'));

    await expect(fileExchange.saveFile('/cache/a.zip', 'application/zip')).resolves.toBe(false);
  });

  test('rejects when the result reports a write error', async () => {
    saveDocuments.mockResolvedValue([{ uri: 'content://1', error: 'ENOSPC' }]);

    await expect(fileExchange.saveFile('/cache/a.zip', 'application/zip')).rejects.toThrow(
      'ENOSPC',
    );
  });
});

describe('pickFile', () => {
  beforeEach(() => {
    pick.mockResolvedValue([{ uri: 'content://1', name: 'My backup.zip' }]);
  });

  test('resolves with the decoded path of a local copy and the original name', async () => {
    keepLocalCopy.mockResolvedValue([
      { status: 'success', localUri: 'file:///My%20Cache/restore.zip' },
    ]);

    await expect(fileExchange.pickFile('backup')).resolves.toEqual({
      path: '/My Cache/restore.zip',
      name: 'My backup.zip',
    });
  });

  test('rejects when the result reports a copy error', async () => {
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);

    await expect(fileExchange.pickFile('backup')).rejects.toThrow('ENOSPC');
  });

  test('resolves with null when cancelled', async () => {
    pick.mockRejectedValue(buildPickerError('OPERATION_CANCELED'));

    await expect(fileExchange.pickFile('backup')).resolves.toBeNull();
  });

  test('rejects for an error other than cancellation', async () => {
    pick.mockRejectedValue(buildPickerError('NULL_PRESENTER'));

    await expect(fileExchange.pickFile('calendar')).rejects.toThrow('NULL_PRESENTER');
  });
});
