// All of what a line says about when is read, or none: "Dentist wendesday at 3pm" must not be due today.

import type { Role } from "./context";
import { LABEL } from "./mask";
import { isStart, type Phrase, type Terms } from "./phrases";
import { PLURAL_DAY } from "./schedules";
import { respelled } from "./slips";
import {
  AMOUNT,
  either,
  IS_DAY_OF_MONTH,
  MONTH,
  NEXT,
  NTH,
  NUMBER,
  NUMBER_WORD,
  ORDINAL,
  STREET_ADDRESS,
  TOMORROW,
  UNIT,
  WEEKDAY,
} from "./vocabulary";
import { TAKES_A_PERSON } from "./word-lists";

const FEAST = "christmas|xmas|easter|thanksgiving|halloween|new year|nye|valentine|eve";
const NAMED_DAY = either(WEEKDAY, TOMORROW, "today|tonight", `(?:the )?${NTH}`);
const WHICH_ONES = `${NEXT}|following|prev|previous|odd|even|alt|alternat(?:e|ing)|repeating|recurring|ev|every ?\\S*`;
const OR = "(?:(?:to|through|thru|till?|until|and|or) |[-–&/+] ?)";
const ZONE =
  "[ecmp][sd]?t|utc|gmt|bst|ces?t|ist|jst|sgt|hkt|(?:ae|nz)[sd]?t|eastern|pacific|central|mountain|(?!on |in )(?:new |hong |\\w+ (?=coast))?\\w+ time";

