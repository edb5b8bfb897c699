import { styleText } from "node:util";

type Style = "bold" | "dim" | "red" | "yellow" | "cyan";

/** Plain words. Only `print` makes escape codes, so no text can bring its own. */
export type Span = string | { text: string; style: Style | undefined };
/** On a terminal, its `rest` wraps beside its `columns`. */
interface Row {
  columns: Span[];
  rest: Span[];
}
export type Line = Span | Span[] | Row;

/** With less room than this beside its columns, the rest of a row goes under them. */
const NARROWEST = 24;
const INDENT = 2;

/** Control characters, and the marks that would turn the rest of a line around. */
const UNPRINTABLE = /[^\P{Cc}\n]|[\u202a-\u202e\u2066-\u2069]/gu;

export const printable = (text: string): string => text.replace(UNPRINTABLE, (found) => (/\s/.test(found) ? " " : "�"));

const textOf = (span: Span): string => (typeof span === "string" ? span : span.text);

const isRow = (line: Line): line is Row => typeof line === "object" && "rest" in line;

function painted(line: Line, stream: NodeJS.WriteStream): string {
  const hasColors = stream.isTTY && stream.hasColors();
  const paint = (span: Span): string =>
    hasColors && typeof span !== "string" && span.style
      ? styleText(span.style, printable(span.text), { stream })
      : printable(textOf(span));
  return (isRow(line) ? [...line.columns, ...line.rest] : [line].flat()).map(paint).join("");
}

export function print(lines: readonly Line[], stream: NodeJS.WriteStream = process.stdout, layOut = painted): void {
  stream.write(lines.map((line) => `${layOut(line, stream).trimEnd()}\n`).join(""));
}

/** Wraps rows to a terminal's width. In a pipe, each stays one line. */
export async function printFitted(lines: readonly Line[]): Promise<void> {
  const { stdout } = process;
  if (!stdout.isTTY || stdout.columns < NARROWEST) return print(lines);
  const { default: wrap } = await import("wrap-ansi");
  print(lines, stdout, (line) => {
    if (!isRow(line)) return painted(line, stdout);
    const taken = line.columns.map(textOf).join("").length;
    const indent = stdout.columns - taken < NARROWEST ? INDENT : taken;
    const rest = wrap(painted(line.rest, stdout), stdout.columns - indent, { hard: true });
    return `${painted(line.columns, stdout)}${indent === taken ? "" : "\n"}${rest}`.replaceAll(
      "\n",
      `\n${" ".repeat(indent)}`,
    );
  });
}

/** For all that is not a command's answer, so that scripts can read that alone. */
export const remark = (words: string): void => print([words], process.stderr);

export function printJson(value: unknown): void {
  const escaped = (found: string): string => `\\u${found.charCodeAt(0).toString(16).padStart(4, "0")}`;
  process.stdout.write(`${JSON.stringify(value, null, 2).replace(UNPRINTABLE, escaped)}\n`);
}

/** Lines under a heading, after an empty one. Nothing if there are none. */
export const section = (heading: string, lines: readonly Line[]): Line[] =>
  lines.length > 0 ? ["", { text: heading, style: "bold" }, ...lines] : [];

/** Pads cells into columns, and leaves out a column that is empty. */
export function aligned(rows: readonly Span[][], toTheRight: readonly number[] = []): Span[][] {
  const widths = (rows[0] ?? []).map((_, column) =>
    rows.reduce((widest, row) => Math.max(widest, textOf(row[column] ?? "").length), 0),
  );
  return rows.map((row) =>
    row.flatMap((cell, column) => {
      const width = widths[column] ?? 0;
      const padding = " ".repeat(width - textOf(cell).length);
      return width === 0 ? [] : toTheRight.includes(column) ? [padding, cell, "  "] : [cell, padding, "  "];
    }),
  );
}
