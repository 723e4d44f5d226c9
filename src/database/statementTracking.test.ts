import { sql } from 'kysely';

import { createTestContext } from '../../test/support/createTestContext';
import { seedEvent } from '../../test/support/seedData';
import { updateSettings } from './repositories/settingsRepository';

let context;

beforeEach(async () => {
  context = await createTestContext();
  context.changeTracker.consumeScope();
});

function changeSettings() {
  return updateSettings(context.database, { currency: 'EUR' });
}

test('a write to the settings alone has the scope "settings"', async () => {
  await changeSettings();

  expect(context.changeTracker.consumeScope()).toBe('settings');
});

test('a read does not widen the scope', async () => {
  await changeSettings();
  await context.database.selectFrom('event').select('updatedAt').execute();

  expect(context.changeTracker.consumeScope()).toBe('settings');
});

test('a later write to the settings does not narrow the scope', async () => {
  await seedEvent(context);
  await changeSettings();

  expect(context.changeTracker.consumeScope()).toBe('all');
});

test('a write in raw SQL widens the scope', async () => {
  await changeSettings();
  await sql`WITH unused AS (SELECT id FROM tag) DELETE FROM tag WHERE id IN unused`.execute(
    context.database,
  );

  expect(context.changeTracker.consumeScope()).toBe('all');
});

test('a change without a recorded write has the scope "all"', () => {
  expect(context.changeTracker.consumeScope()).toBe('all');
});
