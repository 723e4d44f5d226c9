import { subscribe, unzip, zip } from 'react-native-zip-archive';

import { createArchiver } from './archiver';

jest.mock('react-native-zip-archive');

const deletePath = jest.fn();
const removeSubscription = jest.fn();
const archiver = createArchiver({ deletePath });

beforeEach(() => {
  jest.resetAllMocks();
  subscribe.mockReturnValue({ remove: removeSubscription });
});

test('deletes an existing archive before writing', async () => {
  const operations = [];
  deletePath.mockImplementation(path => operations.push(`delete ${path}`));
  zip.mockImplementation((source, target) => operations.push(`zip ${source} ${target}`));

  await archiver.createArchive('/staging', '/backup.zip', jest.fn());

  expect(operations).toEqual(['delete /backup.zip', 'zip /staging /backup.zip']);
});

test('forwards progress as a fraction', async () => {
  const onProgress = jest.fn();
  zip.mockImplementation(() => subscribe.mock.lastCall[0]({ progress: 0.25, filePath: '' }));

  await archiver.createArchive('/staging', '/backup.zip', onProgress);

  expect(onProgress.mock.calls).toEqual([[0.25]]);
});

test('removes the progress subscription after a failure', async () => {
  zip.mockRejectedValue(new Error('ERR_ZIP'));

  await expect(archiver.createArchive('/staging', '/backup.zip', jest.fn())).rejects.toThrow(
    'ERR_ZIP',
  );

  expect(removeSubscription).toHaveBeenCalledTimes(1);
});

test('extracts only the selected entries', async () => {
  await archiver.extractEntries('/backup.zip', ['data.json', 'photos'], '/staging', jest.fn());

  expect(unzip).toHaveBeenCalledWith('/backup.zip', '/staging', {
    entries: ['data.json', 'photos'],
  });
});
