import { casual } from "chrono-node/en";

import { MORNING_HOUR } from "../snooze";
import { AMOUNT, either, NUMBER, NUMBER_WORD, numberIn } from "./vocabulary";

/** Times of day are minutes after midnight. The small hours of "tonight" run on past a day's length. */
export const DAY_MINUTES = 24 * 60;
const NOON = DAY_MINUTES / 2;

const MERIDIEM = "(?:[ap]\\.m\\.?|[ap]m)";
const HOUR = either("\\d\\d?", NUMBER_WORD);
/** A time only after a word such as "at": "10", "4.45". */
export const BARE_CLOCK = either("\\d\\d?\\.\\d\\d", "2[0-3]|[01]?\\d", NUMBER_WORD);
/** A time only beside a day: "5p", "0930", "14h30", "half 8", "6ish". */
export const CLIPPED_CLOCK = either(
  "1?\\d[ap]",
  "0\\d[0-5]\\d",
  "(?:1\\d|2[0-3])h[0-5]\\d",
  `half ${HOUR}`,
  "1?\\d(?=-?ish)",
);
/** A time after "at", where "by 2030" would be a year: "1430", "half 3". */
export const CLOCK_AFTER_AT = either("(?:[01]\\d|2[0-3])[0-5][05]", `half ${HOUR}`);
export const CLOCK = either(
  `(?:half past|(?:a )?quarter (?:past|to)) ${HOUR}(?: ?${MERIDIEM})?`,
  `${HOUR}(?:[:.]?\\d\\d)? ?${MERIDIEM}`,
  `\\d\\d?:\\d\\d[ap]?|${HOUR} ?o['’]?clock|(?:12 )?(?:noon|midday|midnight)`,
);
const ANY_CLOCK = either(CLOCK, BARE_CLOCK);
const rangeOf = (start: string, end: string): string =>
  either(`(?:from |at )?${start}(?: ?[-–] ?| (?:to|till?|until) )`, `between ${start} and `) + end;
export const CLOCK_RANGE = rangeOf(ANY_CLOCK, CLOCK);
/** Hours only after a day: "8-12". "10 to 5" is as likely to be 4:50. */
export const BARE_RANGE = rangeOf("(?!(?:5|10) t)(?:1[0-2]|\\d)(?::\\d\\d)?", "(?:1[0-2]|\\d)");

const HOURS = either(`(?:\\d\\.\\d\\d?|half an|${AMOUNT}) ?(?:hours?|hrs?)`, "\\d\\d?h");
const MINUTES = either(`${NUMBER} ?min(?:ute)?s?`, "\\d\\dm");
export const DELAY = either(`${HOURS}(?:(?: and)? ?${MINUTES})?`, MINUTES);

const PART_OF_DAY = /morning|first thing|\bam\b|lunch|afternoon|arvo|\bpm\b|\beve(?!r)|(?<!fort)night|nite/;
const USUAL_HOURS: Record<string, number> = {
  lunch: 12,
  afternoon: 15,
  arvo: 15,
  pm: 15,
  eve: 18,
  night: 20,
  nite: 20,
};
const MORNING_BUSINESS = /\b(?:morning|breakfast|wake|get up|alarm|sunrise|stand-?up|school|gym|run|swim)\b/i;
const DAWN_BUSINESS = /\b(?:morning|breakfast|wake|get up|alarm|sunrise)\b/i;
const NIGHT_BUSINESS =
  /\b(?:evening|night|dinner|supper|drinks|pub|gig|bedtime|lights out)\b|(?:^|\bto )(?:bed|sleep)(?! ?\w)/i;
/** At 10 or 11, these are a matinee or a children's party. */
const EVENING_BUSINESS =
  /\b(?:bar|party|movie|film|cinema|theat(?:re|er)|concert|club|choir|quiz|trivia|bowling|karaoke|poker|comedy|restaurant|curry|pizza|takeaway)\b/i;

const SPELLED_NUMBER = new RegExp(`\\b(?!\\d)${NUMBER}\\b`, "g");
const inDigits = (words: string): string => words.replace(SPELLED_NUMBER, (word) => String(numberIn(word)));

