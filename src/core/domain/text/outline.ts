import { Refusal } from "../refusal";
import { countOf } from "./wording";

export const MAX_PASTED_LINES = 10_000;

export interface OutlineItem {
  text: string;
  /** 1 is the top level. */
  depth: number;
  /** Its checkbox was ticked. */
  done: boolean;
  /** Its line in the pasted text, from 1. */
  line: number;
}

export interface OutlineLine {
  /** In spaces. */
  indent: number;
  /** The last of the marks before its text. */
  marker: "number" | "bullet" | "checkbox" | null;
  /** A cancelled task is done too. */
  done: boolean;
  cancelled: boolean;
  /** Empty for a blank line, a bare bullet or a divider. */
  text: string;
}

const TAB_WIDTH = 4;
// A dash or a star may start a title, so it needs a space after it. The other bullets do not.
const BULLET = String.raw`[-*+–—](?=\s|$)|[•◦▪▫‣●○■·∙⁃➢➤►▸\uF0A7\uF0B7]\uFE0F?`;
// Some editors mark a task that is under way with a slash, and a cancelled one with a dash.
const CHECKBOX = String.raw`\[[\sxX/-]?\](?=\s|$)|[☐□☑☒✓✔✅⬜]\uFE0F?`;
const LINE = new RegExp(String.raw`^(\s*)(?:(${BULLET})|(\d{1,3}[.)](?=\s|$)))?\s*(${CHECKBOX})?`, "u");
const DIVIDER = /^\s*(?:[-*_=–—─]\s*){3,200}$/u;

export function readOutlineLine(line: string): OutlineLine {
  const [marks = "", indentation = "", bullet, number, checkbox = ""] = LINE.exec(line) ?? [];
  return {
    indent: indentation.replace(/\t/g, " ".repeat(TAB_WIDTH)).length,
    marker: checkbox ? "checkbox" : bullet ? "bullet" : number ? "number" : null,
    done: /[-xX☑☒✓✔✅]/u.test(checkbox),
    cancelled: checkbox === "[-]",
    text: DIVIDER.test(line) ? "" : line.slice(marks.length).trim(),
  };
}

const linesOf = (pasted: string): OutlineLine[] => pasted.split(/\r\n|[\n\r\u2028\u2029]/).map(readOutlineLine);

/** How many tasks a paste would make. */
export function countLines(pasted: string): number {
  return linesOf(pasted).filter(({ text }) => text !== "").length;
}

/** The only line of a paste, if it has a bullet or a checkbox. A lone "1." may be part of a title, so it is no bullet. */
export function loneListItem(pasted: string): OutlineLine | null {
  const [line, ...others] = linesOf(pasted).filter(({ text }) => text !== "");
  return line?.marker && line.marker !== "number" && others.length === 0 ? line : null;
}

/** One task for each line that has text. Bullets and checkboxes are stripped, and indentation nests. */
export function parseOutline(pasted: string): OutlineItem[] {
  const items: OutlineItem[] = [];
  const indents: number[] = [];
  for (const [index, { indent, done, text }] of linesOf(pasted).entries()) {
    if (text === "") continue;
    if (items.length === MAX_PASTED_LINES) {
      throw new Refusal(`One paste takes ${countOf(MAX_PASTED_LINES, "line")}. Import a file for more.`, "text");
    }
    while (indent <= (indents.at(-1) ?? -1)) indents.pop();
    indents.push(indent);
    items.push({ text, depth: indents.length, done, line: index + 1 });
  }
  return items;
}
