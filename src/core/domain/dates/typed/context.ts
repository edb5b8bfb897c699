import { findTokens } from "@/core/domain/text/tokens";
import { ADVERB, type Parts, SECOND_HALF } from "./phrases";

/** Stand-ins, letter for letter, for text that is never read: quotations, and tokens and addresses. */
const QUOTED = "\u0001";
const LABEL = "\u0002";

const QUOTATION = /(?<=^|[\s([])(?:["“„«`][^"“”»`]*["“”»`]?|['‘](?=\p{L}).*?(?:['’](?!\p{L})|$))/gu;
const ADDRESS = /(?<=^|\s)(?:\S+:\/\/|www\.|mailto:|[^\s@]+@)\S+/gi;

export function masked(text: string): string {
  const withoutTokens = findTokens(text).reduce(
    (rest, { start, end }) => rest.slice(0, start) + LABEL.repeat(end - start) + rest.slice(end),
    text,
  );
  return withoutTokens
    .replace(ADDRESS, (address) => LABEL.repeat(address.length))
    .replace(QUOTATION, (quotation) => QUOTED.repeat(quotation.length));
}

const words = (list: string): Set<string> => new Set(list.split(/\s+/));

/** After these, a date is what the task is about, and not when it is due. */
const MAKES_A_SUBJECT = words(`a an the my our your his her their its that last past each every all any per one other
  for from of about since until till to before after between through than as like into re regarding versus vs and or
  not no is are was were be it's means says said dated called named titled expires expired ends ended starts opens
  closes arrives arrived leaves departs due next this on by at`);
/** Before a day's name, these make a feast or a label of it. */
const NAMES_A_DAY = words(`good black cyber easter palm ash shrove maundy holy whit giving super taco casual blue
  pancake bloody fat meatless with in version`);
/** With nothing in between, the day is the object of these verbs. */
const TAKES_A_DAY = words(`plan review watch rewatch read stream cancel confirm skip enjoy organise organize schedule
  prepare block swap`);
/** These can join the rest of a title on after its date. */
const CARRIES_ON = words("about with for re regarding to at in if when before after because so via and then or");
const VERBS_BEFORE_A_NAME = words("call ring phone text email e-mail message meet visit see ask tell pay with to");
const ALSO_PLAIN_WORDS = /^(?:mon|thu|wed|sat|sun)$/i;
/** "In 30 days" after one of these is how long something takes. */
const FEAT = /^(?:learn|master|run|swim|lose|how|get fit|around)\b|\b(?:how to|life)\b/i;
/** After these the date belongs to something said or asked: "Ask if she is free tomorrow". */
const REPORTED = /\b(?:why|whether|if|what|how|who|is|are|was|saying|says|(?:note|say|them|him|her) that)\b[^,;:(]*$/i;
/** Beside these, "at 12:45" is a place in a recording. */
const RECORDING = /\b(?:video|clip|audio|track|recording|transcript|podcast|episode|timestamp)\b/i;
/** With one of these in the title, "weekly" is a meeting, a paper or a price plan. */
const HAS_A_WEEKLY = words(`the a team join attend host lead move reschedule cancel skip prepare prep subscribe renew
  switch change make set choose compare try billed paid charged is are was why if whether`);
const CHORES = words("water feed walk clean wash pay empty take call back charge mow hoover vacuum test descale");
const COUNTS_TIMES = /^(?:once|twice|times|\d+x|bi|semi|half)$/;
const IS_ADVERB = new RegExp(`^(?:${ADVERB})$`, "i");

const wordsIn = (text: string): string[] => text.replaceAll(LABEL, "").split(/\s+/).filter(Boolean);
const isCapitalised = (word = ""): boolean => /^\p{Lu}/u.test(word);
const hasLetters = (text: string): boolean =>
  /[\p{L}\p{N}\p{Extended_Pictographic}]/u.test(text) || text.includes(QUOTED);

/** Whether a phrase, where it stands in the masked text, can only be saying when the task is due. */
export function isUnmistakable(before: string, phrase: string, after: string, parts: Parts): boolean {
  if (!hasLetters(before + after) || SECOND_HALF.test(after)) return false;
  if (IS_ADVERB.test(parts.schedule ?? "") && !saysHowOften(before, phrase, after)) return false;
  return standsApart(before, after, parts) && followsPlainly(before, phrase, parts) && isDateLike(before, after, parts);
}

/** "Water plants daily", but not "Read Publishers Weekly", "Move the design weekly" or "Take twice daily". */
function saysHowOften(before: string, phrase: string, after: string): boolean {
  const earlier = wordsIn(before.toLowerCase());
  const verb = earlier[0] ?? "";
  // After its verb and object, a title can have an article: "Water the plants daily", "Pay the rent monthly".
  const telling = CHORES.has(verb) ? earlier.filter((word) => word !== "the" && word !== "a") : earlier;
  const isObject = earlier.length === 1 && TAKES_A_DAY.has(verb);
  if (hasLetters(after) || isCapitalised(phrase) || isObject || COUNTS_TIMES.test(earlier.at(-1) ?? "")) return false;
  return !telling.some((word) => HAS_A_WEEKLY.has(word));
}

/** A date closes a title, opens it, or is followed by a word such as "with". Before a noun it describes the noun. */
function standsApart(before: string, after: string, { schedule, lead, day = "", time }: Parts): boolean {
  const [next = ""] = wordsIn(after);
  if (!hasLetters(after)) return true;
  if (hasLetters(before)) return /^[,;:.)–—-]/.test(next) || CARRIES_ON.has(next);
  if (/^[,:–—-]$/.test(next)) return !/^, (?:and )?tomorrow/i.test(after);
  if (/^(?:is|was|and|or|of)$/.test(next)) return false;
  const hasClock = /\d/.test(time ?? "");
  return (hasClock && day !== "") || (!isCapitalised(next) && (!!schedule || !!lead || /^to(day|morrow)$/i.test(day)));
}

function followsPlainly(before: string, phrase: string, { schedule, lead, day, time }: Parts): boolean {
  const earlier = wordsIn(before);
  const previous = earlier.at(-1) ?? "";
  const lowered = previous.toLowerCase();
  if (/^[-–&/]$/.test(previous) && /\d(?:[ap]m)?$|day$/i.test(earlier.at(-2) ?? "")) return false;
  // "Turn the heating on tomorrow" and "Check on Friday's order" end in words that elsewhere make a subject.
  const isParticle = /^(?:on|by)$/.test(lowered) && (!!schedule || !!lead || /^(?:in|at) /i.test(phrase));
  if (MAKES_A_SUBJECT.has(lowered) && !isParticle) return false;
  const isTitleCase = /^(?:Every|(?:The )?Day|Next) (?!\p{Lu}\w+day)\p{Lu}\p{Ll}/u.test(phrase) && previous !== "";
  if (isTitleCase || REPORTED.test(before)) return false;
  if (schedule) return true;
  if (lead || !day || /\d/.test(time ?? "")) return true;
  // A token or an address in between is the verb's object, and "Hand it in tomorrow" ends in a particle.
  const hasObject = before.trimEnd().endsWith(LABEL) || (lowered === "in" && /^to/i.test(day));
  if (!hasObject && (NAMES_A_DAY.has(lowered) || (TAKES_A_DAY.has(lowered) && earlier.length === 1))) return false;
  // "Freaky Friday" and "USA Today" are names. In "Call Anna Friday" only Anna is one.
  const continuesName = earlier.length > 1 && isCapitalised(previous) && isCapitalised(phrase) && !/\d/.test(day);
  const followsPerson = !/^to/i.test(day) && VERBS_BEFORE_A_NAME.has(earlier.at(-2)?.toLowerCase() ?? "");
  return !continuesName || followsPerson || /[,:]$/.test(previous);
}

function isDateLike(before: string, after: string, { schedule, lead, day = "", time, delay }: Parts): boolean {
  if (schedule) return true;
  if (/^in \w+ \p{Lu}\p{Ll}/u.test(delay ?? day)) return false;
  if (!day && /\d$/.test(time ?? "")) return !RECORDING.test(before + after);
  if (delay || /^in /i.test(day)) return !FEAT.test(before.trim()) && !(delay && /\d/.test(before));
  if (/^(?:mon|wed|thu)$/.test(day) && wordsIn(before).length > 1) return true;
  if (ALSO_PLAIN_WORDS.test(day)) return /\d/.test(time ?? "") || (!!lead && !/^by/i.test(lead));
  if (/end of/i.test(day)) return !!lead;
  const [, top, bottom] = /^(\d+)\/(\d+)$/.exec(day)?.map(Number) ?? [];
  if (top === undefined || bottom === undefined) return true;
  const isFraction = (top < bottom && [2, 3, 4, 8, 16].includes(bottom)) || day === "24/7";
  return /\d/.test(time ?? "") || (!!lead && !isFraction);
}
