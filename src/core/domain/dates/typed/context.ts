import { hasWords, LABEL, wordsIn } from "./mask";
import type { Phrase, Terms } from "./phrases";
import { ADVERB } from "./schedules";
import { BARE_CLOCK, CLIPPED_CLOCK } from "./times";
import { IS_DAY_OF_MONTH, IS_WEEKDAY, WEEKDAY } from "./vocabulary";
import {
  CARRIES_ON,
  DESCRIBES_A_REPEAT,
  HAPPENS_AT_A_TIME,
  HAS_A_READING,
  HAS_A_SCORE,
  HAS_A_WEEKLY,
  HAS_AN_AMOUNT,
  IS_NUMBERED,
  IS_ON_A_STREET,
  MAKES_A_RULE,
  MAKES_A_STATEMENT,
  MAKES_A_SUBJECT,
  NAMES_A_DAY,
  SETS_A_LEVEL,
  TAKES_A_DAY,
  TAKES_A_NAME,
  TAKES_A_PERSON,
  VERBS,
} from "./word-lists";

/** What a phrase does in its line: says when the task is due, belongs to the title, or could be either. */
export type Role = "due" | "title" | "unclear";

/** A phrase among the other words of a masked line. */
interface Setting {
  terms: Terms;
  /** Whether the phrase is one term. Two side by side, as in "sun 1pm", vouch for each other. */
  isLone: boolean;
  before: string;
  written: string;
  /** It has no words if another phrase comes next, as in "tomorrow @home 3pm". */
  after: string;
  /** The words before it in lower case, and the last of those. */
  earlier: string[];
  previous: string;
  titleHas(list: Set<string>): boolean;
}

export function roleOf({ start, end, terms }: Phrase, line: string, all: readonly Phrase[]): Role {
  const [before, after] = [line.slice(0, start), line.slice(end)];
  const untilNextPhrase = line.slice(end, all.find((next) => next.start >= end)?.start);
  const earlier = wordsIn(before.toLowerCase());
  const others = `${before} ${after}`.toLowerCase().split(/[^a-z]+/);
  const setting: Setting = {
    terms,
    isLone: Object.keys(terms).length === 1,
    before,
    written: line.slice(start, end),
    after: hasWords(untilNextPhrase) ? after : untilNextPhrase,
    earlier,
    // A token or an address in between is the object of whatever came before it.
    previous: before.trimEnd().endsWith(LABEL) ? "" : (earlier.at(-1) ?? ""),
    titleHas: (list) => others.some((word) => list.has(word)),
  };
  if ([isSubject, isName, isPlainWord, isPlainNumber, isMeasure, isAdjective].some((test) => test(setting)))
    return "title";
  const isClear = !isInStatement(setting) && standsApart(setting) && isSurelyTime(setting, all.length > 1);
  return isClear ? "due" : "unclear";
}

const IS_BARE_CLOCK = new RegExp(`^(?:${BARE_CLOCK}|${CLIPPED_CLOCK})$`);
const IS_ADVERB = new RegExp(`^(?:${ADVERB}|\\S+ly|(?:on )?\\w+(?:days|ends))$`);

const IS_WEEKDAY_AND_DATE = new RegExp(`^${WEEKDAY},? .*\\d`);

const isCapitalised = (text = ""): boolean => /^\p{Lu}/u.test(text);

/** "Notes from Monday", "Plan next week", "Essay on 9/11". */
function isSubject({ terms: { day }, isLone, before, written, earlier, previous }: Setting): boolean {
  const isLetter = /\p{Ll} A\s+$/u.test(before);
  if (MAKES_A_SUBJECT.has(previous) && !isLetter) return true;
  if (/^(?:essay|article|chapter|notes|focus)$/.test(previous) && /^on /i.test(written)) return true;
  return isLone && day?.lead === "" && !/^in /.test(day.words) && earlier.length === 1 && TAKES_A_DAY.has(previous);
}

