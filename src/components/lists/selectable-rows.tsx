import { useEffect, useLayoutEffect, useRef, useState, type ReactNode } from "react";
import type { Filter } from "@/core/domain/records/records";
import { useWorkspace } from "@/runtime/provider";
import { MOST_SELECTABLE } from "@/runtime/use-paged";
import { ListIdsContext, useSelection, type ShownList } from "./selection";

interface SelectableRowsProps<Row> {
  readRows: () => Promise<Row[]>;
  /** The one that the rows are read with, if it can change. */
  filter?: Filter;
  startsSection?: (row: Row, above: Row) => boolean;
  isSchedule?: boolean;
  children: ReactNode;
}

/** Long enough for a bulk action to end the selection, which saves reading the list. */
const AFTER_COMMIT_MS = 50;

/** Lets the rows inside be selected. One that leaves the list leaves the selection, so no action reaches it unseen. */
export function SelectableRows<Row extends { id: string }>(props: SelectableRowsProps<Row>) {
  const { database } = useWorkspace();
  const selection = useSelection();
  const latest = useRef(props);
  useLayoutEffect(() => {
    latest.current = props;
  });
  // Every row holds this object, so it must not change.
  const [list] = useState<ShownList>(() => ({
    sections: props.isSchedule ? "schedule" : props.startsSection ? "headings" : "none",
    readIds: (beside) => idsOf(latest.current, beside),
  }));

  const filterKey = JSON.stringify(props.filter);
  useEffect(() => {
    async function dropHidden(isNewFilter: boolean) {
      const chosen = selection.chosenIn(list);
      if (chosen.length === 0) return;
      const shown = new Set(await list.readIds().catch(() => []));
      // In a longer list, a row may have been chosen beyond those that are read.
      if (isNewFilter || shown.size < MOST_SELECTABLE) selection.remove(chosen.filter((id) => !shown.has(id)));
    }
    void dropHidden(true);
    return database.subscribe((topics) => {
      if (topics.has("task") && selection.ids.size > 0) setTimeout(() => void dropHidden(false), AFTER_COMMIT_MS);
    });
  }, [database, selection, list, filterKey]);
  useEffect(() => () => selection.remove(selection.chosenIn(list)), [selection, list]);

  return <ListIdsContext value={list}>{props.children}</ListIdsContext>;
}

async function idsOf<Row extends { id: string }>(
  { readRows, startsSection }: SelectableRowsProps<Row>,
  beside?: string,
): Promise<string[]> {
  const sections: string[][] = [];
  let above: Row | undefined;
  for (const row of await readRows()) {
    if (!above || startsSection?.(row, above)) sections.push([]);
    sections.at(-1)?.push(row.id);
    above = row;
  }
  return beside === undefined || !startsSection
    ? sections.flat()
    : (sections.find((ids) => ids.includes(beside)) ?? []);
}
