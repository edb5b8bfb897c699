import { MAX_TEXT } from "@/core/domain/records/task-input";
import { dayOf, parseDue } from "../due";
import { roleOf } from "./context";
import { saysMore } from "./leftovers";
import { hasWords, masked } from "./mask";
import { findPhrases, isStart, mergedTerms, type Phrase, type Terms, type TextRange } from "./phrases";
import { type Circumstances, resolve, type When } from "./resolve";

/** What a person can say to a reading: keep the words as text, or take the other half of the day. */
export type DateChoice = "text" | "otherHalf";

export interface TypedDate extends When {
  /** Where the line says it. */
  ranges: TextRange[];
  /** The same clock time in the other half of the day, if the line leaves that open and it is still to come. */
  otherHalf: When["dueAt"] | null;
}

export interface TypedLine {
  /** What to save. With a date, the text is the line without the words that gave it. */
  task: { text: string } & Partial<When>;
  date: TypedDate | null;
  /** The line is left whole because it asks for a repeat that no rule can hold. */
  hasUnsupportedRepeat: boolean;
}

/** "Minutes 3 March", "Query the charge on 3 March" or "starting 3 March", typed on the 10th, names a day just gone and not one in a year's time. */
const RECENT_DAYS = 60;
/** Even "due 8 March" does, for this long. */
const OVERDUE_DAYS = 14;
const COMES_EACH_YEAR = /\b(?:birthday|bday|anniversary|renew)/i;
/** A line with more is a timetable, and not a task with one due date. */
const MAX_PHRASES = 8;
const HALF_A_YEAR = 182;

/** The task that a typed line describes. It reads all of what the line says about when, or none of it. */
export function readTypedLine(text: string, circumstances: Circumstances, choice?: DateChoice): TypedLine {
  const whole: TypedLine = { task: { text }, date: null, hasUnsupportedRepeat: false };
  if (choice === "text" || text.length > 2 * MAX_TEXT) return whole;
  const line = masked(text);
  const found = findPhrases(line);
  if (found.length > MAX_PHRASES) return whole;
  const phrases = found.map((phrase, _, all) => ({ ...phrase, role: roleOf(phrase, line, all) }));
  const due = phrases.filter(({ role }) => role === "due");
  if (due.length === 0 || !hasWords(without(line, due))) return whole;

  const title = without(text, due.flatMap(rangesToCut));
  const terms = mergedTerms(due);
  const readings = terms && !saysMore(line, phrases, terms) ? readingsOf(terms, title, circumstances) : [];
  const [when, other] = choice === "otherHalf" ? readings.reverse() : readings;
  if (!when)
    return { ...whole, hasUnsupportedRepeat: due.some((each) => each.terms.schedule ?? each.terms.unsupported) };
  const ranges = due.map(({ start, end }) => ({ start, end }));
  return { ...whole, task: { text: title, ...when }, date: { ...when, ranges, otherHalf: other?.dueAt ?? null } };
}

function readingsOf(terms: Terms, title: string, circumstances: Circumstances): When[] {
  const readings = resolve(terms, title, circumstances, daysBackFor(terms, title));
  return readings.filter(({ dueAt }) => dayOf(parseDue(dueAt)) >= dayOf(circumstances.now));
}

function daysBackFor(terms: Terms, title: string): number {
  if (terms.schedule) return isStart(terms.day) ? RECENT_DAYS : 0;
  if (COMES_EACH_YEAR.test(title)) return 0;
  const lead = terms.day?.lead;
  return (lead === "" || lead === "on") && Object.keys(terms).length === 1 ? RECENT_DAYS : OVERDUE_DAYS;
}

/**
 * Reads text that is known to be a date, such as a cell of Todoist's export, if it understands all of it.
 * The day may be past. One with no year lies at most `daysBack` ago.
 */
export function readDateText(text: string, circumstances: Circumstances, daysBack = HALF_A_YEAR): When | null {
  if (text.length > MAX_TEXT) return null;
  const line = spelledOut(text.trim().toLowerCase());
  const phrases = findPhrases(line);
  const terms = phrases.length > 0 && !hasWords(without(line, phrases)) ? mergedTerms(phrases) : null;
  return (terms && resolve(terms, "", circumstances, daysBack)[0]) ?? null;
}

/** Todoist's shorthand, which in a title would be ordinary words. */
function spelledOut(text: string): string {
  return text
    .replace(/^ev(?:ery)?\b ?(!?) ?/, "every$1 ")
    .replace(/^after /, "every! ")
    .replace(/^tod\b/, "today")
    .replace(/^tom\b/, "tomorrow")
    .replace(/^every!? [\d, ]*\d(?=$| at | start| from | until )/, (days) => days.replace(/\d+/g, "$&th"));
}

/** A task has no end time, so "2-3pm" stays in the title. */
function rangesToCut({ start, end, terms: { clockRange } }: Phrase): TextRange[] {
  if (!clockRange) return [{ start, end }];
  return [
    { start, end: clockRange.start },
    { start: clockRange.end, end },
  ].filter((range) => range.start < range.end);
}

function without(text: string, ranges: readonly TextRange[]): string {
  return ranges.reduceRight((rest, { start, end }) => joined(rest.slice(0, start), rest.slice(end)), text);
}

/** Closes the gap, and drops the punctuation that only set the phrase off. */
function joined(before: string, after: string): string {
  const isBracketed = before.endsWith("(") && after.startsWith(")");
  const head = (isBracketed ? before.slice(0, -1) : before).trimEnd().replace(/(?:[,;:]| [-–—])$/, "");
  const rest = (isBracketed ? after.slice(1) : after).trimStart();
  const tail = head === "" ? rest.replace(/^[,;:.–—-]\s*/, "") : rest;
  return `${head}${/^[,;:.!?)]/.test(tail) || head.endsWith("(") ? "" : " "}${tail}`.trim();
}
