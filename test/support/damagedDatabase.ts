import { createServiceContext } from '../../src/services/ServiceContext';
import { SqlJsDriver } from '../fakes/SqlJsDriver';
import type { TestContext } from './createTestContext';

const PAGE_SIZE_BYTES = 4096;

/** Page 1 has the file's header and the start of its schema. */
export const HEADER_PAGE_NUMBER = 1;

/** Resolves with the number of the first page of a table or an index. */
export async function readRootPageNumber(
  { sqlDriver }: TestContext,
  name: string,
): Promise<number> {
  const [row] = await sqlDriver.execute('SELECT rootpage FROM sqlite_schema WHERE name = ?', [
    name,
  ]);
  return Number(row?.rootpage);
}

/** Returns a context, not yet launched, on a copy of the database with one page zeroed. */
export function createDamagedContext(context: TestContext, pageNumber: number): TestContext {
  const fileBytes = context.sqlDriver.exportFile();
  fileBytes.fill(0, (pageNumber - 1) * PAGE_SIZE_BYTES, pageNumber * PAGE_SIZE_BYTES);
  const dependencies = { ...context, sqlDriver: new SqlJsDriver(fileBytes) };
  return Object.assign(dependencies, createServiceContext(dependencies));
}