/** In UTC, where no clock change stretches an hour. */
const REFERENCE = { instant: new Date(Date.UTC(2027, 0, 1)), timezone: 0 };

/** The length in milliseconds of words matching `DELAY`. */
export function delayFrom(words: string): number | null {
  const text = `in ${inDigits(words)}`;
  const [result] = casual.parse(text, REFERENCE);
  return result?.text === text ? result.date().getTime() - REFERENCE.instant.getTime() : null;
}

/** The time that "morning" or "tonight" stands for, if the words name a part of the day. */
export function partOfDayIn(words: string): number | undefined {
  const part = PART_OF_DAY.exec(words)?.[0];
  return part === undefined ? undefined : (USUAL_HOURS[part] ?? MORNING_HOUR) * 60;
}

/** What a clock can mean, earliest first: two times if it does not say which half of the day, and none for 25:00. */
export function timesOnClock(words: string): number[] {
  const [, fraction = "", clock = ""] = /^(half (?:past )?|.*quarter \w+ )?(.+)$/.exec(inDigits(words)) ?? [];
  if (/noon|midday|midnight/.test(clock)) return [clock.endsWith("midnight") ? DAY_MINUTES : NOON];
  const [, hour = NaN, minute = 0] = /^(\d\d??)[:.h]?(\d\d|)(?!\d)/.exec(clock)?.map(Number) ?? [];
  const meridiem = /([ap])(?:\.?m|$)/.exec(clock)?.[1];
  if (!(hour <= (meridiem ? 12 : 23) && minute < 60)) return [];
  const time = (meridiem ? (hour % 12) + (meridiem === "p" ? 12 : 0) : hour) * 60 + minute;
  const shift = fraction === "" ? 0 : fraction.startsWith("half") ? 30 : fraction.endsWith("to ") ? -15 : 15;
  const isEitherHalf = !meridiem && hour <= 12 && !clock.startsWith("0");
  return (isEitherHalf ? [time % NOON, (time % NOON) + NOON] : [time]).map((each) => each + shift);
}

/** When words matching `CLOCK_RANGE` can start: "11-1pm" at 11:00, and "2-3pm" at 14:00. */
export function timesAtStartOf(range: string): number[] {
  const [starts = [], ends = []] = range
    .replace(/^(?:from|at|between) /, "")
    .split(/ ?[-–] ?|(?<!quarter) (?:to|till?|until|and) /)
    .map(timesOnClock);
  const fits = (start: number, end: number) => starts.length === 1 || (end - start + DAY_MINUTES) % DAY_MINUTES < NOON;
  return starts.filter((start) => ends.some((end) => fits(start, end)));
}

/** The one of a clock's two times that lies in a part of the day. The night lasts until 4:00, or any time that says "am". */
export function timeInPartOfDay([early, late]: [number, number], part: number): number {
  const nightEnds = early === late ? NOON : 4 * 60;
  if (part >= 18 * 60 && early < (part >= 20 * 60 ? nightEnds : 60)) return early + DAY_MINUTES;
  return part < NOON || Math.abs(early - part) < Math.abs(late - part) ? early : late;
}

/** A clock's two times, the likelier first. `hasPassed` is for a time with no day, which may well mean today. */
export function likelierFirst(
  [early, late]: [number, number],
  title: string,
  hasPassed: (time: number) => boolean,
): number[] {
  const hour = Math.floor(early / 60);
  if (hour < 1) return [late, early + DAY_MINUTES];
  const isThisEvening = hour < 9 && hasPassed(early) && !hasPassed(late) && !MORNING_BUSINESS.test(title);
  const isLastMinute = late === DAY_MINUTES - 1;
  const isLate =
    isThisEvening || isLastMinute || NIGHT_BUSINESS.test(title) || (hour < 10 && EVENING_BUSINESS.test(title));
  const isEarly = DAWN_BUSINESS.test(title) ? hour >= 4 : hour >= 7 && !isLate;
  return isEarly ? [early, late] : [late, early];
}
