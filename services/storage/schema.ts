/**
 * Each entry takes the database up one format version, which SQLite keeps in
 * `user_version`. A released entry never changes.
 */
export const MIGRATIONS: string[] = [
  `
  CREATE TABLE bookmarks (
    id TEXT PRIMARY KEY,
    documentId TEXT NOT NULL,
    name TEXT NOT NULL,
    page INTEGER NOT NULL,
    zoom REAL NOT NULL,
    offsetX REAL NOT NULL,
    offsetY REAL NOT NULL,
    fitWidth REAL,
    createdAt INTEGER NOT NULL
  );
  CREATE INDEX bookmarksByDocument ON bookmarks (documentId);

  CREATE TABLE strokes (
    id TEXT PRIMARY KEY,
    ownerId TEXT NOT NULL,
    pageIndex INTEGER NOT NULL,
    tool TEXT NOT NULL,
    colorHex TEXT NOT NULL,
    widthMm REAL NOT NULL,
    points TEXT NOT NULL,
    createdAt INTEGER NOT NULL
  );
  CREATE INDEX strokesByPage ON strokes (ownerId, pageIndex);

  CREATE TABLE markups (
    id TEXT PRIMARY KEY,
    documentId TEXT NOT NULL,
    pageIndex INTEGER NOT NULL,
    kind TEXT NOT NULL,
    quads TEXT NOT NULL,
    textStart INTEGER NOT NULL,
    textEnd INTEGER NOT NULL,
    quotedText TEXT,
    noteText TEXT,
    colorHex TEXT NOT NULL,
    createdAt INTEGER NOT NULL
  );
  CREATE INDEX markupsByPage ON markups (documentId, pageIndex);

  CREATE TABLE notebookPages (
    id TEXT PRIMARY KEY,
    notebookId TEXT NOT NULL,
    place INTEGER NOT NULL,
    template TEXT NOT NULL,
    imageUri TEXT,
    width REAL NOT NULL,
    height REAL NOT NULL
  );
  CREATE INDEX pagesByNotebook ON notebookPages (notebookId, place);

  CREATE TABLE syncServers (
    id TEXT PRIMARY KEY,
    url TEXT NOT NULL,
    username TEXT NOT NULL,
    passwordRef TEXT NOT NULL,
    remotePath TEXT NOT NULL,
    localFolderId TEXT,
    schedule TEXT NOT NULL,
    isPaused INTEGER NOT NULL DEFAULT 0,
    lastRunAt INTEGER,
    status TEXT NOT NULL,
    lastError TEXT
  );

  CREATE TABLE remoteItems (
    id TEXT PRIMARY KEY,
    serverId TEXT NOT NULL REFERENCES syncServers ON DELETE CASCADE,
    href TEXT NOT NULL,
    etag TEXT,
    lastModified INTEGER,
    sizeBytes INTEGER,
    localDocId TEXT NOT NULL,
    UNIQUE (serverId, href)
  );

  CREATE TABLE syncRuns (
    id TEXT PRIMARY KEY,
    serverId TEXT NOT NULL REFERENCES syncServers ON DELETE CASCADE,
    startedAt INTEGER NOT NULL,
    finishedAt INTEGER NOT NULL,
    downloaded INTEGER NOT NULL,
    skipped INTEGER NOT NULL,
    failed INTEGER NOT NULL,
    message TEXT
  );
  `,
  `
  CREATE TABLE indexBackup (
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    record TEXT,
    PRIMARY KEY (kind, id)
  );

  CREATE TABLE orphanFiles (
    path TEXT PRIMARY KEY,
    launch TEXT NOT NULL,
    documentId TEXT,
    name TEXT
  );

  CREATE TABLE unsettledNotebooks (id TEXT PRIMARY KEY);

  ALTER TABLE bookmarks ADD COLUMN fit TEXT NOT NULL DEFAULT 'null';
  UPDATE bookmarks SET fit = '"width"' WHERE fitWidth IS NOT NULL;
  ALTER TABLE bookmarks DROP COLUMN fitWidth;

  ALTER TABLE markups ADD COLUMN isQuoteFinal INTEGER NOT NULL DEFAULT 0;

  -- Format 1 has a stroke on the page where it began. It goes to the notebook page
  -- that holds its middle, and keeps its place on screen. Pages lay 10 points apart.
  WITH strays AS MATERIALIZED (
    SELECT strokes.id, home.id AS homeId, (home.width - page.width) / 2 AS byX,
      iif(home.place > page.place, -page.height - 10, home.height + 10) AS byY
    FROM strokes
    JOIN notebookPages page ON page.id = strokes.ownerId
    JOIN notebookPages home ON home.notebookId = page.notebookId
      AND home.place = page.place + (
        SELECT (middle > page.height + 5) - (middle < -5) FROM (
          SELECT (min(value ->> 'y') + max(value ->> 'y')) / 2.0 AS middle
          FROM json_each(iif(json_valid(points), points, '[]'))))
    WHERE home.id != page.id
  )
  UPDATE strokes SET ownerId = homeId, points = (
    SELECT json_group_array(json_set(value,
      '$.x', round((value ->> 'x') + byX, 2),
      '$.y', round((value ->> 'y') + byY, 2)))
    FROM json_each(points))
  FROM strays WHERE strays.id = strokes.id;
  `,
]

/** One number for SQLite and MMKV. A change to MMKV alone adds an empty migration. */
export const FORMAT = MIGRATIONS.length
