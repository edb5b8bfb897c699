import {
  deletedQuery,
  keywordRowsQuery,
  LONG_OVERDUE_DAYS,
  longOverdueQuery,
  rankedQuery,
  searchQuery,
  suggestedTasksQuery,
  taskRowsQuery,
  todayQuery,
} from "@/core";
import { dayOf } from "@/core/domain/dates/due";
import { type DueChip, NO_FILTER, TASK_LIST, AWAKE, withDueRanges } from "@/core/domain/records/filter";
import type { StatusChip } from "@/core/domain/records/records";
import type { Page } from "@/core/domain/records/task-row";
import { countOf, withCommas } from "@/core/domain/text/wording";
import { reasonInWords } from "@/core/domain/today/reason-words";

import type { Device } from "../device/device";
import { aligned, section } from "../terminal/output";
import { taskLines } from "../terminal/task-lines";
import { type Answer, listing, taskData } from "./answer";

interface Limited {
  limit: number;
}

function remarkOnRest({ remark }: Device, { rows, total }: Page<unknown>, ifEmpty: string): void {
  if (total === 0) remark(ifEmpty);
  else if (total > rows.length) remark(`The first ${withCommas(rows.length)} of ${countOf(total, "task")}.`);
}

export async function next(device: Device, { query, limit }: Limited & { query?: string }): Promise<Answer> {
  const filter = query ? { ...AWAKE, query } : TASK_LIST;
  const page = await device.workspace.read(rankedQuery(null, { offset: 0, limit }, filter).run);
  remarkOnRest(device, page, query ? "Nothing on your list matches." : "Nothing is on your list.");
  return listing(device.workspace, page.rows);
}

export async function today(device: Device, { limit }: Limited): Promise<Answer> {
  const { workspace, remark } = device;
  const [page, suggestions, longOverdue] = await Promise.all([
    workspace.read(todayQuery({ offset: 0, limit }).run),
    workspace.read(suggestedTasksQuery.run),
    workspace.read(longOverdueQuery({ offset: 0, limit: 0 }).run),
  ]);
  const day = dayOf(workspace.now());
  const suggested = suggestions.map(({ row, reason }) => ({ ...row, reason: reasonInWords(reason, day) }));
  remarkOnRest(device, page, "Nothing is due or chosen for today.");
  if (longOverdue.total > 0)
    remark(
      `Left out: ${countOf(longOverdue.total, "task")} overdue by over ${LONG_OVERDUE_DAYS} days. Search lists them.`,
    );
  return {
    async lines() {
      const lines = await taskLines(workspace, [...page.rows, ...suggested]);
      return [...section("Today", lines.splice(0, page.rows.length)), ...section("Suggested", lines)].slice(1);
    },
    data: async () => ({
      today: await taskData(workspace, page.rows),
      suggested: await taskData(workspace, suggested),
    }),
  };
}

export async function search(
  { workspace, remark }: Device,
  { query = "", status = [], due = [], limit }: Limited & { query?: string; status?: StatusChip[]; due?: DueChip[] },
): Promise<Answer> {
  const filter = withDueRanges({ ...NO_FILTER, query, status }, due);
  // One more shows whether there are others, at far less cost than counting them.
  const { rows } = await workspace.read(searchQuery({ filter }, { offset: 0, limit: limit + 1 }).run);
  if (rows.length === 0) remark("No task matches.");
  if (rows.length > limit) remark(`Only the first ${withCommas(limit)}: more tasks match.`);
  return listing(workspace, rows.slice(0, limit));
}

export async function recentlyDeleted(device: Device, { limit }: Limited): Promise<Answer> {
  const { workspace } = device;
  const page = await workspace.read(deletedQuery({ offset: 0, limit }).run);
  remarkOnRest(device, page, "Nothing was deleted recently.");
  return listing(workspace, await workspace.read(taskRowsQuery(page.rows.map(({ id }) => id)).run));
}

export async function keywords({ workspace, remark }: Device): Promise<Answer> {
  const rows = (await workspace.read(keywordRowsQuery.run)).map(({ name, elevation, tracked, parks, open }) => ({
    name,
    elevation,
    tracked,
    parks: !tracked && !!parks,
    open,
  }));
  if (rows.length === 0) remark("No keywords yet. Write one in a task, such as @home.");
  return {
    async lines() {
      const starts = aligned(
        rows.map(({ elevation, open }) => [elevation.toFixed(2), { text: `${withCommas(open)} open`, style: "dim" }]),
        [0, 1],
      );
      return rows.map(({ name, tracked, parks }, index) => [
        ...(starts[index] ?? []),
        `@${name}`,
        tracked ? "" : { text: parks ? "  (parks its tasks)" : "  (untracked)", style: "dim" },
      ]);
    },
    data: async () => ({ keywords: rows }),
  };
}
