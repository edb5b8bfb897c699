import { Unreachable } from "@/account/http";
import { withLongLog } from "@/db/bulk";

import { receive } from "./receive";
import { inPieces, type Round, type Rows, updateLink } from "./round";
import { LINK } from "./state";
import { Page } from "./wire";

const MOST_PAGES_AHEAD = 10;

/** Reads all that is new on the server. Gives whether there was anything. */
export async function pull(round: Round): Promise<boolean> {
  const link = await round.database.read((db) => db.local(LINK));
  const isFirst = link.stage === "first-pull";
  const first = await fetchPage(round, link);
  const isLong = first.more;
  const total = isLong && isFirst ? await round.countRows() : null;
  let received = link.received;
  const isEmpty = first.changes.length === 0;
  if (isEmpty && !isFirst && first.head === link.head) return false;

  const rowsOf = ({ changes, head }: Page): Rows => ({
    count: changes.length,
    async work(tx, start, end) {
      if (isLong) round.report({ step: "receiving", done: received, total });
      await receive(tx, changes.slice(start, end));
      received += end - start;
      await updateLink(tx, { cursor: changes[end - 1]?.rev, head, received: isFirst ? received : 0 });
    },
  });
  const store = (): Promise<Page> => storeFrom(round, first, rowsOf);
  const { changes, cursor, head } = await (isLong ? withLongLog(round.database, store) : store());
  if (isFirst || changes.at(-1)?.rev !== cursor) {
    await round.database.write((tx) => updateLink(tx, { stage: "linked", cursor, head, received: 0 }));
  }
  return !isEmpty;
}

/** Stores a page and all that follow it. Gives the last. */
async function storeFrom(round: Round, first: Page, rowsOf: (page: Page) => Rows): Promise<Page> {
  let page = first;
  for (let pages = [page]; pages.length > 0;) {
    page = pages.at(-1) ?? page;
    let isStoring = true;
    const ahead = fetchAhead(round, page, () => isStoring);
    await inPieces(round, round.strides.storing, pages.map(rowsOf)).finally(() => (isStoring = false));
    const { fetched, failure } = await ahead;
    if (failure) {
      await inPieces(round, round.strides.storing, fetched.map(rowsOf));
      throw failure.error;
    }
    pages = fetched;
  }
  return page;
}

/** Downloads the pages after one while others are being stored: at least one, if there is any. It never rejects. */
async function fetchAhead(
  round: Round,
  after: Page,
  isStoring: () => boolean,
): Promise<{ fetched: Page[]; failure?: { error: unknown } }> {
  const fetched: Page[] = [];
  try {
    for (let page = after; page.more && fetched.length < MOST_PAGES_AHEAD;) {
      fetched.push((page = await fetchPage(round, page)));
      if (!isStoring()) break;
    }
    return { fetched };
  } catch (error) {
    return { fetched, failure: { error } };
  }
}

async function fetchPage(
  round: Round,
  { cursor, head }: { cursor: string | null; head: string | null },
): Promise<Page> {
  const stride = round.strides.page;
  const [limit, began] = [stride.rows, round.now()];
  try {
    const query = { since: cursor ?? undefined, head: head ?? undefined, limit };
    const page = await round.call({ path: "/sync", query, answer: Page });
    if (page.more) stride.took(page.changes.length, round.now() - began);
    return page;
  } catch (error) {
    if (error instanceof Unreachable && error.tooMuch) stride.failedWith(limit);
    throw error;
  }
}
