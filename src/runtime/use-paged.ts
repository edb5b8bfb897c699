import { replaceEqualDeep } from "@tanstack/react-query";
import { useState } from "react";

import type { Page, Range } from "@/core/domain/records/task-row";
import type { Query } from "@/core";

import { FIRST_RANGE, windowAround } from "./page-window";
import { useWorkspace } from "./provider";
import { useLiveQuery } from "./use-live-query";

export const MOST_SELECTABLE = 5000;

export interface Paged<Row> {
  /** Undefined until the first rows have loaded. */
  total: number | undefined;
  /** Undefined for a row outside the loaded window. */
  rowAt: (index: number) => Row | undefined;
  page: Page<Row> | undefined;
  /** Tell it which rows are drawn. */
  onRangeChange: (drawn: { start: number; end: number }) => void;
  /** The rows from the top, as many as one selection takes. */
  readRows: () => Promise<Row[]>;
  error: Error | null;
  retry: () => void;
}

/** A row that has not changed keeps its identity wherever it moved to, so it is not rendered again. */
function shareRows(previous: unknown, next: unknown): unknown {
  const known = new Map((previous as Page<{ id: string }> | undefined)?.rows.map((row) => [row.id, row]));
  const page = next as Page<{ id: string }>;
  const shared = { ...page, rows: page.rows.map((row) => replaceEqualDeep(known.get(row.id), row)) };
  // An equal page must stay the same object, or showing it while the next one loads would render without end.
  return replaceEqualDeep(previous, shared) === previous ? previous : shared;
}

/** Keeps one window of a long list loaded. It is read in one go, so no row can show twice or be missed. */
export function usePaged<Row extends { id: string }>(queryFor: (range: Range) => Query<Page<Row>>): Paged<Row> {
  const [range, setRange] = useState(FIRST_RANGE);
  const {
    data: page,
    error,
    refetch,
  } = useLiveQuery(queryFor(range), { keepPrevious: true, structuralSharing: shareRows });
  const workspace = useWorkspace();
  return {
    total: page?.total,
    rowAt: (index) => page?.rows[index - page.offset],
    page,
    onRangeChange: (drawn) => setRange((current) => windowAround(drawn, current)),
    readRows: async () => (await workspace.read(queryFor({ offset: 0, limit: MOST_SELECTABLE }).run)).rows,
    error,
    retry: () => void refetch(),
  };
}
