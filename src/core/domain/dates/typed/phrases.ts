// The shapes of phrase that quick-add reads. chrono-node alone finds a date in "the 3rd bedroom" and "sun cream",
// so it is only ever given text that has one of these shapes.

const either = (...patterns: string[]): string => `(?:${patterns.join("|")})`;

export const NUMBER_WORDS = "one two three four five six seven eight nine ten eleven twelve".split(" ");
export const ORDINAL_WORDS = "first second third fourth fifth".split(" ");

export const WEEKDAY = either("(?:mon|tues|wednes|thurs|fri|satur|sun)day", "mon|tues?|wed|thu(?:rs?)?|fri|sat|sun");
const MONTH = either(
  "january|february|march|april|may|june|july|august|september|october|november|december",
  "jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec",
);
const NUMBER = either("\\d{1,3}", ...NUMBER_WORDS);
const NTH = "\\d{1,2}(?:st|nd|rd|th)";
const DAY_NUMBER = either(NTH, "\\d{1,2}");
const DAY_OF_YEAR = either(`(?:the (?=${NTH}))?${DAY_NUMBER} (?:of )?${MONTH}`, `${MONTH} ${DAY_NUMBER}`);

const DAY = either(
  "(?:the )?day after tomorrow|today|tonight|tomorrow|tmrw?",
  `(?:${WEEKDAY},? )?${DAY_OF_YEAR}(?:,? \\d{4})?`,
  `${WEEKDAY} next week|next week (?:on )?${WEEKDAY}`,
  `(?:this |next )?${WEEKDAY}`,
  "(?:the )?end of (?:the )?month|this weekend|next week|next month|this (?=morning|afternoon|evening)[a-z]+",
  `in (?:${NUMBER}|a) (?:day|week|month|year)s?`,
  "\\d{4}-\\d\\d-\\d\\d|\\d{1,2}/\\d{1,2}(?:/\\d{4}|/\\d\\d)?|\\d{1,2}\\.\\d{1,2}\\.\\d{4}",
);

const TWELVE_HOUR = "\\d{1,2}(?:[:.]\\d\\d)? ?(?:[ap]m|[ap]\\.m\\.)";
const AT = either("at ", "by ", "@ ?");
const CLOCK = either(TWELVE_HOUR, "\\d{1,2}:\\d\\d", "noon|midday");
const TIME_BESIDE_DAY = either(`${AT}?${CLOCK}`, "(?:in the )?(?:morning|afternoon|evening)|night");
const LEAD = either("due on ", "due by ", "due ", "on ", "by ");

const WEEKDAYS = `${WEEKDAY}(?:(?:,? and |, ?| & |/| )${WEEKDAY}){0,6}`;
const PLACE = either(NTH, ...ORDINAL_WORDS, "last");
const OF_MONTH = "(?: of (?:the|each|every) month)";
const PLACE_IN_MONTH = either(`${PLACE} (?:${WEEKDAY}|weekday|workday)`, "(?:first|last) day", NTH);
export const ADVERB = "daily|weekly|fortnightly|monthly|quarterly|yearly|annually";
const SCHEDULE = either(
  ADVERB,
  `every (?:other |${NUMBER} )?weeks? on ${WEEKDAYS}`,
  `every (?:other |${NUMBER} )?months? on (?:the )?${PLACE_IN_MONTH}`,
  `every (?:year on )?${DAY_OF_YEAR}`,
  `every (?:other |${NUMBER} |(?:${NTH}|second|third) (?=day(?! of)|week\\b|month))?(?:day|week|month|year)s?`,
  `every ${PLACE_IN_MONTH}${OF_MONTH}?`,
  `(?:on the )?${PLACE_IN_MONTH} of every month`,
  `every (?:other )?${WEEKDAYS}`,
  "every (?:weekday|workday|weekend|fortnight|quarter|morning|afternoon|evening|night)",
);

const START = String.raw`(?<=^|[\s(])`;
/** No letter, possessive, unit or further part of a number may follow. */
const END = String.raw`(?=$|[\s)]|[,.:;!?](?:$|\s))`;

/** Longer shapes come first. Named groups give the parts. */
export const PHRASES = [
  `(?<schedule>${SCHEDULE})(?<afterCompletion> after (?:completion|completing|done))?(?: (?<time>${TIME_BESIDE_DAY}))?` +
    `(?: (?:starting|from) (?:on )?(?<day>${DAY}))?(?: until (?<until>${DAY})| (?:for )?(?<count>\\d{1,3}) times)?`,
  `(?<time>${AT}?${CLOCK}),? (?<lead>on )?(?<day>${DAY})`,
  `(?<lead>${LEAD})?(?<day>${DAY})(?:,? (?<time>${TIME_BESIDE_DAY}))?`,
  `(?<delay>in (?:${NUMBER}|an|half an) (?:hours?|minutes?|mins?))`,
  `(?<time>${AT}${CLOCK}|${TWELVE_HOUR})`,
].map((pattern) => new RegExp(`${START}${pattern}${END}`, "giu"));

/** What follows the first half of a range or a choice, as in "Monday to Friday" and "3pm or 4pm". */
export const SECOND_HALF = new RegExp(
  `^,? ?(?:to|through|till|until|and|or|[-–&]) ?(?:${DAY}|\\d+(?:st|nd|rd|th|[ap]m)?|the ${NTH})\\b`,
  "i",
);

export type Parts = Partial<
  Record<"schedule" | "afterCompletion" | "lead" | "day" | "time" | "delay" | "until" | "count", string>
>;
