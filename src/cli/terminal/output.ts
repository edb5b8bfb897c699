import { styleText } from "node:util";

type Style = "bold" | "dim" | "red" | "yellow" | "cyan";

/** Plain words. Only `print` makes escape codes, so no text can bring its own. */
export type Span = string | { text: string; style: Style | undefined };
export type Line = Span | Span[];

/** Control characters, and the marks that would turn the rest of a line around. */
const UNPRINTABLE = /[^\P{Cc}\n]|[\u202a-\u202e\u2066-\u2069]/gu;

export const printable = (text: string): string => text.replace(UNPRINTABLE, (found) => (/\s/.test(found) ? " " : "�"));

const textOf = (span: Span): string => (typeof span === "string" ? span : span.text);

export function print(lines: readonly Line[], stream: NodeJS.WriteStream = process.stdout): void {
  const hasColors = stream.isTTY && stream.hasColors();
  const painted = (span: Span): string =>
    hasColors && typeof span !== "string" && span.style
      ? styleText(span.style, printable(span.text), { stream })
      : printable(textOf(span));
  stream.write(lines.map((line) => `${[line].flat().map(painted).join("").trimEnd()}\n`).join(""));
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