const CONTINUES_AFTER = new RegExp(
  `^,? ?\\(?${either(
    `${OR}?(?:maybe |on |this |${NEXT} |every )?${NAMED_DAY}s?(?![\\w'’])`,
    `(?:${OR}|(?:at|by|from|around|before|after|between) |@ ?)?(?!${STREET_ADDRESS})\\d`,
    `(?:at|around|or) (?:half|quarter|${NUMBER_WORD}|so|later|earlier|${NEXT})\\b`,
    `${OR}(?:an? half|(?:at |in the )?(?:morning|afternoon|evening|night|[ap]m))\\b`,
    `(?:in|of|before|after|from|during|through) (?:the )?(?:${NEXT}|${MONTH}|${FEAST}|spring|summer|autumn|winter)\\b`,
    `(?:except|excluding|unless|but not|until|till?|starting|ending|every|${ZONE})\\b`,
  )}`,
  "i",
);

/** Marks where a phrase starts, for patterns that look both ways from there. */
const HERE = "\u0003";
const CONTINUES_BEFORE = new RegExp(
  either(
    // "Monday or friday", "3 - 7 May"
    `\\b${NAMED_DAY},? ?${OR}?${HERE}|\\b\\d\\d? ?[-–&,] ?${HERE}\\d|\\b${MONTH} ${HERE}${NTH}`,
    // "Ten to 3 tomorrow", "9.30 friday", "3 05pm"
    `(?:\\b(?:at|half|past|before|after|till?|(?:five|ten|twenty) to) \\d[\\d:.]*|\\d(?::\\d\\d|[ap]m|h\\d\\d|ish)) ${HERE}`,
    `(?:^| )(?:[0-2]?\\d\\.(?:00|15|30|45)|\\d{4} ?hrs) ${HERE}|\\b\\d\\d? ${HERE}(?:0[05]|10) ?pm`,
    // "2nd friday", "alternate fridays", "4 weekends", "6 monthly"
    `\\b(?:${ORDINAL}|${WHICH_ONES}) ${HERE}${WEEKDAY}`,
    `\\b${NUMBER} ${HERE}${PLURAL_DAY}| (?:[2-6]|${NUMBER_WORD}|half|semi|tri) ${HERE}(?:week|month|year)ly`,
    // "Early next week", "an hour before 3pm", "two weeks on friday"
    `\\b(?:early|late|mid) ${HERE}${NEXT}`,
    `\\b(?:${UNIT}|the night|${AMOUNT} ?(?:hour|hr|min|minute))s? ${HERE}(?:before|after)`,
    `(?<!\\b(?:the|my|this|last|${NEXT}|for \\S+) )\\b(?:week|wk|fortnight|month)s? ${HERE}(?:on |this |${NEXT} )?${NAMED_DAY}`,
  ),
  "i",
);

/** Loose enough for slips of the thumb. */
const HINTS_AT_A_DAY = new RegExp(
  `\\b${either(
    NAMED_DAY,
    MONTH,
    FEAST,
    `\\d*${UNIT}|in \\dd|weekend|wk\\w+|${NEXT}|every`,
    `(?<!1 )(?:on|the) \\d\\d?(?= *$)|on the (?:${ORDINAL}|(?:six|seven|eigh|nin|ten|eleven|twelf|\\w+teen|\\w+tie)th|twenty)`,
    "2mo?r\\w*|tm[a-z]{0,2}|(?:m|t|w|th?r?|fr?|sn|st)[sd]{0,2}dy|thrs?",
    "(?!birthday|holiday|bday)\\w+(?:day|dya|dat|dsy)|to?m+o?r+\\w*|tomo\\w*|(?:wedn|thurs|tues|satur|frid)\\w*",
    "\\d+[/.-]\\d+",
  )}s?\\b`,
  "i",
);

/** A timetable's days: "Th", "MWF", "M-F". */
const DAY_LETTERS = /\b(?:T[uh]|Fr|Sa|M[-/]?W(?:[-/]?F)?|M-(?:F|Th)|Tu?[-/]?Th|T\/?R|W\/?F|mwf|m-f|tth)\b/;
const HINTS_AT_A_MONTH = new RegExp(`\\b(?:(?:in|during|from|starting|until) ${MONTH}|${NEXT} month)\\b`, "i");
const HINTS_AT_A_TIME = new RegExp(
  `\\b(?:at (?!${STREET_ADDRESS})(?:half |\\d)|(?:by|before|after|for) [\\d:]+ ?[ap]m)|\\d-?ish`,
  "i",
);

const IS_DASH = /^\s*[-–]\s*$/;
const LIMITS_A_REPEAT = /\b(?:until|till?|from|after|except|not|and|or)\s+$/i;

const tidied = (text: string): string => respelled(text).replaceAll(LABEL, "").replace(/\s+/g, " ");

/** "Gym tom 6pm" may be tomorrow. "Call tom 6pm" and "Pick up Tom 6pm" name a person. */
function hasClippedDay(text: string): boolean {
  const [match, previous = ""] = /^To[md](?![\w'’])|(?:\b([\w/]+) )?\bto[md](?![\w'’])/.exec(text) ?? [];
  return !!match && !TAKES_A_PERSON.has(previous.toLowerCase()) && !/^(?:with|w\/?|for|to|and)$/.test(previous);
}

/** Whether the masked line says more about when than `read`, the terms of its phrases in the role of "due". */
export function saysMore(line: string, phrases: readonly (Phrase & { role: Role })[], read: Terms): boolean {
  const taken = phrases.filter(({ role }) => role === "due");
  const isCutShort = taken.some(({ start, end }, index) => {
    const before = tidied(line.slice(taken[index - 1]?.end, start));
    const after = tidied(line.slice(end, taken[index + 1]?.start));
    return CONTINUES_BEFORE.test(before + HERE + line.slice(start, end)) || CONTINUES_AFTER.test(after);
  });
  const mayAddToIt = phrases.some(({ role, terms, start, end }) => {
    if (role === "due") return false;
    if (taken.some((next) => next.start > end && IS_DASH.test(line.slice(end, next.start)))) return true;
    // Once the day is known, "Sunday" in "Buy Sunday roast saturday" has nothing left to say.
    if (role === "unclear") return !(terms.day && read.day && !terms.clock && !terms.schedule);
    if (read.schedule) return LIMITS_A_REPEAT.test(line.slice(0, start));
    // "Daily call mum 8pm" and "Weekly swim starting monday" are no one-offs.
    return !!terms.schedule && (read.day ? isStart(read.day) : start === 0);
  });
  if (isCutShort || mayAddToIt) return true;
  const rest = respelled(taken.reduceRight((text, { start, end }) => text.slice(0, start) + text.slice(end), line));
  if (!(read.clock ?? read.clockRange ?? read.delay) && HINTS_AT_A_TIME.test(rest)) return true;
  if (read.day) return IS_DAY_OF_MONTH.test(read.day.words) && HINTS_AT_A_MONTH.test(rest);
  if (read.schedule) return HINTS_AT_A_MONTH.test(rest);
  return !read.delay && (HINTS_AT_A_DAY.test(rest) || DAY_LETTERS.test(rest) || hasClippedDay(rest));
}
