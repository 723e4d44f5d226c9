import { screen } from '@testing-library/react-native';

import { buildRule } from '../../../test/builders/events';
import { pressButton } from '../../../test/screens/controls';
import { renderApp } from '../../../test/screens/renderApp';
import { enterForeground } from '../../../test/screens/systemEvents';
import { createTestContext, type TestContext } from '../../../test/support/createTestContext';
import { readAllEvents, seedEvent } from '../../../test/support/seedData';
import * as changeSetRepository from '../../database/repositories/changeSetRepository';

const QUESTION = { name: 'Is today 9 Jan 2099?' };

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  await seedEvent(context, { recurrence: buildRule({ freq: 'yearly' }) });
  await renderApp(context);
  context.clock.setCurrentTime('2099-01-09T09:00');
  await enterForeground();
  await screen.findByRole('heading', QUESTION);
});

test('adds the missing events once the date is confirmed', async () => {
  await pressButton('Add missing events');

  expect(await screen.findByRole('status')).toHaveTextContent('72 events added to Want');
  expect((await readAllEvents(context)).at(-1)?.date).toBe('2100-01-09');
});

test('after Not now, neither adds events nor asks again on foreground', async () => {
  await pressButton('Not now');

  await enterForeground();

  expect(await readAllEvents(context)).toHaveLength(2);
  expect(screen.queryByRole('heading', QUESTION)).not.toBeOnTheScreen();
});

test('shows an error when a series cannot be extended', async () => {
  jest.spyOn(changeSetRepository, 'applyChangeSet').mockRejectedValueOnce(new Error('disk full'));

  await pressButton('Add missing events');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^Some events could not be added/);
});
