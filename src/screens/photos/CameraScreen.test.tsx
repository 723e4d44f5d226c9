import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/screens/controls';
import { openNewEvent } from '../../../test/screens/editorActions';
import { enterForeground } from '../../../test/screens/systemEvents';
import { createTestContext } from '../../../test/support/createTestContext';

async function openCamera(cameraState = {}) {
  const context = await createTestContext();
  Object.assign(context.camera, cameraState);
  await openNewEvent(context);
  await pressButton('Camera');
  return context;
}

test('adds only the accepted capture after a retake', async () => {
  const { imageResizer } = await openCamera();

  await pressButton('Take photo');
  await pressButton('Retake');
  await pressButton('Take photo');
  await pressButton('Use photo');

  expect(await screen.findByLabelText('Photo 1 of 1')).toBeOnTheScreen();
  expect(imageResizer.requests[0].sourceUri).toBe('fake://camera/2.jpg');
});

test('captures with the selected camera and flash mode', async () => {
  const { camera } = await openCamera();

  await pressButton('Switch camera');
  await pressButton('Flash: off');
  await pressButton('Take photo');

  expect(camera.captures).toEqual([{ facing: 'front', flashMode: 'auto' }]);
});

test('reports a failed capture and keeps the shutter available', async () => {
  const { camera } = await openCamera();
  jest.spyOn(camera, 'capturePhoto').mockRejectedValue(new Error('session interrupted'));

  await pressButton('Take photo');

  expect(screen.getByText('The photo could not be taken. Try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Take photo')).toBeEnabled();
});

test.each([
  ['Camera access is off', { isPermissionGranted: false }],
  ['No camera is available', { isAvailable: false }],
])('offers the library under "%s"', async (title, cameraState) => {
  const { photoLibrary } = await openCamera(cameraState);
  photoLibrary.selectedUris = ['a'];
  await screen.findByText(title);

  await pressButton('Choose from library');

  expect(await screen.findByLabelText('Photo 1 of 1')).toBeOnTheScreen();
});

test('starts the camera after access is granted in the system settings', async () => {
  const { camera } = await openCamera({ isPermissionGranted: false });

  await pressButton('Open system settings');
  camera.isPermissionGranted = true;
  await enterForeground();

  expect(await screen.findByLabelText('Take photo')).toBeOnTheScreen();
});
