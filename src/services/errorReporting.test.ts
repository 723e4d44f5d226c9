import { createTestContext } from '../../test/support/createTestContext';
import { showAd } from './ads/showAd';
import { discardStagedFiles } from './backup/backupStorage';
import { deleteUnreferencedFiles, discardStagedPhotos } from './photos/photoFiles';

const error = new Error('I/O error');
const photos = [{ id: 'a', fileUri: 'a.jpg', thumbnailUri: 'a-thumbnail.jpg', isStaged: true }];

test.each([
  ['discardStagedFiles', context => discardStagedFiles(context, 'backup')],
  ['discardStagedPhotos', context => discardStagedPhotos(context, photos)],
  ['deleteUnreferencedFiles', context => deleteUnreferencedFiles(context, [{ photos }])],
])('%s reports a failed deletion instead of rejecting', async (_name, deleteFiles) => {
  const context = await createTestContext();
  jest.spyOn(context.fileStorage, 'deletePath').mockRejectedValue(error);

  await deleteFiles(context);

  expect(context.reportedErrors).toContain(error);
});

test('showAd reports a failed ad instead of rejecting', async () => {
  const context = await createTestContext({ adGate: { showIfDue: () => Promise.reject(error) } });

  await showAd(context);

  expect(context.reportedErrors).toEqual([error]);
});
