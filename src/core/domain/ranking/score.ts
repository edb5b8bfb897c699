import type { Elevations } from "./keywords";

/** A score in integer millionths, so that equal scores compare equal. */
export type Millionths = number;

const EXTRA_KEYWORD_BONUS = 0.5;
const OVERDUE_BONUS = 2;

export const toMillionths = (points: number): Millionths => Math.round(points * 1e6);
export const toPoints = (score: Millionths): number => score / 1e6;
export const sixDecimals = (points: number): number => toPoints(toMillionths(points));

/** All that a score depends on, besides the elevations. */
export interface Scored {
  keywords: readonly string[];
  manualBias: number;
  overdue: boolean;
}

export interface ScoreTerms {
  /** The tracked keyword with the highest elevation. */
  lead: string | null;
  elevation: number;
  /** The other tracked keywords. */
  others: string[];
  othersBonus: number;
  overdueBonus: number;
  manualBias: number;
}

export function trackedOf({ keywords }: Pick<Scored, "keywords">, elevations: Elevations): string[] {
  return keywords.filter((name) => elevations.has(name));
}

export function scoreTerms(task: Scored, elevations: Elevations): ScoreTerms {
  let lead: string | null = null;
  let elevation = 0;
  const others: string[] = [];
  for (const name of task.keywords) {
    const own = elevations.get(name);
    if (own === undefined) continue;
    if (lead !== null) others.push(own > elevation ? lead : name);
    if (lead === null || own > elevation) [lead, elevation] = [name, own];
  }
  return {
    lead,
    elevation,
    others,
    othersBonus: others.length * EXTRA_KEYWORD_BONUS,
    overdueBonus: task.overdue ? OVERDUE_BONUS : 0,
    manualBias: task.manualBias,
  };
}

export function scoreOf(task: Scored, elevations: Elevations): Millionths {
  const { elevation, othersBonus, overdueBonus, manualBias } = scoreTerms(task, elevations);
  return toMillionths(elevation) + toMillionths(othersBonus + overdueBonus) + toMillionths(manualBias);
}

/** The bias that gives a task this score. */
export function biasFor(task: Scored, score: Millionths, elevations: Elevations): number {
  return toPoints(score - scoreOf({ ...task, manualBias: 0 }, elevations));
}
