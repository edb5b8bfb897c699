import { deadlineOf } from "@/core/domain/dates/due";
import { searchable } from "@/core/domain/records/filter";
import { scoreOf } from "@/core/domain/ranking/score";
import { namesIn } from "@/core/domain/text/tokens";
import { attachments } from "@/core/domain/records/tree";

import type { Device } from "./workspace";

/** Works out from the records alone all that the database derives, and expects the database to agree. */
export async function expectCachesRight({ workspace, connection, clock, rows }: Device) {
  const all = (sql: string) => connection.sqlite.prepare(sql).all() as Record<string, never>[];
  const ids = all("SELECT id FROM task").map(({ id }) => id);
  const tasks = await workspace.read((db) => db.get("task", ids));
  const live = tasks.filter(({ deletedAt }) => deletedAt === null);
  const attached = attachments(new Map(tasks.map((task) => [task.id, task])));
  const { elevations, byName } = workspace.database.keywords;

  const ranked = live
    .filter(({ status }) => status === "open")
    .map((task) => {
      const overdue = task.dueAt !== null && deadlineOf(task.dueAt) < clock.now;
      const score = scoreOf({ keywords: namesIn(task.text).keyword, manualBias: task.manualBias, overdue }, elevations);
      return { ...task, score, under: attached.get(task.id) === "nested" ? task.parentId : null };
    })
    .sort((a, b) => b.score - a.score || a.sortKey - b.sortKey || b.createdAt - a.createdAt || (a.id < b.id ? -1 : 1));
  const isListed = ({ snoozedUntil, text }: (typeof ranked)[number]) =>
    (snoozedUntil ?? 0) <= clock.now && !namesIn(text).keyword.some((name) => byName.get(name)?.parks);
  const idAndScore = (list: { id: string; score: number | null }[]) => list.map(({ id, score }) => [id, score]);
  for (const parent of new Set([null, ...ranked.map(({ under }) => under)])) {
    const shown = ranked.filter((task) => task.under === parent && (parent !== null || isListed(task)));
    expect(idAndScore(await rows(parent))).toEqual(idAndScore(shown));
  }

  const links = (kind: "keyword" | "tag") =>
    live.flatMap(({ id, text }) => namesIn(text)[kind].map((name) => `${id} ${name}`)).sort();
  const stored = (table: string, column: string) =>
    all(`SELECT t.id || ' ' || l.${column} AS link FROM ${table} l LEFT JOIN task t ON t.n = l.task`)
      .map(({ link }) => link)
      .sort();
  expect(stored("taskKeyword", "keyword")).toEqual(links("keyword"));
  expect(stored("taskTag", "tag")).toEqual(links("tag"));
  expect(stored("taskWords", "words")).toEqual(
    live.map(({ id, text, notes }) => `${id} ${searchable(notes ? `${text}\n${notes}` : text)}`).sort(),
  );
  expect(links("keyword").filter((link) => !byName.has(link.split(" ").at(-1)!))).toEqual([]);
  expect(
    all(`SELECT * FROM taskGroup g WHERE live = 0 OR (listed, open, live) IS NOT
      (SELECT total(layer = 0 AND NOT asleep), total(layer < 2), count(*) FROM task WHERE groupId = g.id)`),
  ).toEqual([]);
}
