/**
 * There are no foreign keys, because synced rows may arrive before the rows that they name.
 * The values of `layer` are named in derived/layers.ts: those below 2 are open, and 2 is done.
 */
export const FIRST_SCHEMA = `
CREATE TABLE task (
  n INTEGER PRIMARY KEY,
  id TEXT NOT NULL,
  -- Derived by task-writer.ts, and neither synced nor exported.
  groupId INTEGER,
  layer INTEGER,
  nested INTEGER NOT NULL,
  looped INTEGER NOT NULL,
  asleep INTEGER NOT NULL,
  overdue INTEGER NOT NULL,
  deadline INTEGER,
  -- The record.
  parentId TEXT,
  status TEXT NOT NULL,
  dueAt TEXT,
  snoozedUntil INTEGER,
  repeat TEXT,
  manualBias REAL NOT NULL,
  sortKey REAL NOT NULL,
  movedAt INTEGER,
  createdAt INTEGER NOT NULL,
  completedAt INTEGER,
  updatedAt INTEGER NOT NULL,
  deletedAt INTEGER,
  stamps TEXT NOT NULL,
  pending INTEGER NOT NULL,
  rev TEXT,
  base TEXT,
  extra TEXT,
  text TEXT NOT NULL,
  notes TEXT NOT NULL
);
CREATE INDEX taskByParent ON task (parentId, nested, layer, overdue) WHERE parentId IS NOT NULL;
CREATE INDEX taskByDeadline ON task (overdue, deadline, sortKey, asleep, snoozedUntil) WHERE deadline IS NOT NULL AND layer < 2;
CREATE INDEX taskBySnooze ON task (asleep, snoozedUntil, deadline) WHERE snoozedUntil IS NOT NULL AND layer < 2;
CREATE INDEX taskByMove ON task (movedAt) WHERE movedAt IS NOT NULL AND layer < 2;
CREATE INDEX taskByCompletion ON task (completedAt DESC) WHERE layer = 2;
CREATE INDEX doneByDeadline ON task (deadline) WHERE deadline IS NOT NULL AND layer = 2;
-- On id, or a query that unites these ids with others would rather read every task in the order of the id index.
CREATE INDEX taskLooped ON task (id) WHERE looped;
CREATE INDEX taskPending ON task (pending) WHERE pending;
CREATE INDEX taskDeleted ON task (deletedAt) WHERE deletedAt IS NOT NULL;

-- Tasks that share keywords, bias and overdue state share a score, so a lesson rewrites groups and not tasks.
CREATE TABLE taskGroup (
  id INTEGER PRIMARY KEY,
  key TEXT NOT NULL UNIQUE,
  score INTEGER NOT NULL,
  listed INTEGER NOT NULL,
  open INTEGER NOT NULL,
  live INTEGER NOT NULL
);
CREATE INDEX groupByScore ON taskGroup (score, listed, open) WHERE open > 0;

CREATE TABLE groupKeyword (keyword TEXT NOT NULL, groupId INTEGER NOT NULL, PRIMARY KEY (keyword, groupId)) WITHOUT ROWID;
CREATE INDEX keywordByGroup ON groupKeyword (groupId);
CREATE TRIGGER linkGroup AFTER INSERT ON taskGroup BEGIN
  INSERT INTO groupKeyword SELECT value, new.id FROM json_each(new.key, '$[0]');
END;
CREATE TRIGGER unlinkGroup AFTER DELETE ON taskGroup BEGIN
  DELETE FROM groupKeyword WHERE groupId = old.id;
END;
CREATE VIEW taskKeyword AS
  SELECT k.keyword AS keyword, t.n AS task FROM groupKeyword k CROSS JOIN task t ON t.groupId = k.groupId;

CREATE TABLE taskTag (tag TEXT NOT NULL, task INTEGER NOT NULL, PRIMARY KEY (tag, task)) WITHOUT ROWID;

-- Text and notes as search compares them, apart from the task so that a scan reads little else.
CREATE TABLE taskWords (task INTEGER PRIMARY KEY, words TEXT NOT NULL);

CREATE TABLE keyword (
  id TEXT NOT NULL UNIQUE,
  name TEXT NOT NULL,
  elevation REAL NOT NULL,
  tracked INTEGER NOT NULL,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  deletedAt INTEGER,
  stamps TEXT NOT NULL,
  pending INTEGER NOT NULL,
  rev TEXT,
  base TEXT,
  extra TEXT
);
CREATE INDEX keywordPending ON keyword (pending) WHERE pending;
CREATE INDEX keywordDeleted ON keyword (deletedAt) WHERE deletedAt IS NOT NULL;

CREATE TABLE tag (
  id TEXT NOT NULL UNIQUE,
  name TEXT NOT NULL,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  deletedAt INTEGER,
  stamps TEXT NOT NULL,
  pending INTEGER NOT NULL,
  rev TEXT,
  base TEXT,
  extra TEXT
);
CREATE INDEX tagPending ON tag (pending) WHERE pending;
CREATE INDEX tagDeleted ON tag (deletedAt) WHERE deletedAt IS NOT NULL;

CREATE TABLE savedView (
  id TEXT NOT NULL UNIQUE,
  name TEXT NOT NULL,
  filter TEXT NOT NULL,
  position REAL NOT NULL,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  deletedAt INTEGER,
  stamps TEXT NOT NULL,
  pending INTEGER NOT NULL,
  rev TEXT,
  base TEXT,
  extra TEXT
);
CREATE INDEX savedViewPending ON savedView (pending) WHERE pending;
CREATE INDEX savedViewDeleted ON savedView (deletedAt) WHERE deletedAt IS NOT NULL;

CREATE TABLE activityEvent (
  id TEXT NOT NULL,
  type TEXT NOT NULL,
  taskId TEXT,
  at INTEGER NOT NULL,
  localHour INTEGER NOT NULL,
  weekday INTEGER NOT NULL,
  detail TEXT,
  updatedAt INTEGER NOT NULL,
  deletedAt INTEGER,
  stamps TEXT NOT NULL,
  pending INTEGER NOT NULL,
  rev TEXT,
  base TEXT,
  extra TEXT
);
CREATE INDEX activityEventPending ON activityEvent (pending) WHERE pending;
CREATE INDEX activityEventDeleted ON activityEvent (deletedAt) WHERE deletedAt IS NOT NULL;

-- Totals for Insights, derived from open tasks and from events. A slot is a quarter of an hour since 1970.
CREATE TABLE activitySlot (slot INTEGER PRIMARY KEY, completed INTEGER NOT NULL, opened INTEGER NOT NULL);
CREATE TABLE activityHour (hourOfWeek INTEGER PRIMARY KEY, completed INTEGER NOT NULL);

CREATE TABLE textCopy (
  id TEXT NOT NULL UNIQUE,
  taskId TEXT NOT NULL,
  field TEXT NOT NULL,
  value TEXT NOT NULL,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  deletedAt INTEGER,
  stamps TEXT NOT NULL,
  pending INTEGER NOT NULL,
  rev TEXT,
  base TEXT,
  extra TEXT
);
CREATE INDEX copyByTask ON textCopy (taskId);
CREATE INDEX textCopyPending ON textCopy (pending) WHERE pending;
CREATE INDEX textCopyDeleted ON textCopy (deletedAt) WHERE deletedAt IS NOT NULL;

-- What is left of a record that was purged before its delete reached a server.
CREATE TABLE unsentDelete (
  tableName TEXT NOT NULL,
  id TEXT NOT NULL,
  deletedAt INTEGER NOT NULL,
  rev TEXT,
  PRIMARY KEY (tableName, id)
) WITHOUT ROWID;

-- Values that belong to this device, as JSON.
CREATE TABLE localValue (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;

CREATE UNIQUE INDEX taskById ON task (id);
CREATE INDEX taskByRank ON task (groupId, layer, sortKey, createdAt DESC, id, asleep);
CREATE UNIQUE INDEX eventById ON activityEvent (id);
CREATE INDEX eventByType ON activityEvent (type, at) WHERE deletedAt IS NULL;
CREATE INDEX eventByTask ON activityEvent (taskId) WHERE deletedAt IS NULL AND (type = 'created' OR type = 'completed' OR type = 'reopened' OR type = 'deleted' OR type = 'restored');
`;
