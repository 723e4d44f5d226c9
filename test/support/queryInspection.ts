import type { SqlDriver } from '../../src/interfaces/SqlDriver';

/** Runs `runOperation`, and resolves with each statement that it executed. */
export async function recordStatements(sqlDriver: SqlDriver, runOperation: () => Promise<unknown>) {
  const executeSpy = jest.spyOn(sqlDriver, 'execute');
  try {
    await runOperation();
    return executeSpy.mock.calls.map(([sql, parameters]) => ({ sql, parameters }));
  } finally {
    executeSpy.mockRestore();
  }
}

export async function countTransactions(
  sqlDriver: SqlDriver,
  runOperation: () => Promise<unknown>,
): Promise<number> {
  const statements = await recordStatements(sqlDriver, runOperation);
  return statements.filter(({ sql }) => sql === 'COMMIT').length;
}

/** Resolves with the steps of the operation's query plans, such as `SCAN event`. */
export async function explainQueries(
  sqlDriver: SqlDriver,
  runOperation: () => Promise<unknown>,
): Promise<string[]> {
  const steps: string[] = [];
  for (const { sql, parameters } of await recordStatements(sqlDriver, runOperation)) {
    const rows = await sqlDriver.execute(`EXPLAIN QUERY PLAN ${sql}`, parameters);
    steps.push(...rows.map(row => String(row.detail)));
  }
  return steps;
}

/** The names that a query plan gives to the results of subqueries. */
const SUBQUERY_STEP_PATTERN = /^(?:CO-ROUTINE|MATERIALIZE) (\S+)/;

/** Returns the steps that read a whole stored table or index. */
export function listTableScans(steps: readonly string[]): string[] {
  const subqueryNames = steps.flatMap(step => SUBQUERY_STEP_PATTERN.exec(step)?.[1] ?? []);
  return steps.filter(step => {
    const [verb, name = ''] = step.split(' ');
    return verb === 'SCAN' && !['json_each', 'CONSTANT', ...subqueryNames].includes(name);
  });
}

/** Rejects each statement that starts with `sqlPrefix`, until the returned spy is restored. */
export function failStatement(sqlDriver: SqlDriver, sqlPrefix: string) {
  const executeSql = sqlDriver.execute.bind(sqlDriver);
  return jest
    .spyOn(sqlDriver, 'execute')
    .mockImplementation((sql, parameters) =>
      sql.startsWith(sqlPrefix)
        ? Promise.reject(new Error(`${sqlPrefix} failed`))
        : executeSql(sql, parameters),
    );
}
