import { renderHook, waitFor } from '@testing-library/react-native';
import { sql } from 'kysely';

import { performAction } from '../../test/screens/controls';
import { createTestContext } from '../../test/support/createTestContext';
import { recordStatements } from '../../test/support/queryInspection';
import { ServiceProvider } from '../context/ServiceProvider';
import { useUpdateSettings } from './settings';
import { useDatabaseQuery } from './useDatabaseQuery';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

function Wrapper({ children }) {
  return <ServiceProvider dependencies={context}>{children}</ServiceProvider>;
}

test('a query that reads the settings table follows a settings change', async () => {
  const readCurrency = async database =>
    (await sql`SELECT currency FROM settings`.execute(database)).rows[0].currency;
  const { result } = renderHook(
    () => ({
      currency: useDatabaseQuery(['currency'], readCurrency).data,
      updateSettings: useUpdateSettings().mutate,
    }),
    { wrapper: Wrapper },
  );
  await waitFor(() => expect(result.current.currency).toBe('JPY'));

  await performAction(() => result.current.updateSettings({ currency: 'EUR' }));

  expect(result.current.currency).toBe('EUR');
});

test('a query that a new key has superseded runs no further statement', async () => {
  let resumeReads;
  const resumption = new Promise(resolve => (resumeReads = resolve));
  async function selectText(database, text) {
    await resumption;
    return sql`SELECT ${text}`.execute(database);
  }
  const { rerender } = renderHook(
    text => useDatabaseQuery([text], database => selectText(database, text)),
    { wrapper: Wrapper, initialProps: 'old' },
  );
  rerender('new');

  const statements = await recordStatements(context.sqlDriver, () => performAction(resumeReads));

  expect(statements.flatMap(statement => statement.parameters)).toEqual(['new']);
});
