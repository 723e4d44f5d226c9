import { pressButton, pressControl } from '../../../test/screens/controls';
import { expectCardTitles } from '../../../test/screens/homeActions';
import { renderApp } from '../../../test/screens/renderApp';
import { createTestContext } from '../../../test/support/createTestContext';
import { seedEvent } from '../../../test/support/seedData';

test('five selected tags share one chip, which removes them all', async () => {
  const tagNames = ['live', 'rock', 'tokyo', 'friends', 'summer'];
  const context = await createTestContext();
  await seedEvent(context, { title: 'Picnic' });
  await seedEvent(context, { title: 'Arena show', tagNames });
  await renderApp(context);
  await pressButton('Tags');
  for (const name of tagNames) {
    await pressControl('checkbox', `#${name}, 1 event`);
  }
  await pressButton('Close');

  await pressButton('Remove the 5 tags filter');

  await expectCardTitles(['Arena show', 'Picnic']);
});
