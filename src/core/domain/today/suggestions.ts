import { DAY_MS, dayEnd } from "../dates/due";
import type { Instant } from "../records/records";

export const SUGGESTION_COUNT = 5;
/** A due date up to this many days away is a reason to suggest a task. */
export const DUE_SOON_DAYS = 3;

const COMPLETION_HALF_LIFE_MS = 7 * DAY_MS;
/** About two tasks in the last few days. */
const STREAK_COMPLETIONS = 1.5;

export type SuggestionReason =
  | { kind: "due"; deadline: Instant }
  | { kind: "added"; createdAt: Instant }
  | { kind: "momentum"; keyword: string }
  | { kind: "top" };

export interface Candidate {
  /** The task itself, or its next subtask. */
  offeredId: string;
  keywords: readonly string[];
  createdAt: Instant;
  deadline: Instant | null;
  /** It is the first row of the Task List. */
  isTop: boolean;
}

export interface Activity {
  completions: readonly { keywords: readonly string[]; at: Instant }[];
  openCounts: ReadonlyMap<string, number>;
}

type Totals = ReadonlyMap<string, number>;

/** Tasks with no keyword have a momentum of their own, under this name. */
export const NO_KEYWORD = "";
const orNone = (keywords: readonly string[]): readonly string[] => (keywords.length > 0 ? keywords : [NO_KEYWORD]);

/** The likeliest tasks to be done today, best first. The top of the Task List is always among them. */
export function chooseSuggestions(
  candidates: readonly Candidate[],
  { completions, openCounts }: Activity,
  now: Instant,
): Map<string, SuggestionReason> {
  const finished = recentCompletions(completions, now);
  const appeal = ({ createdAt, keywords, deadline }: Candidate): number =>
    freshness(createdAt, now) + momentum(keywords, finished, openCounts) + nearness(deadline, now);
  const ranked = candidates
    .map((candidate) => ({ ...candidate, appeal: appeal(candidate) }))
    .sort((a, b) => b.appeal - a.appeal || b.createdAt - a.createdAt);

  const topId = candidates.find(({ isTop }) => isTop)?.offeredId;
  const chosen = new Map<string, SuggestionReason>();
  for (const candidate of ranked) {
    const { offeredId } = candidate;
    const isTopToCome = topId !== undefined && topId !== offeredId && !chosen.has(topId);
    if (chosen.has(offeredId) || chosen.size + Number(isTopToCome) >= SUGGESTION_COUNT) continue;
    chosen.set(offeredId, reasonFor(candidate, finished, now));
  }
  return chosen;
}

function recentCompletions(completions: Activity["completions"], now: Instant): Totals {
  const totals = new Map<string, number>();
  for (const { keywords, at } of completions) {
    const weight = 0.5 ** (Math.max(0, now - at) / COMPLETION_HALF_LIFE_MS);
    for (const name of orNone(keywords)) totals.set(name, (totals.get(name) ?? 0) + weight);
  }
  return totals;
}

function freshness(createdAt: Instant, now: Instant): number {
  return -Math.log1p(Math.max(0, now - createdAt) / DAY_MS);
}

/** High for keywords whose tasks are being finished faster than they pile up. */
function momentum(keywords: readonly string[], finished: Totals, open: Totals): number {
  const rates = orNone(keywords).map((name) =>
    Math.log(((finished.get(name) ?? 0) + 0.3) / ((open.get(name) ?? 0) + 1)),
  );
  return rates.reduce((sum, rate) => sum + rate) / rates.length / 2;
}

function nearness(deadline: Instant | null, now: Instant): number {
  if (deadline === null || deadline < now) return 0;
  if (deadline <= dayEnd(now, 1)) return 0.5;
  if (deadline <= dayEnd(now, DUE_SOON_DAYS)) return 0;
  return deadline <= dayEnd(now, 7) ? -1 : -1.5;
}

function reasonFor(
  { deadline, isTop, createdAt, keywords }: Candidate,
  finished: Totals,
  now: Instant,
): SuggestionReason {
  if (deadline !== null && deadline > now && deadline <= dayEnd(now, DUE_SOON_DAYS)) return { kind: "due", deadline };
  if (isTop) return { kind: "top" };
  const keyword = keywords.find((name) => (finished.get(name) ?? 0) >= STREAK_COMPLETIONS);
  const isNew = createdAt > dayEnd(now, -2);
  return keyword === undefined || isNew ? { kind: "added", createdAt } : { kind: "momentum", keyword };
}
