import { truncate } from 'node:fs/promises';

import { NodeArchiver } from './NodeArchiver';
import { NodeFileStorage } from './NodeFileStorage';

const archiver = new NodeArchiver();

async function createSampleArchive() {
  const fileStorage = new NodeFileStorage();
  const archivePath = `${fileStorage.cacheDirectory}/sample.zip`;
  await fileStorage.createDirectory(`${fileStorage.documentsDirectory}/photos`);
  await fileStorage.writeText(`${fileStorage.documentsDirectory}/photos/1.jpg`, 'pixels');
  await archiver.createArchive(fileStorage.documentsDirectory, archivePath, jest.fn());
  return { fileStorage, archivePath };
}

test('extracts a nested file under its own path', async () => {
  const { fileStorage, archivePath } = await createSampleArchive();
  const { cacheDirectory } = fileStorage;

  await archiver.extractEntries(archivePath, ['photos/1.jpg'], cacheDirectory, jest.fn());

  expect(await fileStorage.readText(`${cacheDirectory}/photos/1.jpg`)).toBe('pixels');
});

test('rejects a truncated archive', async () => {
  const { archivePath } = await createSampleArchive();

  await truncate(archivePath, 60);

  await expect(archiver.listEntries(archivePath)).rejects.toThrow('invalid zip data');
});
