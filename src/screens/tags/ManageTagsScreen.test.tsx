import { screen } from '@testing-library/react-native';

import {
  expectText,
  pressButton,
  pressButtonTwice,
  typeText,
} from '../../../test/screens/controls';
import { expectCardTitles, typeSearch } from '../../../test/screens/homeActions';
import { openSettingsRow } from '../../../test/screens/settingsActions';
import { createTestContext } from '../../../test/support/createTestContext';
import { readTagCounts } from '../../../test/support/genresAndTags';
import { failStatement } from '../../../test/support/queryInspection';
import { seedEvent } from '../../../test/support/seedData';

async function openTags() {
  const context = await createTestContext();
  await seedEvent(context, { title: 'Club night', tagNames: ['gig'] });
  await seedEvent(context, { title: 'Arena show', tagNames: ['live'] });
  await seedEvent(context, { title: 'Jazz brunch', tagNames: ['live', 'café'] });
  await openSettingsRow(context, /^Tags, 3$/);
  return context;
}

async function selectGigAction(actionLabel) {
  await pressButton('gig, 1 event');
  await pressButton(actionLabel);
}

async function renameGig(name) {
  await selectGigAction('Rename');
  await typeText('Name', name);
  await pressButton('Save');
}

function getRowLabels() {
  return screen.getAllByLabelText(/, \d+ events?$/).map(row => row.props.accessibilityLabel);
}

test('lists each tag with its event count, the most used first', async () => {
  await openTags();

  expect(getRowLabels()).toEqual(['live, 2 events', 'café, 1 event', 'gig, 1 event']);
});

test('shows an empty state without tags', async () => {
  await openSettingsRow(await createTestContext(), /^Tags/);

  await expectText('No tags yet');
});

test('search ignores a leading #, width, letter case and accents', async () => {
  await openTags();

  await typeText('Search tags', '＃ＣＡＦＥ');

  expect(getRowLabels()).toEqual(['café, 1 event']);
});

test('says so when no tag matches', async () => {
  await openTags();

  await typeText('Search tags', 'opera');

  await expectText('No tag matches');
});

test('Home finds a renamed tag by its new name', async () => {
  await openTags();

  await renameGig('#Fête');
  await expectText('Renamed to #Fête');
  await pressButton('Back');
  await pressButton('Back');
  await typeSearch('#fete');

  await expectCardTitles(['Club night']);
});

test('rejects a blank name', async () => {
  await openTags();

  await renameGig('#');

  await expectText('Enter a name.');
});

test('renaming to an existing name merges the tags after a confirmation', async () => {
  const context = await openTags();

  await renameGig('ＬＩＶＥ');
  await expectText('Merge #gig into #live?');
  await pressButton('Merge');

  await expectText('Merged #gig into #live');
  expect(await readTagCounts(context)).toEqual({ live: 3, café: 1 });
});

test('a double tap on Merge reports one successful merge', async () => {
  await openTags();
  await renameGig('live');

  await pressButtonTwice('Merge');

  await expectText('Merged #gig into #live');
});

test('cancelling that merge returns to the typed name', async () => {
  const context = await openTags();

  await renameGig('live');
  await pressButton('Cancel');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('live');
  expect(await readTagCounts(context)).toEqual({ live: 2, café: 1, gig: 1 });
});

test('merges into a tag that is selected from the list', async () => {
  await openTags();

  await selectGigAction('Merge into another tag');
  await pressButton('café, 1 event');
  await pressButton('Merge');

  await screen.findByLabelText('café, 2 events');
  expect(getRowLabels()).toEqual(['café, 2 events', 'live, 2 events']);
});

test('deletes a tag after a confirmation that counts its events', async () => {
  const context = await openTags();

  await selectGigAction('Delete tag');
  await expectText('Its 1 event is kept, without this tag.');
  await pressButton('Delete');

  await expectText('Deleted #gig');
  expect(await readTagCounts(context)).toEqual({ live: 2, café: 1 });
});

test('reports a failed deletion', async () => {
  const context = await openTags();
  failStatement(context.sqlDriver, 'delete from "tag"');

  await selectGigAction('Delete tag');
  await pressButton('Delete');

  await expectText(/^This could not be saved/);
});
