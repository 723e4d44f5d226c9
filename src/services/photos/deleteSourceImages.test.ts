import { NodeFileStorage } from '../../../test/fakes/NodeFileStorage';
import { deleteSourceImages } from './deleteSourceImages';

async function createStorageWithFile(fileName) {
  const fileStorage = new NodeFileStorage();
  await fileStorage.writeText(`${fileStorage.temporaryDirectory}/${fileName}`, 'content');
  return fileStorage;
}

test.each(['VisionCamera_81.jpg', '6F1C2A.jpeg', 'rn_image_picker_lib_temp_4e.heic', '17.JPEG'])(
  'deletes %s from the temporary directory',
  async fileName => {
    const fileStorage = await createStorageWithFile(fileName);

    await deleteSourceImages(fileStorage);

    expect(await fileStorage.listDirectory(fileStorage.temporaryDirectory)).toEqual([]);
  },
);

test('keeps a file that is not an image', async () => {
  const fileStorage = await createStorageWithFile('journal.lock');

  await deleteSourceImages(fileStorage);

  expect(await fileStorage.listDirectory(fileStorage.temporaryDirectory)).toEqual(['journal.lock']);
});
