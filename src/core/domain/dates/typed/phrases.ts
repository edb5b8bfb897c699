// Finds whatever looks like a date. chrono-node alone finds one in "the 3rd bedroom" and "sun cream", so it is only
// ever given words that matched here.

import { DAY } from "./days";
import { SCHEDULE_FORMS, UNSUPPORTED_SCHEDULE, WEEKDAYS } from "./schedules";
import { BARE_CLOCK, BARE_RANGE, CLIPPED_CLOCK, CLOCK, CLOCK_AFTER_AT, CLOCK_RANGE, DELAY } from "./times";
import {
  AMOUNT,
  either,
  NEXT,
  NUMBER,
  onceNeeded,
  PART_OF_TODAY,
  STREET_ADDRESS,
  TOMORROW,
  UNIT,
  WEEKDAY,
} from "./vocabulary";

export interface TextRange {
  start: number;
  end: number;
}

export type TermKind =
  | "day"
  | "clock"
  | "clockRange"
  | "partOfDay"
  | "endOfDay"
  | "delay"
  | "schedule"
  | "unsupported"
  | "until"
  | "length"
  | "except"
  | "afterCompletion";

/** One fact about when: "by friday", "at 3pm", "every week". Its lead and words are in lower case. */
export interface Term extends TextRange {
  kind: TermKind;
  /** The preposition, if any. */
  lead: string;
  words: string;
}

export type Terms = Partial<Record<TermKind, Term>>;

export const isStart = (day?: Term): boolean => /^(?:start|beginning|from)/.test(day?.lead ?? "");

/** Terms that stand side by side, each of another kind. */
export interface Phrase extends TextRange {
  terms: Terms;
}

interface TermForm {
  kind: TermKind;
  compiled: () => RegExp;
  /** Elsewhere these are ordinary words: they count only straight after another term, or later than a schedule. */
  follows?: "term" | "schedule";
}

/** No letter, possessive, unit or further part of a number may follow. */
const END = String.raw`(?=$|[ )]|[,.:;!?]+(?:$|[ )])|,(?=[a-z])|(?<=[a-z]),)`;

function form(kind: TermKind, lead: string, words: string, follows?: TermForm["follows"]): TermForm {
  const filler = kind === "clock" ? "(?:-?ish| ish| sharp)?" : "";
  return { kind, compiled: onceNeeded(`(${lead})(${words})${filler}${END}`, "y"), follows };
}

const DUE = "(?:due:? (?:on |by )?|deadline:? |by |(?:on or )?before |no later than )";
// Nobody says "on tomorrow": in "Turn the heating on tomorrow" the word belongs to the title.
const ON = `on (?!to|${TOMORROW}|this |${NEXT} (?:week|month|year)|in |the day)`;
const AT = "(?:(?:due |starting )?(?:at|by) (?:about |around )?|around |@ ?)";
const BEFORE_A_DAY = `(?= (?:on )?(?:${WEEKDAY}|today|tonight|${TOMORROW}))`;

