import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/screens/controls';
import { openSavedEvent, saveForm } from '../../../test/screens/editorActions';
import { pickTime } from '../../../test/screens/pickerActions';
import { createTestContext } from '../../../test/support/createTestContext';
import { readEvent, seedEvent } from '../../../test/support/seedData';

/** Opens an event with `times`, and returns a function that saves it and reads it back. */
async function openEditor(times) {
  const context = await createTestContext();
  const eventId = await seedEvent(context, times);
  await openSavedEvent(context);
  return async function saveAndReadEvent() {
    await saveForm();
    return readEvent(context, eventId);
  };
}

test('offers no end time without a start time', async () => {
  await openEditor({ startTime: null });

  expect(screen.queryByLabelText(/^End time/)).toBeNull();
});

test('suggests an end one hour after the start', async () => {
  const saveAndReadEvent = await openEditor({ startTime: '19:30' });

  await pressButton('End time, None');
  await pressButton('Done');

  expect(await saveAndReadEvent()).toMatchObject({ endTime: '20:30' });
});

test('says that an end before the start is on the next day', async () => {
  await openEditor({ startTime: '22:00' });

  await pickTime('End time', '01:00');

  expect(screen.getByText('Until 01:00 the next day')).toBeOnTheScreen();
});

test('removes the end time', async () => {
  const saveAndReadEvent = await openEditor({ startTime: '19:30', endTime: '21:00' });

  await pressButton('End time, Until 21:00');
  await pressButton('Remove end time');

  expect(await saveAndReadEvent()).toMatchObject({ startTime: '19:30', endTime: null });
});

test('removes the end time with the start time', async () => {
  const saveAndReadEvent = await openEditor({ startTime: '19:30', endTime: '21:00' });

  await pressButton('Start time, 19:30');
  await pressButton('Remove start time');

  expect(await saveAndReadEvent()).toMatchObject({ startTime: null, endTime: null });
});
