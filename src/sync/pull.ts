import { Unreachable } from "@/account/http";

import { receive } from "./receive";
import { inPieces, type Round, updateLink } from "./round";
import { LINK } from "./state";
import { Page } from "./wire";

/** Reads all that is new on the server. Gives whether there was anything. */
export async function pull(round: Round): Promise<boolean> {
  const link = await round.database.read((db) => db.local(LINK));
  const isFirst = link.stage === "first-pull";
  let page = await fetchPage(round, link);
  const total = page.more && isFirst ? await round.countRows() : null;
  const isLong = page.more;
  let received = link.received;
  const isEmpty = page.changes.length === 0;
  if (isEmpty && !isFirst && page.head === link.head) return false;

  for (;;) {
    const { changes, head } = page;
    // The next page downloads while this one is stored. If storing fails, its outcome is of no interest.
    const next = page.more ? fetchPage(round, page) : undefined;
    next?.catch(() => undefined);
    await inPieces(round, round.strides.storing, changes.length, async (tx, start, end) => {
      if (isLong) round.report({ step: "receiving", done: received, total });
      await receive(tx, changes.slice(start, end));
      received += end - start;
      await updateLink(tx, { cursor: changes[end - 1]?.rev, head, received: isFirst ? received : 0 });
    });
    if (!next) break;
    page = await next;
  }
  const { cursor, head } = page;
  if (isFirst || page.changes.at(-1)?.rev !== cursor) {
    await round.database.write((tx) => updateLink(tx, { stage: "linked", cursor, head, received: 0 }));
  }
  return !isEmpty;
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
