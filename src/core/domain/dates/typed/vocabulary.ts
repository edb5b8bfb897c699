// The words that the grammar is made of. Patterns are strings with no capturing groups, so that they compose.

import { MONTH_NAMES, WEEKDAY_NAMES } from "../repeat/words";
import { type Unit, UNITS } from "../repeat/rule";

export const either = (...patterns: string[]): string => `(?:${patterns.join("|")})`;

/** V8 compiles a pattern straight to machine code for a text this long. Going by way of bytecode takes five times longer. */
const LONG_TEXT = "\0".repeat(1000);

/** A large pattern, compiled when it is first needed. */
export function onceNeeded(source: string, flags?: string): () => RegExp {
  let pattern: RegExp | undefined;
  return () => {
    if (!pattern) (pattern = new RegExp(source, flags)).test(LONG_TEXT);
    return pattern;
  };
}

const NUMBER_WORDS = "one two three four five six seven eight nine ten eleven twelve".split(" ");
const ORDINAL_WORDS = "first second third fourth fifth".split(" ");
const OTHER_NUMBERS: Record<string, number> = { other: 2, couple: 2, last: -1, fifteen: 15, twenty: 20, thirty: 30 };

export const FULL_WEEKDAY = "(?:mon|tues|wednes|thurs|fri|satur|sun)day";
export const WEEKDAY = either(FULL_WEEKDAY, "(?:mon|tues?|weds?|thu(?:rs?)?|fri|sat|sun)\\b\\.?");
export const WORKDAY = "(?:week|work|working |work |business )day";
export const IS_WEEKDAY = new RegExp(`^${WEEKDAY}$`);
export const MONTH = either(
  "january|february|march|april|may|june|july|august|september|october|november|december",
  "(?:jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec)(?![a-z])\\.?",
);
export const NUMBER_WORD = either(...NUMBER_WORDS);
export const NUMBER = either("\\d{1,3}", NUMBER_WORD, "fifteen|twenty|thirty");
export const AMOUNT = either(NUMBER, "a couple(?: of)?", "an?");
export const NTH = "\\d{1,2}(?:st|nd|rd|th)";
export const IS_DAY_OF_MONTH = new RegExp(`^(?:the )?${NTH}$`);
export const ORDINAL = either(NTH, ...ORDINAL_WORDS);
export const UNIT = either("day|week|wk|fortnight|month|mth|mo|quarter|year|yr");
export const NEXT = "ne?xt";
export const TOMORROW = "(?:tomm?orr?ow?|tmrw?|tmw|tomoz|2morr?ow?|2mrw)";
export const PART_OF_TODAY = "(?:morning|afternoon|arvo|evening|eve)";
export const STREET_ADDRESS =
  "\\d+[a-z]?(?: (?!(?:at|on|in) )[a-z]+){1,2} (?:street|st|road|rd|lane|avenue|ave|square)\\b";
export const DAY_OF_YEAR = either(
  `(?:the )?${ORDINAL} of ${MONTH}`,
  `(?:the (?=${NTH}))?(?:${NTH}|\\d{1,2})(?: of | |-)?${MONTH}`,
  `${MONTH}(?: the | )?(?:${NTH}|\\d{1,2}(?! ?[ap]m\\b))`,
);

/** One way to write something, and what its lower-case words then mean. */
export type Form<Meaning> = [pattern: string, meaning: Meaning];

/** The forms' patterns, and the meaning of words that one of them matched. */
export function grammarOf<Meaning>(forms: Form<Meaning>[]) {
  const whole = forms.map(([pattern, meaning]) => ({ pattern: onceNeeded(`^(?:${pattern})$`), meaning }));
  return {
    patterns: forms.map(([pattern]) => pattern),
    meaningOf: (words: string) => whole.find(({ pattern }) => pattern().test(words))?.meaning,
  };
}

function finder(pattern: string): (words: string) => string | undefined {
  const compiled = new RegExp(`(?<![a-z])${pattern}(?=s?(?![a-z]))`);
  return (words) => compiled.exec(words)?.[0];
}

function nameFinder(pattern: string, names: readonly string[]): (words: string) => number | undefined {
  const find = finder(pattern);
  return (words) => {
    const prefix = find(words)?.slice(0, 3);
    return prefix === undefined ? undefined : names.findIndex((name) => name.toLowerCase().startsWith(prefix));
  };
}

/** 0 is Sunday. */
export const weekdayIn = nameFinder(WEEKDAY, WEEKDAY_NAMES);
/** 0 is January. */
export const monthIn = nameFinder(MONTH, MONTH_NAMES);

const findNumber = finder(either(ORDINAL, NUMBER, ...Object.keys(OTHER_NUMBERS)));

/** The first number among the words, or 1 as in "a week". "Last" is -1. */
export function numberIn(words: string): number {
  const word = findNumber(words) ?? "1";
  return (
    OTHER_NUMBERS[word] ?? (NUMBER_WORDS.indexOf(word) + 1 || ORDINAL_WORDS.indexOf(word) + 1 || parseInt(word, 10))
  );
}

const findUnit = finder(either(UNIT, "d|w"));

/** "3 days", "2w", "a fortnight", "every other month". */
export function periodIn(words: string): { amount: number; unit: Unit } {
  const amount = numberIn(words.replace(/\d(?=[dwfmqy])/, "$& "));
  const initial = findUnit(words)?.[0];
  if (initial === "f") return { amount: 2 * amount, unit: "week" };
  if (initial === "q") return { amount: 3 * amount, unit: "month" };
  return { amount, unit: UNITS.find((unit) => unit[0] === initial) ?? "day" };
}
