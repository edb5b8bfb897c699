import { untrackedInWords, type Workspace } from "@/core";
import { dayOf } from "@/core/domain/dates/due";
import { fullDueWords } from "@/core/domain/dates/words";
import { shortened, withCommas } from "@/core/domain/text/wording";
import {
  chosenText,
  type Decision,
  FIELDS,
  type FileReading,
  firstChoices,
  newKeywords,
  type Preview,
  previewInWords,
  trackedNames,
} from "@/core/transfer/import";

import { type Line, section } from "./output";

const MOST_LISTED = 30;
const DECISIONS: Record<Decision, string> = { update: "update it", add: "add another", keep: "skip" };

/** What an import would do, and how its files are read. */
export function importLines(workspace: Workspace, preview: Preview, dayFirst: boolean): Line[] {
  const [{ keywords }, today] = [workspace.database, dayOf(workspace.now())];
  const { headline, details, cautions } = previewInWords(preview);
  const { ambiguousDate, differing, files, omissions, samples, warnings } = preview;
  const choices = firstChoices(preview.census);
  const tracked = trackedNames(preview, choices, keywords);
  const untracked = untrackedInWords(newKeywords(preview, choices, keywords).filter((name) => !tracked.includes(name)));
  if (untracked) cautions.push(untracked.message);
  if (ambiguousDate) {
    const [first, other] = dayFirst ? ["day", "mdy"] : ["month", "dmy"];
    cautions.push(
      `Dates such as ${ambiguousDate} are read with the ${first} first. If that is wrong, add --dates ${other}.`,
    );
  }
  const at = ({ file, place }: { file: string; place: string }, words: string): string =>
    [files.length > 1 ? file : "", place, words.trim()].filter(Boolean).join(": ");
  return [
    { text: headline, style: "bold" },
    ...details,
    ...cautions.map((text): Line => ({ text, style: "yellow" })),
    ...list(
      "For example",
      samples,
      (task) => chosenText(task, choices) + (task.dueAt ? ` (due ${fullDueWords(task.dueAt, today)})` : ""),
    ),
    ...list("Read as", files.flatMap(readingLines), String),
    ...list(
      "Like a task that you have (--differing decides)",
      differing,
      ({ here, fields, decision }) => `${shortened(here.text)} (other ${fields.join(", ")}): ${DECISIONS[decision]}`,
    ),
    ...list("Warnings", warnings, (warning) => at(warning, warning.message)),
    ...list("Left out", omissions, (omission) => at(omission, `${omission.kind} ${omission.text}`)),
  ];
}

function readingLines({ name, kind, kinds, skipReason, table }: FileReading): string[] {
  const columns = table?.columns.map(({ heading, field }) => `  ${shortened(heading)} = ${FIELDS[field]}`) ?? [];
  const statuses =
    table?.statuses.map(
      ({ word, isDone }) => `  “${shortened(word)}” is ${isDone ? "done" : "open (--done changes that)"}`,
    ) ?? [];
  return [`${name}: ${skipReason ?? kinds.find((other) => other.kind === kind)?.name}`, ...columns, ...statuses];
}

function list<Item>(heading: string, items: readonly Item[], inWords: (item: Item) => string): Line[] {
  const rest = items.length > MOST_LISTED ? [`and ${withCommas(items.length - MOST_LISTED)} more`] : [];
  return section(
    heading,
    [...items.slice(0, MOST_LISTED).map(inWords), ...rest].map((line) => `  ${line}`),
  );
}
