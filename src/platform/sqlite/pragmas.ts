/** A commit is on disk before it is reported, and the indexes of a large workspace stay in memory. */
const EVERYWHERE = "PRAGMA synchronous = FULL; PRAGMA cache_size = -32768; PRAGMA temp_store = MEMORY;";
/** It takes effect only in an empty file, so it precedes the journal mode, which writes the first page. */
const PAGE_SIZE = "PRAGMA page_size = 8192;";

/** For phones and Node. */
export const WAL_PRAGMAS = `${PAGE_SIZE} PRAGMA journal_mode = WAL; PRAGMA journal_size_limit = 10000000; ${EVERYWHERE}`;

/**
 * One tab has the file to itself, so it can keep its lock, and a journal file that need not grow again for each commit.
 * A page ends without closing the database, so a write-ahead log would be read through again at every start.
 */
export const BROWSER_PRAGMAS = `${PAGE_SIZE} PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = PERSIST;
  PRAGMA journal_size_limit = 2000000; ${EVERYWHERE}`;

/** Neither reads the file. With the first, SQLite accepts a file that is cut short or whose schema is partly lost. */
export const SALVAGE_PRAGMAS = "PRAGMA writable_schema = ON; PRAGMA temp_store = MEMORY;";
