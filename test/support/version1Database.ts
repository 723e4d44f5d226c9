import { readFileSync } from 'node:fs';

import { SqlJsDriver } from '../fakes/SqlJsDriver';

/** A driver for an in-memory copy of the populated database that version 1 wrote. */
export function createVersion1Driver(): SqlJsDriver {
  return new SqlJsDriver(readFileSync(`${__dirname}/../fixtures/version1/database.sqlite`));
}
