import type { Page, Range } from "@/core/domain/records/task-row";

/** For a list that is slow to count. A full page claims one more row, so the list grows as it is scrolled. */
export function openEndedPage<Row>(rows: Row[], { offset, limit }: Range): Page<Row> {
  return { offset, rows, total: offset + rows.length + (rows.length === limit ? 1 : 0) };
}
