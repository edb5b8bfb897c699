import { countOf, withCommas } from "@/core/domain/text/wording";

import { changesAnything, type Preview } from "./preview";
import { quoted } from "./source";

export interface PreviewWords {
  headline: string;
  details: string[];
  /** What the person should look at before importing. */
  cautions: string[];
}

export function previewInWords(preview: Preview): PreviewWords {
  return { headline: headlineOf(preview), details: detailsOf(preview), cautions: cautionsOf(preview) };
}

export function importedInWords(added: number, updated: number): string {
  if (added === 0 && updated > 0) return `Updated ${countOf(updated, "task")}`;
  return `Imported ${countOf(added, "task")}${updated > 0 ? `, and updated ${withCommas(updated)}` : ""}`;
}

function headlineOf(preview: Preview): string {
  const { open, done, updated } = preview.counts;
  if (!changesAnything(preview)) return "Nothing new to import";
  if (open + done === 0 && updated > 0) return `${countOf(updated, "task")} to update`;
  return `${countOf(open + done, "task")}: ${withCommas(open)} open, ${withCommas(done)} done`;
}

function cautionsOf({ files, warnings, tasks }: Preview): string[] {
  const isGuessed = files.some(({ isGuess, table }) => isGuess && table);
  const lacksTitles = files.some(({ table }) => table?.columns.every(({ field }) => field !== "title"));
  const [dates] = files.flatMap(({ table }) => table?.columns[table.unusedDates ?? -1] ?? []);
  const [ticks] = files.flatMap(({ table }) => table?.columns[table.unusedTicks ?? -1] ?? []);
  const mayHideDone =
    files.some(({ table }) => table?.statuses.length) && tasks.every(({ status }) => status === "open");
  return [
    isGuessed ? "No heading says which column has the titles. Please check the columns below." : "",
    lacksTitles ? "Choose a column for the title." : "",
    dates ? `The dates in ${quoted(dates.heading)} go into the notes. If they are due dates, change that column.` : "",
    ticks ? `${quoted(ticks.heading)} goes into the notes. If it says what is done, change that column.` : "",
    mayHideDone ? "No status is known to mean done. Please check the statuses below." : "",
    warnings.length > 0 ? `See ${countOf(warnings.length, "warning")} below.` : "",
  ].filter(Boolean);
}

function detailsOf(preview: Preview): string[] {
  const { counts, backup, comments, omissions, files } = preview;
  const leftOut = new Map<string, number>();
  const leaveOut = (kind: string) => leftOut.set(kind, (leftOut.get(kind) ?? 0) + 1);
  for (const { kind } of omissions) leaveOut(kind);
  for (const { kind, isSheet } of files) if (kind === "skipped") leaveOut(isSheet ? "sheet" : "file");
  const are = (count: number, one: string, many: string): string =>
    count === 0 ? "" : `${withCommas(count)} ${count === 1 ? one : many}.`;
  const live = (records: readonly { deletedAt: number | null }[], noun: string): string[] => {
    const { length } = records.filter(({ deletedAt }) => deletedAt === null);
    return length === 0 ? [] : [countOf(length, noun)];
  };
  const { keyword = [], savedView = [], activityEvent = [] } = (changesAnything(preview) && backup?.records) || {};
  const extras = [...live(keyword, "keyword"), ...live(savedView, "saved view")];
  if (activityEvent.length > 0) extras.push("your history");
  return [
    are(counts.subtasks, "is a subtask", "are subtasks"),
    are(counts.returning, "was deleted here, and comes back", "were deleted here, and come back"),
    extras.length === 0 ? "" : `With ${extras.join(", ").replace(/, (?!.*, )/, " and ")}.`,
    are(counts.deleted, "more goes to Recently deleted", "more go to Recently deleted"),
    are(
      counts.open + counts.done > 0 ? counts.updated : 0,
      "task is already here, and is updated",
      "tasks are already here, and are updated",
    ),
    are(
      preview.textsCopied,
      "title or note differs. Both versions are kept, and the editor offers the other one",
      "titles or notes differ. Both versions are kept, and the editor offers the other one",
    ),
    are(counts.present, "task is already here, and stays as it is", "tasks are already here, and stay as they are"),
    are(comments, "comment goes into the notes", "comments go into the notes"),
    leftOut.size === 0 ? "" : `Left out: ${[...leftOut].map(([kind, count]) => countOf(count, kind)).join(", ")}.`,
  ].filter(Boolean);
}
