// What a command did, in the words of a toast or a terminal. `today` is a plain date.
import { dueWords, instantWords } from "@/core/domain/dates/words";
import { describeLesson } from "@/core/domain/learning/lesson";
import { FREE_KEYWORD_LIMIT } from "@/core/domain/ranking/keywords";
import type { Due, Instant } from "@/core/domain/records/records";
import { countOf, ordinal } from "@/core/domain/text/wording";

import { PARKING_NAMES } from "./keywords/parking";
import type { Moved } from "./moves/move";
import type { TokenEdited } from "./tasks/bulk-edits";
import type { Reopened } from "./tasks/completion";

export interface OutcomeWords {
  message: string;
  detail?: string;
}

/** "Completed", or "3 tasks completed". */
export function didTo(count: number, verb: string): string {
  return count === 1 ? verb : `${countOf(count, "task")} ${verb.toLowerCase()}`;
}

/** Adds when the repeats among the tasks are next due. */
export function withNextDues(message: string, [due, ...others]: readonly Due[], today: string): string {
  if (due === undefined) return message;
  return `${message}. ${others.length > 0 ? `${others.length + 1} will repeat` : `Next: ${dueWords(due, today)}`}`;
}

export const snoozedInWords = (count: number, until: Instant | null, today: string): string =>
  until === null ? "Back on your list" : `${didTo(count, "Snoozed")} until ${instantWords(until, today)}`;

export function reopenedInWords({ withdrawn, stoppedRepeating }: Reopened, today: string): OutcomeWords {
  const details = withdrawn.map(({ text, dueAt }) => {
    const when = dueAt === null ? "" : ` (${dueWords(dueAt, today)})`;
    return `The next “${text}”${when} is withdrawn until this one is done`;
  });
  if (stoppedRepeating) details.push("It no longer repeats, since the next one is already in use");
  return { message: "Reopened", detail: details.join(". ") };
}

export function movedInWords({ move, lesson, position }: Moved): OutcomeWords {
  const place = position === 1 ? "the top" : ordinal(position);
  if (!move) return { message: position === 1 ? "At the top" : `In ${place} place` };
  if (!lesson) return { message: `Moved to ${place}` };
  const { headline, followed } = describeLesson(lesson);
  return { message: headline, detail: [`Moved to ${place}`, followed].filter(Boolean).join(" · ") };
}

/** `deed` is "@work added to", or the like. */
export function tokenEditInWords(deed: string, { count, position }: TokenEdited): OutcomeWords {
  const message = `${deed} ${countOf(count, "task")}`;
  if (position === null) return { message };
  return { message, detail: `${count === 1 ? "Now" : "The highest is now"} ${ordinal(position)} in Tasks` };
}

/** Says that these keywords found no slot. Null if there is none to speak of. */
export function untrackedInWords(untracked: readonly string[]): { first: string; message: string } | null {
  // The Task List offers to park those, which takes no slot.
  const [first, ...others] = untracked.filter((name) => !PARKING_NAMES.includes(name));
  if (first === undefined) return null;
  const subject = others.length === 0 ? `@${first} is` : `@${first} and ${countOf(others.length, "other keyword")} are`;
  const message = `${subject} not tracked. The free plan ranks by ${FREE_KEYWORD_LIMIT} keywords; Pro has no limit.`;
  return { first, message };
}
