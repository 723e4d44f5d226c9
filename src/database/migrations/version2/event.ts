import type { Database } from '../../schema';
import { executeStatements } from '../executeStatements';
import { rebuildTable } from '../rebuildTable';

const DEFINITION = `(
  creationIndex INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  list TEXT NOT NULL CHECK (list IN ('went', 'want')),
  date TEXT CHECK (date IS date(date)),
  startTime TEXT CHECK (startTime GLOB '[0-2][0-9]:[0-5][0-9]'),
  timeKey TEXT NOT NULL GENERATED ALWAYS AS (coalesce(startTime, '')) STORED,
  endTime TEXT CHECK (endTime GLOB '[0-2][0-9]:[0-5][0-9]'),
  endDate TEXT CHECK (endDate IS date(endDate) AND endDate >= date),
  genreId TEXT REFERENCES genre (id) ON DELETE SET NULL,
  sortOrder INTEGER NOT NULL,
  mapDisplay INTEGER NOT NULL CHECK (mapDisplay IN (0, 1)),
  recurrenceId TEXT REFERENCES recurrence (id),
  parentEventId TEXT REFERENCES event (id) ON DELETE SET NULL,
  occurrenceDate TEXT CHECK (occurrenceDate IS date(occurrenceDate)),
  isModified INTEGER NOT NULL CHECK (isModified IN (0, 1)),
  importKey TEXT,
  tripId TEXT REFERENCES event (id) ON DELETE SET NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 100),
  searchText TEXT NOT NULL,
  importSnapshot TEXT,
  notes TEXT NOT NULL CHECK (length(notes) <= 5000),
  CHECK (date IS NOT NULL OR list = 'want'),
  CHECK (date IS NOT NULL OR coalesce(startTime, endDate, recurrenceId, tripId) IS NULL),
  CHECK (endTime IS NULL OR startTime IS NOT NULL),
  CHECK (occurrenceDate IS NULL OR recurrenceId IS NOT NULL)
) STRICT`;

/** A new column is NULL in each row, and a new repeating field is null in each series' template. */
export async function rebuildEventTable(transaction: Database): Promise<void> {
  await rebuildTable(transaction, { tableName: 'event', definition: DEFINITION });
  await executeStatements(transaction, [
    "UPDATE recurrence SET template = json_set(template, '$.endTime', NULL)",
    // A search and Insights read a whole list, and find these columns without a table lookup.
    'DROP INDEX eventByListAndDate',
    `CREATE INDEX eventByListAndDate
      ON event (list, date, timeKey, creationIndex, tripId, id, genreId, searchText)`,
    'CREATE INDEX eventByTrip ON event (tripId, date, timeKey) WHERE tripId IS NOT NULL',
  ]);
}
