import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../../test/screens/controls';
import { expectCardTitles } from '../../../test/screens/homeActions';
import { renderApp } from '../../../test/screens/renderApp';
import { createTestContext } from '../../../test/support/createTestContext';
import { seedEvent } from '../../../test/support/seedData';

async function mergeTags(...namePairs) {
  await pressButton('Settings');
  await pressButton(/^Tags, /);
  for (const [sourceName, targetName] of namePairs) {
    await pressButton(new RegExp(`^${sourceName}, `));
    await pressButton('Merge into another tag');
    await pressButton(new RegExp(`^${targetName}, `));
    await pressButton('Merge');
  }
  await pressButton('Back');
  await pressButton('Back');
}

beforeEach(async () => {
  const context = await createTestContext();
  await seedEvent(context, { title: 'Untagged' });
  await seedEvent(context, { title: 'Opera', tagNames: ['music'] });
  await seedEvent(context, { title: 'Arena show', tagNames: ['live'] });
  await seedEvent(context, { title: 'Club night', tagNames: ['gig'] });
  await renderApp(context);
  await pressButton('Tags');
  await pressControl('checkbox', /^#gig/);
  await pressButton('Close');
});

test('a tag filter follows its tag into a merge', async () => {
  await mergeTags(['gig', 'live']);

  await expectCardTitles(['Club night', 'Arena show']);
  expect(screen.getByRole('button', { name: 'Remove the #live filter' })).toBeOnTheScreen();
});

test('a tag filter follows two merges in a row', async () => {
  await mergeTags(['gig', 'live'], ['live', 'music']);

  await expectCardTitles(['Club night', 'Arena show', 'Opera']);
});

test('a tag filter keeps the target of a merge', async () => {
  await mergeTags(['music', 'gig']);

  await expectCardTitles(['Club night', 'Opera']);
});
