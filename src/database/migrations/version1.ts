import type { Database } from '../schema';
import { executeStatements } from './executeStatements';
import { VERSION_1_GENRES } from './version1Genres';

const STATEMENTS = [
  `CREATE TABLE genre (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
    iconKey TEXT NOT NULL,
    builtIn INTEGER NOT NULL CHECK (builtIn IN (0, 1))
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE tag (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
    nameKey TEXT NOT NULL UNIQUE,
    searchText TEXT NOT NULL
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE recurrence (
    id TEXT NOT NULL PRIMARY KEY,
    lineageId TEXT NOT NULL,
    freq TEXT NOT NULL CHECK (freq IN ('weekly', 'monthly', 'yearly')),
    interval INTEGER NOT NULL CHECK (interval BETWEEN 1 AND 12),
    until TEXT CHECK (until IS date(until)),
    startDate TEXT NOT NULL CHECK (startDate IS date(startDate)),
    lastGeneratedDate TEXT NOT NULL CHECK (lastGeneratedDate IS date(lastGeneratedDate)),
    excludedDates TEXT NOT NULL CHECK (json_valid(excludedDates)),
    template TEXT NOT NULL CHECK (json_valid(template))
  ) STRICT`,
  'CREATE INDEX recurrenceByLineage ON recurrence (lineageId)',
  'CREATE INDEX recurrenceByUntil ON recurrence (until)',

  `CREATE TABLE event (
    creationIndex INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    list TEXT NOT NULL CHECK (list IN ('went', 'want')),
    date TEXT NOT NULL CHECK (date IS date(date)),
    startTime TEXT CHECK (startTime GLOB '[0-2][0-9]:[0-5][0-9]'),
    timeKey TEXT NOT NULL GENERATED ALWAYS AS (coalesce(startTime, '')) STORED,
    endDate TEXT CHECK (endDate IS date(endDate) AND endDate >= date),
    genreId TEXT REFERENCES genre (id) ON DELETE SET NULL,
    sortOrder INTEGER NOT NULL,
    mapDisplay INTEGER NOT NULL CHECK (mapDisplay IN (0, 1)),
    recurrenceId TEXT REFERENCES recurrence (id),
    parentEventId TEXT REFERENCES event (id) ON DELETE SET NULL,
    occurrenceDate TEXT CHECK (occurrenceDate IS date(occurrenceDate)),
    isModified INTEGER NOT NULL CHECK (isModified IN (0, 1)),
    importKey TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 100),
    searchText TEXT NOT NULL,
    notes TEXT NOT NULL CHECK (length(notes) <= 5000),
    CHECK ((recurrenceId IS NULL) = (occurrenceDate IS NULL))
  ) STRICT`,
  // Every index ends with the rowid, so these three also order by creationIndex.
  'CREATE INDEX eventByDate ON event (date, timeKey)',
  'CREATE INDEX eventByListAndDate ON event (list, date, timeKey)',
  'CREATE INDEX eventByGenre ON event (genreId, date, timeKey)',
  'CREATE INDEX eventBySortOrder ON event (list, sortOrder)',
  'CREATE INDEX eventByEndDate ON event (endDate, date) WHERE endDate IS NOT NULL',
  'CREATE INDEX eventByMonthAndDay ON event (substr(date, 6))',
  'CREATE INDEX eventByParent ON event (parentEventId) WHERE parentEventId IS NOT NULL',
  'CREATE INDEX eventByImportKey ON event (importKey) WHERE importKey IS NOT NULL',
  `CREATE UNIQUE INDEX eventByOccurrence ON event (recurrenceId, occurrenceDate)
    WHERE recurrenceId IS NOT NULL`,

  // The child tables are clustered by eventId, so one lookup finds all the rows of an event.
  `CREATE TABLE eventTag (
    eventId TEXT NOT NULL REFERENCES event (id) ON DELETE CASCADE,
    tagId TEXT NOT NULL REFERENCES tag (id) ON DELETE CASCADE,
    "order" INTEGER NOT NULL CHECK ("order" >= 0),
    PRIMARY KEY (eventId, tagId)
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX eventTagByTag ON eventTag (tagId)',

  `CREATE TABLE photo (
    eventId TEXT NOT NULL REFERENCES event (id) ON DELETE CASCADE,
    "order" INTEGER NOT NULL CHECK ("order" BETWEEN 0 AND 19),
    id TEXT NOT NULL UNIQUE,
    fileUri TEXT NOT NULL,
    thumbnailUri TEXT NOT NULL,
    width INTEGER NOT NULL CHECK (width > 0),
    height INTEGER NOT NULL CHECK (height > 0),
    PRIMARY KEY (eventId, "order")
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE budgetItem (
    eventId TEXT NOT NULL REFERENCES event (id) ON DELETE CASCADE,
    "order" INTEGER NOT NULL CHECK ("order" >= 0),
    id TEXT NOT NULL UNIQUE,
    category TEXT NOT NULL
      CHECK (category IN ('ticket', 'transport', 'food', 'lodging', 'goods', 'other')),
    label TEXT NOT NULL,
    budgetMinor INTEGER NOT NULL CHECK (budgetMinor BETWEEN 0 AND 99999999),
    actualMinor INTEGER CHECK (actualMinor BETWEEN 0 AND 99999999),
    currency TEXT NOT NULL CHECK (length(currency) = 3),
    templateItemId TEXT,
    PRIMARY KEY (eventId, "order")
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE destination (
    eventId TEXT NOT NULL REFERENCES event (id) ON DELETE CASCADE,
    "order" INTEGER NOT NULL CHECK ("order" >= 0),
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL CHECK (name <> ''),
    searchText TEXT NOT NULL,
    query TEXT NOT NULL,
    address TEXT,
    lat REAL CHECK (lat BETWEEN -90 AND 90),
    lng REAL CHECK (lng BETWEEN -180 AND 180),
    PRIMARY KEY (eventId, "order"),
    CHECK ((lat IS NULL) = (lng IS NULL))
  ) STRICT, WITHOUT ROWID`,
  // Covering, because SQLite otherwise looks up the row of every entry that suggestions scan.
  `CREATE INDEX destinationBySearchText
    ON destination (searchText, address, name, query, lat, lng)`,

  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    reminderEnabled INTEGER NOT NULL CHECK (reminderEnabled IN (0, 1)),
    reminderTime TEXT NOT NULL CHECK (reminderTime GLOB '[0-2][0-9]:[0-5][0-9]'),
    currency TEXT NOT NULL CHECK (length(currency) = 3),
    addressSearchCount INTEGER NOT NULL CHECK (addressSearchCount >= 0),
    routeUnits TEXT NOT NULL CHECK (routeUnits IN ('km', 'mi')),
    lastBackupAt TEXT,
    wentSortMode TEXT NOT NULL CHECK (wentSortMode IN ('date', 'custom')),
    wantSortMode TEXT NOT NULL CHECK (wantSortMode IN ('date', 'custom')),
    appearance TEXT NOT NULL CHECK (appearance IN ('system', 'light', 'dark')),
    language TEXT NOT NULL,
    isGestureHintDismissed INTEGER NOT NULL CHECK (isGestureHintDismissed IN (0, 1)),
    onThisDayDismissedDate TEXT,
    addressServerUrl TEXT,
    routeServerUrl TEXT
  ) STRICT`,
];

/** Creates every table and inserts the built-in genres. */
export async function migrateToVersion1(transaction: Database): Promise<void> {
  await executeStatements(transaction, STATEMENTS);
  await transaction
    .insertInto('genre')
    .values(VERSION_1_GENRES.map(([id, name, iconKey]) => ({ id, name, iconKey, builtIn: 1 })))
    .execute();
}
