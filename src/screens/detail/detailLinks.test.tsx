import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../../test/screens/controls';
import { openFirstDetail, openSeededDetail } from '../../../test/screens/detailActions';
import { expectCardTitles } from '../../../test/screens/homeActions';
import { createTestContext } from '../../../test/support/createTestContext';
import { seedEvent } from '../../../test/support/seedData';

test('a tag opens its events of both lists', async () => {
  const context = await createTestContext();
  await seedEvent(context, { title: 'Summer Fest', tagNames: ['live'] });
  await seedEvent(context, { title: 'Dome', list: 'want', date: '2027-02-01', tagNames: ['live'] });
  await seedEvent(context, { title: 'Café', date: '2026-12-01' });
  await openFirstDetail(context);

  await pressButton(/^#live/);

  await expectCardTitles(['Dome', 'Summer Fest']);
});

test('a link in the notes opens', async () => {
  const context = await createTestContext();
  await seedEvent(context, { notes: 'Set list: https://example.com/tour.' });
  await openFirstDetail(context);

  await pressControl('link', 'https://example.com/tour');

  expect(context.linkOpener.openedUrls).toEqual(['https://example.com/tour']);
});

test('the notes are selectable', async () => {
  await openSeededDetail({ notes: 'Row 3' });

  expect(screen.getByText('Row 3')).toHaveProp('selectable', true);
});
