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

const TAB_WIDTH = 4;
const LINE = /^(\s*)(?:(?:[-*+•◦▪‣–—]|\d{1,3}[.)])(?:\s+|$))?(?:(\[[ xX]?\]|[☐☑☒✓✔])(?:\s+|$))?(.*)$/u;

function linesOf(pasted: string): { indentation: string; checkbox: string; text: string }[] {
  return pasted.split(/\r\n|[\n\r\u2028\u2029]/).map((line) => {
    const [, indentation = "", checkbox = "", rest = ""] = LINE.exec(line) ?? [];
    return { indentation, checkbox, text: rest.trim() };
  });
}

/** How many tasks a paste would make. */
export function countLines(pasted: string): number {
  return linesOf(pasted).filter(({ text }) => text !== "").length;
}

/** One task for each line that has text. Bullets and checkboxes are stripped, and indentation nests. */
export function parseOutline(pasted: string): OutlineItem[] {
  const items: OutlineItem[] = [];
  const indents: number[] = [];
  for (const [index, { indentation, checkbox, text }] of linesOf(pasted).entries()) {
    if (text === "") continue;
    if (items.length === MAX_PASTED_LINES) {
      throw new Refusal(`One paste takes ${countOf(MAX_PASTED_LINES, "line")}. Import a file for more.`, "text");
    }
    const indent = indentation.replace(/\t/g, " ".repeat(TAB_WIDTH)).length;
    while (indent <= (indents.at(-1) ?? -1)) indents.pop();
    indents.push(indent);
    items.push({ text, depth: indents.length, done: /[xX☑☒✓✔]/u.test(checkbox), line: index + 1 });
  }
  return items;
}
