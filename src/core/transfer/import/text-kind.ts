import { readOutlineLine } from "@/core/domain/text/outline";

import type { ListStyle } from "./formats/list";
import { findDialect, firstRows } from "./input/csv";
import type { TextKind } from "./reading";
import { knownHeader } from "./table/detect";
import { isKnownHeading } from "./table/headings";

const LINES_LOOKED_AT = 200;
const TODO_TXT_SYNTAX = /^(?:x |\([A-Z]\) |\d{4}-\d\d-\d\d )|\s(?:\+\p{L}|(?:due|t|rec|pri):\S)/u;
const TASKPAPER_SYNTAX = /:\r?\n\t+- |^\s*- .*\s@(?:done\b|flagged\b|[\w-]+\()/m;

const linesOf = (head: string): string[] => head.split(/[\r\n]+/, LINES_LOOKED_AT).filter((line) => line.trim() !== "");
const isMarkdown = (name: string): boolean => /\.(?:md|markdown)$/i.test(name);

/** What most of a text's lines look like. `isGuess` if nothing marks them as tasks. */
export function detectTextKind(name: string, head: string): { kind: TextKind; isGuess: boolean } {
  const lines = linesOf(head);
  const outline = lines.map(readOutlineLine);
  const hasCheckboxes = outline.some(({ marker }) => marker === "checkbox");
  const listLines = outline.filter(
    ({ marker, indent }) => marker !== null || indent > (outline[0]?.indent ?? 0),
  ).length;
  const todoTxtLines = lines.filter(
    (line, index) => !outline[index]?.marker && TODO_TXT_SYNTAX.test(line.trim()),
  ).length;

  if (/\.taskpaper$/i.test(name)) return { kind: "taskPaper", isGuess: false };
  if (!(hasCheckboxes && isMarkdown(name)) && isTable(head, listLines + todoTxtLines > 0))
    return { kind: "table", isGuess: false };
  if (!hasCheckboxes && TASKPAPER_SYNTAX.test(lines.join("\n"))) return { kind: "taskPaper", isGuess: false };
  const isNamedTodoTxt = /(?:todo|done)\.txt$/i.test(name) && listLines === 0;
  if (!isMarkdown(name) && (todoTxtLines > listLines || isNamedTodoTxt)) return { kind: "todoTxt", isGuess: false };
  return { kind: "list", isGuess: !hasCheckboxes };
}

/** One line with commas and heading words makes no table: the lines below it must have cells too. */
function isTable(head: string, hasListSyntax: boolean): boolean {
  const header = knownHeader(head);
  if (header && header.names.filter(isKnownHeading).length > 1) {
    const isTask = (title: string): boolean => TODO_TXT_SYNTAX.test(title) || /\s@\p{L}|^[-*] /u.test(title);
    const rows = firstRows(head, header);
    const tabular = rows.slice(header.row - 1).filter(({ length }) => length > header.names.length / 2 && length > 1);
    const isFirstLine = header.row === 1 && isKnownHeading(header.names[0] ?? "");
    return (
      !header.titles.some(isTask) &&
      (isFirstLine || tabular.length > rows.filter((cells) => cells.join("").trim()).length / 2)
    );
  }
  const dialect = findDialect(head);
  const rows = firstRows(head, dialect).filter((cells) => cells.join("").trim() !== "");
  const width = rows[0]?.length ?? 0;
  const isProse = dialect.delimiter !== "\t" && dialect.delimiter !== "|" && head.includes(`${dialect.delimiter} `);
  return !hasListSyntax && !isProse && rows.length > 1 && width > 1 && rows.every(({ length }) => length === width);
}

/** Among checkboxes, or bullets in a Markdown file, a line without one is a remark and no task. */
export function listStyleOf(name: string, head: string): ListStyle {
  const markers = linesOf(head).map((line) => readOutlineLine(line).marker);
  const isChecklist = markers.filter((marker) => marker === "checkbox").length > markers.length / 2;
  return (isMarkdown(name) && markers.some(Boolean)) || (isChecklist && /^#+ /m.test(head)) ? "markdown" : "plain";
}
