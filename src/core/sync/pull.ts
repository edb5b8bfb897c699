import { raw } from "sql-template-tag";

import { Unreachable } from "@/core/account/http";
import type { Database } from "@/core/db/engine/database";

import { receive } from "./receive";
import { inPieces, type SyncRun, type Rows, updateLink } from "./sync-run";
import { LINK } from "./state";
import { retryRefusedByOthers } from "./upgrades";
import { Page } from "./wire";

const MOST_PAGES_AHEAD = 10;
/** The pages that a phone's write-ahead log holds before they are copied to the database. The first is SQLite's own. */
const LOG_PAGES = { usual: 1000, inBulk: 4000 };

/** Reads all that is new on the server. Gives whether that changed anything here. */
export async function pull(run: SyncRun): Promise<boolean> {
  const link = await run.database.read((db) => db.local(LINK));
  const isFirst = link.stage === "first-pull";
  const first = await fetchPage(run, link);
  const hasRetries = await retryRefusedByOthers(run.database, first.schema);
  const isLong = first.more;
  const total = isLong && isFirst ? await run.countRows() : null;
  let received = link.received;
  const isEmpty = first.changes.length === 0;
  if (isEmpty && !isFirst && first.head === link.head) return hasRetries;

  const rowsOf = ({ changes, head }: Page): Rows => ({
    count: changes.length,
    async work(tx, start, end) {
      if (isLong) run.report({ step: "receiving", done: received, total });
      await receive(tx, changes.slice(start, end), run.history);
      received += end - start;
      await updateLink(tx, { cursor: changes[end - 1]?.rev, head, received: isFirst ? received : 0 });
    },
  });
  const store = (): Promise<Page> => storeFrom(run, first, rowsOf);
  const { changes, cursor, head } = await (isLong ? withLongLog(run.database, store) : store());
  if (isFirst || changes.at(-1)?.rev !== cursor) {
    await run.database.write((tx) => updateLink(tx, { stage: "linked", cursor, head, received: 0 }));
  }
  return hasRetries || !isEmpty;
}

/**
 * For a run of large commits, each of which rewrites most index pages: a longer log copies those less often. It is not
 * the rule, because a start after the app was killed reads the whole log.
 */
async function withLongLog<Result>(database: Database, work: () => Promise<Result>): Promise<Result> {
  const limitTo = (pages: number): Promise<void> =>
    database.write((tx) => tx.run(raw(`PRAGMA wal_autocheckpoint = ${pages}`)));
  await limitTo(LOG_PAGES.inBulk);
  return work().finally(() => limitTo(LOG_PAGES.usual));
}

/** Stores a page and all that follow it. Gives the last. */
async function storeFrom(run: SyncRun, first: Page, rowsOf: (page: Page) => Rows): Promise<Page> {
  let page = first;
  for (let pages = [page]; pages.length > 0;) {
    page = pages.at(-1) ?? page;
    let isStoring = true;
    const ahead = fetchAhead(run, page, () => isStoring);
    await inPieces(run, run.batchSizes.storing, pages.map(rowsOf)).finally(() => (isStoring = false));
    const { fetched, failure } = await ahead;
    if (failure) {
      await inPieces(run, run.batchSizes.storing, fetched.map(rowsOf));
      throw failure.error;
    }
    pages = fetched;
  }
  return page;
}

/** Downloads the pages after one while others are being stored: at least one, if there is any. It never rejects. */
async function fetchAhead(
  run: SyncRun,
  after: Page,
  isStoring: () => boolean,
): Promise<{ fetched: Page[]; failure?: { error: unknown } }> {
  const fetched: Page[] = [];
  try {
    for (let page = after; page.more && fetched.length < MOST_PAGES_AHEAD;) {
      fetched.push((page = await fetchPage(run, page)));
      if (!isStoring()) break;
    }
    return { fetched };
  } catch (error) {
    return { fetched, failure: { error } };
  }
}

async function fetchPage(
  run: SyncRun,
  { cursor, head }: { cursor: string | null; head: string | null },
): Promise<Page> {
  const batchSize = run.batchSizes.page;
  const [limit, began] = [batchSize.rows, run.now()];
  try {
    const query = { since: cursor ?? undefined, head: head ?? undefined, limit };
    const page = await run.call({ path: "/sync", query, answer: Page });
    if (page.more) batchSize.took(page.changes.length, run.now() - began);
    return page;
  } catch (error) {
    if (error instanceof Unreachable && error.tooMuch) batchSize.failedWith(limit);
    throw error;
  }
}
