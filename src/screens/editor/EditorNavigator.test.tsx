import { screen } from '@testing-library/react-native';

import { buildRule } from '../../../test/builders/events';
import { pressButton } from '../../../test/screens/controls';
import { openSeededDetail } from '../../../test/screens/detailActions';
import { waitForEditorToClose } from '../../../test/screens/editorActions';

test('a deletion returns past the Detail of the deleted event', async () => {
  await openSeededDetail();
  await pressButton('Edit');

  await pressButton('Delete event');
  await pressButton('Delete');
  await waitForEditorToClose();

  expect(await screen.findByText('No events yet — tap + to add one')).toBeOnTheScreen();
});

test('an All future deletion returns past the Detail of a later occurrence', async () => {
  await openSeededDetail({ date: '2026-03-02', recurrence: buildRule({ until: '2026-03-09' }) });
  await pressButton(/^Mon 2 Mar 2026/);
  await screen.findByText('Mon 2 Mar 2026');
  await pressButton('Edit');

  await pressButton('Delete event');
  await pressButton('All future');
  await waitForEditorToClose();

  expect(await screen.findByText('No events yet — tap + to add one')).toBeOnTheScreen();
});