/** "Black Friday", "Watch Freaky Friday", "USA Today", "at TGI Fridays". In "Call Anna Friday" only Anna is a name. */
function isName({ terms: { day, clock }, before, written, earlier, previous }: Setting): boolean {
  if (/\bEve\b/.test(written)) return true;
  if (clock || previous === "") return false;
  if (day?.lead === "" && IS_WEEKDAY.test(day.words) && NAMES_A_DAY.has(previous)) return true;
  const typed = wordsIn(before);
  const hasOddCapital = /\b(?:To(?:day|morrow|night)|Every|Days?|Weeks?|Minutes|Hours|[A-Z][a-z]+ly)\b/.test(written);
  const continuesName = isCapitalised(typed.at(-1)) && isCapitalised(written) && !/[,:]$/.test(previous);
  if (TAKES_A_NAME.has(earlier[0] ?? "")) {
    const opensName = typed.length === 1 && /^[A-Z]\w+days$/.test(written);
    return hasOddCapital || opensName || (continuesName && typed.length > 1 && !/\d/.test(written));
  }
  const endsName = /^\w+days$/.test(written) && /^(?:at|for|from)$/.test(earlier.at(-2) ?? "");
  return continuesName && (hasOddCapital || endsName) && !typed.every(isCapitalised);
}

/** "Get some sun", "Text Thu", "Print in 3d", "End of year review". */
function isPlainWord({ terms: { day, endOfDay }, isLone, written, after, previous }: Setting): boolean {
  if (!isLone) return false;
  if (!day) return endOfDay !== undefined && written === "cob";
  const { lead, words } = day;
  if (lead !== "") return false;
  if (/\bend\b/.test(words)) return previous === "" && /^ \w/.test(after);
  if (/^(?:mon|wed|thu|sat)$/.test(words)) {
    const opensTitle = previous === "" && /^ \w+ \w+$/.test(after);
    return written === "SAT" || TAKES_A_PERSON.has(previous) || opensTitle;
  }
  return /^(?:sun\.?|in [23]d|yesterday|.* ago)$/.test(words);
}

const IS_FRACTION = /^(?:1\/2|[12]\/3|[13]\/4|[1357]\/8|1?[13579]\/16|24\/7)$/;

