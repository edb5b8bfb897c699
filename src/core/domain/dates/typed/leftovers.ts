// All of what a line says about when is read, or none: "Dentist wendesday at 3pm" must not be due today.

import type { Role } from "./context";
import { LABEL } from "./mask";
import type { Phrase, Terms } from "./phrases";
import {
  either,
  IS_DAY_OF_MONTH,
  MONTH,
  NEXT,
  NTH,
  NUMBER_WORD,
  ORDINAL,
  STREET_ADDRESS,
  TOMORROW,
  UNIT,
  WEEKDAY,
} from "./vocabulary";

const FEAST = "christmas|xmas|easter|thanksgiving|halloween|new year|nye|valentine|eve";
const NAMED_DAY = either(WEEKDAY, TOMORROW, "today|tonight", `(?:the )?${NTH}`);
const OR = "(?:(?:to|through|thru|till?|until|and|or) |[-–&/+] ?)";
const ZONE = "[ecmp][sd]?t|utc|gmt|bst|ces?t|ist|jst|ae[sd]t|eastern|pacific|central|(?!on |in )\\w+ time";

const CONTINUES_AFTER = new RegExp(
  `^,? ?\\(?${either(
    `${OR}?(?:maybe |on |this |${NEXT} |every )?${NAMED_DAY}s?(?![\\w'’])`,
    `(?:${OR}|(?:at|by|from|around|before|after|between) |@ ?)?(?!${STREET_ADDRESS})\\d`,
    `(?:at|around|or) (?:half|quarter|${NUMBER_WORD}|so|later|earlier|${NEXT})\\b`,
    `${OR}(?:an? half|(?:at |in the )?(?:morning|afternoon|evening|night))\\b`,
    `(?:in|of|before|after|from|during|through) (?:the )?(?:${NEXT}|${MONTH}|${FEAST}|spring|summer|autumn|winter)\\b`,
    `(?:except|excluding|unless|but not|until|till?|starting|ending|every|${ZONE})\\b`,
  )}`,
  "i",
);

/** Marks where a phrase starts, for patterns that look both ways from there. */
const HERE = "\u0003";
/** "Monday or friday", "at half 3 tomorrow", "2nd friday", "early next week", "2 days before friday", "3 - 7 May". */
const CONTINUES_BEFORE = new RegExp(
  either(
    `\\b${NAMED_DAY},? ?${OR}?${HERE}`,
    `(?:\\b(?:at|half|past|(?:five|ten|twenty) to) \\d[\\d:.]*|\\d(?::\\d\\d|[ap]m|h\\d\\d|ish)) ${HERE}`,
    `\\b(?:${ORDINAL}|following|alternate|every \\S+) ${HERE}${WEEKDAY}`,
    `\\b(?:early|late|mid) ${HERE}${NEXT}`,
    `\\b${UNIT}s? ${HERE}before`,
    `\\b\\d\\d? ?[-–&,] ?${HERE}\\d`,
  ),
  "i",
);

/** Loose enough for slips of the thumb. */
const HINTS_AT_A_DAY = new RegExp(
  `\\b${either(
    NAMED_DAY,
    MONTH,
    FEAST,
    `${UNIT}|weekend|${NEXT}|every`,
    "(?!birthday|holiday|bday)\\w+(?:day|dya|dat|dsy)|to?m+o?r+\\w*|tomo\\w*|(?:wedn|thurs|tues|satur|frid)\\w*",
    "\\d+[/.-]\\d+",
  )}s?\\b`,
  "i",
);

const HINTS_AT_A_MONTH = new RegExp(`\\b(?:in ${MONTH}|${NEXT} month)\\b`, "i");
const HINTS_AT_A_TIME = new RegExp(
  `\\b(?:at (?!${STREET_ADDRESS})(?:half |\\d)|(?:by|before|after) [\\d:]+ ?[ap]m)|\\d-?ish`,
  "i",
);

const IS_DASH = /^\s*[-–]\s*$/;
const LIMITS_A_REPEAT = /\b(?:until|till?|from|after|except|not|and|or)\s+$/i;

const spaced = (text: string): string => text.replaceAll(LABEL, "").replace(/\s+/g, " ");

/** Whether the masked line says more about when than `read`, the terms of its phrases in the role of "due". */
export function saysMore(line: string, phrases: readonly (Phrase & { role: Role })[], read: Terms): boolean {
  const taken = phrases.filter(({ role }) => role === "due");
  const isCutShort = taken.some(({ start, end }, index) => {
    const before = spaced(line.slice(taken[index - 1]?.end, start));
    const after = spaced(line.slice(end, taken[index + 1]?.start));
    return CONTINUES_BEFORE.test(before + HERE + line.slice(start, end)) || CONTINUES_AFTER.test(after);
  });
  const mayAddToIt = phrases.some(({ role, terms, start, end }) => {
    if (role === "due") return false;
    if (taken.some((next) => next.start > end && IS_DASH.test(line.slice(end, next.start)))) return true;
    // Once the day is known, "Sunday" in "Buy Sunday roast saturday" has nothing left to say.
    if (role === "unclear") return !(terms.day && read.day && !terms.clock && !terms.schedule);
    return !!read.schedule && LIMITS_A_REPEAT.test(line.slice(0, start));
  });
  if (isCutShort || mayAddToIt) return true;
  const rest = taken.reduceRight((text, { start, end }) => text.slice(0, start) + text.slice(end), line);
  if (!(read.clock ?? read.clockRange ?? read.delay) && HINTS_AT_A_TIME.test(rest)) return true;
  if (read.day) return IS_DAY_OF_MONTH.test(read.day.words) && HINTS_AT_A_MONTH.test(rest);
  return !(read.schedule ?? read.delay) && HINTS_AT_A_DAY.test(rest);
}
