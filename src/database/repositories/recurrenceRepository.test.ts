import { sql } from 'kysely';

import { buildRule } from '../../../test/builders/events';
import { createTestContext } from '../../../test/support/createTestContext';
import { seedEvent } from '../../../test/support/seedData';
import { getRecurrence } from './recurrenceRepository';

test('rejects a stored template that lacks a field', async () => {
  const context = await createTestContext();
  await seedEvent(context, { date: '2027-03-01', recurrence: buildRule({ until: '2027-03-15' }) });
  const { id } = await context.database
    .updateTable('recurrence')
    .set({ template: sql`json_remove(template, '$.notes')` })
    .returning('id')
    .executeTakeFirstOrThrow();

  await expect(getRecurrence(context.database, id)).rejects.toMatchObject({
    issues: [{ path: ['notes'] }],
  });
});
