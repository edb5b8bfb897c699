import { MAX_TEXT } from "@/core/domain/records/task-input";
import { isUnmistakable, masked } from "./context";
import { type Parts, PHRASES } from "./phrases";
import { type Circumstances, resolve, type When } from "./resolve";

export interface TypedDate extends When {
  /** Where the phrase is in the typed text. */
  start: number;
  end: number;
  /** The text without the phrase. It is never empty. */
  title: string;
}

interface Candidate {
  start: number;
  end: number;
  parts: Parts;
}

/** The due date or repeat that a line of quick-add spells out. Eating a word is worse than missing a date. */
export function readTypedDate(text: string, circumstances: Circumstances): TypedDate | null {
  if (text.length > 2 * MAX_TEXT) return null;
  const plain = masked(text);
  for (const { start, end, parts } of candidatesIn(plain)) {
    if (!isUnmistakable(plain.slice(0, start), plain.slice(start, end), plain.slice(end), parts)) continue;
    const lowered = Object.entries(parts).map(([name, part]) => [name, part?.toLowerCase()]);
    const when = resolve(Object.fromEntries(lowered) as Parts, circumstances);
    if (when) return { ...when, start, end, title: joined(text.slice(0, start), text.slice(end)) };
  }
  return null;
}

/** Last first. A piece of a longer phrase is no candidate: if the whole is not read, nor is its time alone. */
function candidatesIn(text: string): Candidate[] {
  const all = PHRASES.flatMap((pattern) =>
    matchesOf(pattern, text).map(({ 0: phrase, index: start, groups }): Candidate => {
      const parts: Parts = { ...groups };
      // Nobody says "on tomorrow": in "Turn the heating on tomorrow" the word belongs to the title.
      const keepsOn =
        /^on /i.test(phrase) && /^(?:to|tm|this |next week$|next month|in |the day)/i.test(parts.day ?? "");
      return { start: keepsOn ? start + "on ".length : start, end: start + phrase.length, parts };
    }),
  );
  const longestFirst = all.sort((a, b) => b.end - b.start - (a.end - a.start));
  return longestFirst
    .filter((one, index) => !longestFirst.slice(0, index).some(({ start, end }) => start < one.end && one.start < end))
    .sort((a, b) => b.start - a.start);
}

/** Not `matchAll`, which drops named groups on Hermes. */
function matchesOf(pattern: RegExp, text: string): RegExpExecArray[] {
  const matches = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) matches.push(match);
  return matches;
}

/** Closes the gap, and drops the punctuation that only set the phrase off. */
function joined(before: string, after: string): string {
  const isBracketed = before.endsWith("(") && after.startsWith(")");
  const head = (isBracketed ? before.slice(0, -1) : before).trimEnd().replace(/(?:[,;:]| [-–—])$/, "");
  const rest = (isBracketed ? after.slice(1) : after).trimStart();
  const tail = head === "" ? rest.replace(/^[,;:.–—-]\s*/, "") : rest;
  return `${head}${/^[,;:.!?)]/.test(tail) || head.endsWith("(") ? "" : " "}${tail}`.trim();
}
