import { Parser, type ParseResult } from "papaparse";

import { Refusal } from "@/core/domain/refusal";

import { cutShort } from "../refusals";
import { eachText, type Input } from "./text";

const DELIMITERS = [",", ";", "\t", "|"];
const NEWLINES = ["\n", "\r"] as const;
const MOST_ROWS_ABOVE_HEADER = 30;
const SAMPLE_ROWS = 100;
/** Each of these makes the parser go over text again, so they are bounded. */
const MAX_ROW_LENGTH = 2_000_000;
const MAX_STRAY_QUOTES = 100;

export interface Dialect {
  delimiter: string;
  newline: (typeof NEWLINES)[number];
}

export interface Header extends Dialect {
  /** Counted from 1, as a spreadsheet does. 0 if the table has no header. */
  row: number;
  /** As written. */
  titles: string[];
  /** As `columnName` gives them. */
  names: string[];
}

/** A heading as it is compared: without case, accents, spaces or punctuation. */
export const columnName = (title: string): string =>
  title
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, "");

export class Row {
  constructor(
    readonly number: number,
    public cells: string[],
    private readonly columns: ReadonlyMap<string, number>,
    /** A quotation mark was out of place, so the line was read without regard to any. */
    readonly hasStrayQuote: boolean,
  ) {}

  /** The cell as written. */
  exact(name: string): string {
    return this.cells[this.columns.get(name) ?? -1] ?? "";
  }

  get(name: string): string {
    return this.exact(name).trim();
  }
}

const parseAll = (text: string, config: Dialect & { preview?: number; fastMode?: boolean }): string[][] =>
  (new Parser(config).parse(text, 0, false) as ParseResult<string[]>).data;

export const firstRows = (head: string, { delimiter, newline }: Dialect): string[][] =>
  parseAll(head, { delimiter, newline, preview: SAMPLE_ROWS });

/** For a table with no known header: the separator that most rows have. One that few have gives a single column. */
export function findDialect(head: string): Dialect {
  const newline = head.includes("\n") ? "\n" : "\r";
  const shares = DELIMITERS.map((delimiter) => {
    const rows = firstRows(head, { delimiter, newline }).filter((cells) => cells.join("").trim() !== "");
    return rows.filter(({ length }) => length > 1).length / rows.length || 0;
  });
  const best = Math.max(...shares);
  // Commas also occur in text, so a tie goes to the other separator.
  return { delimiter: (best > 0.5 && DELIMITERS[shares.lastIndexOf(best)]) || "\t", newline };
}

/** The row near the top, under any separator, with the highest rating. Null if all are rated 0. */
export function findHeader(head: string, rate: (names: string[], titles: string[]) => number): Header | null {
  let best: { header: Header | null; rating: number } = { header: null, rating: 0 };
  for (const newline of NEWLINES) {
    for (const delimiter of DELIMITERS) {
      parseAll(head, { delimiter, newline, preview: MOST_ROWS_ABOVE_HEADER }).forEach((cells, index) => {
        const titles = cells.map((cell) => cell.trim());
        // Under the wrong line ending, many rows look like one.
        if (titles.some((title) => /[\r\n]/.test(title) && title.includes(delimiter))) return;
        if (newline === "\n" && titles.some((title) => /\r(?!\n)/.test(title))) return;
        if (newline === "\r" && /^[^\r]*\r?\n/.test(head)) return;
        const names = titles.map(columnName);
        const rating = rate(names, titles);
        if (rating > best.rating) best = { header: { delimiter, newline, row: index + 1, titles, names }, rating };
      });
    }
  }
  return best.header;
}

/**
 * Gives `take` each row below the header that holds anything, and `skip` those above it and its repetitions.
 * Returns whether the last row stops short of its last columns.
 */
export async function eachRow(
  input: Input,
  header: Header,
  take: (row: Row) => void,
  skip?: (number: number, cells: string[]) => void,
): Promise<boolean> {
  const { delimiter, newline, names } = header;
  const { name } = input.file;
  const columns = new Map(names.map((column, index) => [column, index] as const).reverse());
  let [rest, number, strayQuotes] = ["", 0, 0];
  let [widthBefore, width, endsInNewline] = [0, 0, false];

  const emit = (cells: string[], hasStrayQuote = false): void => {
    // Rows are cut at LF, since one file may mix it with CRLF.
    if (cells.at(-1)?.endsWith("\r")) cells.push((cells.pop() ?? "").slice(0, -1));
    if (++number === header.row || cells.every((cell) => cell.trim() === "")) return;
    const isHeaderAgain = cells[0] === header.titles[0] && cells.join() === header.titles.join();
    if (number < header.row || isHeaderAgain) return skip?.(number, cells);
    [widthBefore, width] = [width || names.length, cells.length];
    take(new Row(number, cells, columns, hasStrayQuote));
  };

  /** Takes whole rows off `rest`. True if it stopped at a row that a stray quotation mark has run into others. */
  const takeRows = (isLast: boolean): boolean => {
    let [done, isStuck] = [0, false];
    const step = ({ data: [cells = []], errors, meta }: ParseResult<string[]>): void => {
      isStuck = errors.length > 0;
      if (errors[0]?.code === "MissingQuotes") throw cutShort(name, `a quotation in row ${number + 1} never ends`);
      if (isStuck) return parser.abort();
      done = meta.cursor;
      emit(cells);
    };
    const parser: Parser = new Parser({ delimiter, newline, fastMode: false, step: step as () => void });
    parser.parse(rest, 0, !isLast);
    rest = rest.slice(done);
    return isStuck;
  };

  await eachText(input, (text, isLast) => {
    rest += text;
    endsInNewline = /[\r\n]/.test(text.slice(-1));
    while (takeRows(isLast)) {
      if (++strayQuotes > MAX_STRAY_QUOTES) {
        throw new Refusal(`${name} is damaged: over ${MAX_STRAY_QUOTES} rows have a quotation mark out of place.`);
      }
      const end = rest.indexOf(newline) + 1 || rest.length;
      const [cells = []] = parseAll(rest.slice(0, end), { delimiter, newline, fastMode: true });
      emit(
        cells.map((cell) => cell.replace(/^"(.*)"\r?$/, "$1")),
        true,
      );
      rest = rest.slice(end);
    }
    if (rest.length > MAX_ROW_LENGTH) {
      throw new Refusal(`${name} is damaged: row ${number + 1} never ends. Look there for an unclosed quotation mark.`);
    }
  });
  return !endsInNewline && width < names.length && widthBefore >= names.length;
}