const TERM_FORMS = [
  form("unsupported", "", UNSUPPORTED_SCHEDULE),
  ...SCHEDULE_FORMS.map((words) => form("schedule", "", words)),
  form("day", `${either(DUE, ON, "(?:starting|beginning) (?:on |from )?", "some ?time ")}?`, DAY),
  form("day", "(?:from|starts) (?:on )?", DAY, "schedule"),
  form("until", "(?:until|till?|through|ending|ends) (?:on )?", DAY, "schedule"),
  form("length", "", `for (?:the next )?${AMOUNT} ${UNIT}s?|(?:for )?${NUMBER} times`, "schedule"),
  form("except", "(?:except|but not|but|excluding|apart from) (?:on |for )?", WEEKDAYS, "schedule"),
  form("afterCompletion", "after ", "completion|completing|done", "schedule"),
  form("delay", "(?:due )?(?:in|within) ", DELAY),
  form("clockRange", "", CLOCK_RANGE),
  form("clockRange", "", BARE_RANGE, "term"),
  form("clock", `(?:${AT}|due |before |after )?`, CLOCK),
  form("clock", AT, `(?!${STREET_ADDRESS})(?:(?<=at )${CLOCK_AFTER_AT}|${BARE_CLOCK})`),
  form("clock", "(?:from|about) ", CLOCK, "term"),
  form("clock", "(?:before|after) ", BARE_CLOCK, "term"),
  form("clock", `${AT}?`, CLIPPED_CLOCK, "term"),
  form("clock", `${AT}?`, `(?<!\\d )${CLIPPED_CLOCK}${BEFORE_A_DAY}`),
  form("clock", "", `\\d\\d?\\.\\d\\d|(?<=(?:today|${TOMORROW}|night|morning|evening) )${BARE_CLOCK}`, "term"),
  form("clock", "", `(?<=${WEEKDAY} )(?:1[0-2]|[1-9])`, "term"),
  form("partOfDay", "", `${PART_OF_TODAY}|night|nite|lunchtime|am|pm`, "term"),
  form(
    "partOfDay",
    "",
    "(?:first thing )?in the morning|in the (?:afternoon|evening|am|pm)|at (?:night|lunchtime)|first thing",
  ),
  form("endOfDay", `(?:${DUE}|at )?`, "(?:the )?end of (?:the )?day|eod|cob|close of business"),
];

/** A verb that owns the preposition after it: "Stop by tomorrow". */
const PARTICLE =
  /(?<=\b(?:stop|drop|swing|come|pop|pass|go) )by |(?<=\b(?:log|carry|(?:turn|switch|put) (?:it|them|the \w{1,20})) )on /y;

/** Lower case with single spaces, which keeps the patterns quick to compile, and where each character came from. */
function normalised(typed: string): { text: string; offsets: number[] } {
  const offsets: number[] = [];
  const text = typed.replace(/(\s+)|\S/g, (character, spaces: string | undefined, offset: number) => {
    offsets.push(offset);
    return spaces ? " " : character <= "Z" ? character.toLowerCase() : character;
  });
  return { text, offsets };
}

export function findPhrases(typed: string): Phrase[] {
  const { text, offsets } = normalised(typed);
  const asTyped = (offset: number): number => offsets[offset] ?? typed.length;
  const phrases: Phrase[] = [];
  const words = /[^\s(,]+/g;
  for (let word = words.exec(text); word; word = words.exec(text)) {
    const last = phrases.at(-1);
    const adjoining = last && /^,?\s*(?:[-–] )?$/.test(typed.slice(last.end, asTyped(word.index))) ? last : undefined;
    const hasSchedule = phrases.some(({ terms }) => terms.schedule ?? terms.unsupported);
    const found = longestTermAt(text, word.index, { term: adjoining !== undefined, schedule: hasSchedule });
    if (!found) continue;
    const term = { ...found, start: asTyped(found.start), end: asTyped(found.end) };
    if (adjoining && !adjoining.terms[term.kind]) {
      adjoining.terms[term.kind] = term;
      adjoining.end = term.end;
    } else {
      phrases.push({ start: term.start, end: term.end, terms: { [term.kind]: term } });
    }
    words.lastIndex = found.end;
  }
  return phrases;
}

function longestTermAt(text: string, start: number, isAfter: Record<"term" | "schedule", boolean>): Term | undefined {
  PARTICLE.lastIndex = start;
  if (PARTICLE.test(text)) return undefined;
  let longest: Term | undefined;
  for (const { kind, compiled, follows } of TERM_FORMS) {
    if (follows && !isAfter[follows]) continue;
    const pattern = compiled();
    pattern.lastIndex = start;
    const match = pattern.exec(text);
    if (!match || pattern.lastIndex <= (longest?.end ?? start)) continue;
    const [, lead = "", words = ""] = match;
    longest = { kind, lead: lead.trim(), words, start, end: pattern.lastIndex };
  }
  return longest;
}

/** Null if two phrases give the same kind of fact, as in "monday or tuesday". */
export function mergedTerms(phrases: readonly Phrase[]): Terms | null {
  const all = phrases.flatMap(({ terms }) => Object.entries(terms));
  const merged: Terms = Object.fromEntries(all);
  return Object.keys(merged).length === all.length ? merged : null;
}
