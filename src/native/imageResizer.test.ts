import NativeImageResizer from '@bam.tech/react-native-image-resizer';

import { imageResizer } from './imageResizer';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn().mockResolvedValue({
    path: '/cache/a.JPEG',
    uri: 'file:///cache/a.JPEG',
    width: 1536,
    height: 2048,
  }),
}));

test('requests a cached JPEG without metadata or upscaling', async () => {
  await imageResizer.resizeImage('file:///a.heic', 2048);

  expect(NativeImageResizer.createResizedImage).toHaveBeenLastCalledWith(
    'file:///a.heic',
    2048,
    2048,
    'JPEG',
    85,
    0,
    null,
    false,
    { mode: 'contain', onlyScaleDown: true },
  );
});

test('resolves with the path and dimensions of the output', async () => {
  const image = await imageResizer.resizeImage('file:///a.heic', 2048);

  expect(image).toEqual({ path: '/cache/a.JPEG', width: 1536, height: 2048 });
});