/** "Order plywood 3/4", "Review slides 4/12", "Came 2nd", but not "Science fair 2/18" or "Pay Visa 15th". */
function isPlainNumber({ terms, isLone, before, after, earlier, previous, titleHas }: Setting): boolean {
  const { day, clockRange } = terms;
  const isNumbered = IS_NUMBERED.has(previous.replace(/s?:?$/, ""));
  if (clockRange) return isNumbered && /^\d+-\d+$/.test(clockRange.words);
  if (!isLone || !day) return false;
  const { lead, words } = day;
  if (IS_FRACTION.test(words)) return /^(?:on|by|)$/.test(lead);
  if (lead !== "") return lead === "on" && /^\d+\D\D$/.test(words) && IS_ON_A_STREET.has(previous);
  if (/^\d+\/\d+$/.test(words)) return isNumbered || titleHas(HAS_A_SCORE);
  if (!IS_DAY_OF_MONTH.test(words)) return false;
  const isObject = (earlier.length === 1 && VERBS.has(previous)) || /(?:['’]|\bfor \w+)s $/.test(before);
  if (isObject || hasWords(after)) return true;
  // "Henry the 8th"
  return !titleHas(HAS_AN_AMOUNT) && (!words.startsWith("the") || / [A-Z]\w+ $/.test(before));
}

/** After one of these, "in 30 days" is how long something takes. */
const FEAT =
  /^\s*(?:learn|master|lose|solve|get fit|(?:run|swim|row|walk|cycle|ride|do) (?:\d\w*|a mile|a marathon))\b|\b(?:how to|life|\d+km?)\b/i;

/** "Run 5k in 25 minutes", "Sell at 12.50", "Clip video at 1:30". */
function isMeasure({ terms: { clock }, isLone, before, written, titleHas }: Setting): boolean {
  if (!isLone) return false;
  if (!clock) return /^in /i.test(written) && FEAT.test(before);
  if (/^[12]\d{3}$/.test(clock.words) && titleHas(SETS_A_LEVEL)) return true;
  return !/[a-z]/.test(clock.words) && titleHas(HAS_A_READING);
}

/** "Write weekly report" and "Move the design weekly", but not "Water the plants weekly". */
function isAdjective(setting: Setting): boolean {
  const { terms, isLone, before, earlier, previous } = setting;
  if (!isLone || !IS_ADVERB.test((terms.schedule ?? terms.unsupported)?.words ?? "")) return false;
  if (earlier.length === 0) return !/^\s*[:,–—-]/.test(setting.after);
  const isObject =
    (earlier.length === 1 && TAKES_A_DAY.has(previous) && previous !== "read") || /\bfor the \w+ $/i.test(before);
  return isObject || !standsApart(setting) || earlier.some((word) => HAS_A_WEEKLY.has(word));
}

const QUESTION =
  /^\s*(?:which|does|when (?:do|does|will|can)|(?:can|could|will|would|should|shall|do) (?:i|he|she|you)|(?:will|would) (?:it|the))\b/;
/** "Stop buying coffee every day", "Ask about working from home fridays", "Look for a shop open sundays". */
const SPEAKS_OF_A_HABIT = /\b(?:stop|about) \w{2,}ing\b|\blook (?:for|into)\b|\w open $/;

/** In "Ask if she is free tomorrow" and "Ordered on Monday", the date belongs to something said or done. */
function isInStatement({ terms, before }: Setting): boolean {
  const clause =
    before
      .toLowerCase()
      .replaceAll("’", "'")
      .split(/[,;:(]| [-–] /)
      .at(-1) ?? "";
  const isTold =
    /^\s*(?:[a-z]{2,}[^e\s]ed|left|lost|paid|sent|bought)\b|\blast \w+ed $|\b(?:note|say|them|him|her) that \S/.test(
      clause,
    );
  const has = (list: Set<string>): boolean => wordsIn(clause).some((word) => list.has(word));
  const describesRepeat =
    !!terms.schedule && !terms.clock && (has(DESCRIBES_A_REPEAT) || SPEAKS_OF_A_HABIT.test(clause));
  return isTold || describesRepeat || QUESTION.test(clause) || has(MAKES_A_STATEMENT);
}

/** A date closes a title, opens it, or is followed by a word such as "with". Before a noun it describes the noun. */
function standsApart({ terms, before, after, earlier, previous }: Setting): boolean {
  if (!hasWords(after)) return true;
  const [next = "", ...later] = wordsIn(after);
  const lowered = next.toLowerCase();
  if (/^[,;:.!?()–—-]/.test(next)) return true;
  if (/^(?:is|was|of)$/.test(lowered)) return false;
  const { day, schedule, clock, delay } = terms;
  const endsInNumber = Object.values(terms).at(-1) === clock && IS_BARE_CLOCK.test(clock?.words ?? "");
  const mayDescribeNoun = endsInNumber || /^(?:about|before|after)$/.test(clock?.lead ?? "");
  const isFull = (day ?? schedule) !== undefined && clock !== undefined && !mayDescribeNoun;
  if (hasWords(before)) {
    const awaitsObject = earlier.length === 1 && (VERBS.has(previous) || TAKES_A_DAY.has(previous));
    return CARRIES_ON.has(lowered) || (isFull && !awaitsObject);
  }
  if (isFull || IS_WEEKDAY_AND_DATE.test(day?.words ?? "") || (VERBS.has(lowered) && later.length > 0)) return true;
  // "Tomorrow 2 loads of washing"
  if (endsInNumber && clock?.lead === "") return false;
  const isAdverbial = !!(schedule ?? delay) || !!day?.lead || /^(?:to|tm)/.test(day?.words ?? "");
  return isAdverbial && !isCapitalised(next) && !/^(?:and|or)$/.test(next);
}

/** "3pm" is always a time. "At 4", "3:16", "9-5pm" and "in the morning" need more to go on. */
function isSurelyTime({ terms, isLone, written, after, titleHas }: Setting, hasOtherPhrases: boolean): boolean {
  const { clock, clockRange, partOfDay } = terms;
  if (isLone && partOfDay) return hasOtherPhrases;
  if (clock?.lead === "" && IS_BARE_CLOCK.test(clock.words) && titleHas(HAS_AN_AMOUNT)) return false;
  // "Visit flat 4a tomorrow", "Chase invoice 0915 friday"
  if (clock?.lead === "" && Object.values(terms)[0] === clock && /^\d+a?$/.test(clock.words)) return false;
  // "No coffee after 2pm" holds for every day.
  if (isLone && /^(?:before|after)$/.test(clock?.lead ?? "") && titleHas(MAKES_A_RULE)) return false;
  if (titleHas(HAPPENS_AT_A_TIME)) return true;
  if (isLone && clockRange) return hasOtherPhrases;
  if (!clock || /[ap]\.?m|clock|past/.test(clock.words)) return true;
  if (/^(?:1[3-9]|2[0-3]):[0-5][05]$/.test(clock.words)) return true;
  // "Study John 3:16 tomorrow" opens with a verse.
  if (clock.lead === "") return !isLone && (Object.values(terms)[0] !== clock || /^0|[05a-z]$/.test(clock.words));
  const endsOnAnHour = /^at (?:[1-9]|1[0-2]|\d{4})$/i.test(written) && !hasWords(after) && !titleHas(SETS_A_LEVEL);
  return !isLone || hasOtherPhrases || endsOnAnHour || /:|noon|mid|half/.test(clock.words);
}
