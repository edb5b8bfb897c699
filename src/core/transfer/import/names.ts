// Which keywords and tags an import brings, under the choices made in its preview.
import { freeSlots, type Keywords } from "@/core/domain/ranking/keywords";
import { findTokens, type TokenKind } from "@/core/domain/text/tokens";

import { BIAS } from "../priority";
import type { Backup } from "./own/backup";
import type { Incoming } from "./prepare";
import { type Group } from "./source";

export interface Choices {
  kinds: Partial<Record<Group, TokenKind>>;
  /** The new keywords to track. Null leaves it to `trackedNames`. */
  tracked: readonly string[] | null;
}

interface Use {
  tasks: number;
  open: number;
  /** Some open task is urgent or dated. */
  isPressing: boolean;
}

/** How each name is used, by its group, or by its kind if a title wrote it as one of ours. */
export type Census = Map<Group | TokenKind, Map<string, Use>>;

const RANKING_GROUPS: readonly Group[] = ["Projects", "Lists", "Contexts", "Categories", "Labels"];

export function countNames(census: Census, task: Incoming): void {
  const isOpen = task.status === "open";
  const count = (origin: Group | TokenKind, name: string): void => {
    let uses = census.get(origin);
    if (!uses) census.set(origin, (uses = new Map()));
    let use = uses.get(name);
    if (!use) uses.set(name, (use = { tasks: 0, open: 0, isPressing: false }));
    use.tasks++;
    use.open += Number(isOpen);
    use.isPressing ||= isOpen && (task.dueAt !== null || task.manualBias >= BIAS.high);
  };
  const { text, marks = [] } = task;
  for (const { group, name } of marks) count(group, name);
  // Most texts have no sigil but their marks, and need no parsing.
  if (!text.includes("@") && hashesIn(text) === marks.length) return;
  for (const { kind, name, start } of findTokens(text)) if (!marks.some(({ at }) => at === start)) count(kind, name);
}

function hashesIn(text: string): number {
  let count = 0;
  for (let at = text.indexOf("#"); at >= 0; at = text.indexOf("#", at + 1)) count++;
  return count;
}

export const groupsIn = (census: Census): Group[] =>
  [...census.keys()].filter((origin) => origin !== "keyword" && origin !== "tag");

/** Something has to become keywords, or the list would not rank. */
export function firstChoices(census: Census): Choices {
  const groups = groupsIn(census);
  const ranks = (group: Group): boolean =>
    RANKING_GROUPS.includes(group) || !groups.some((other) => RANKING_GROUPS.includes(other));
  return { kinds: Object.fromEntries(groups.map((group) => [group, ranks(group) ? "keyword" : "tag"])), tracked: null };
}

/** Those with urgent or dated tasks first, and then the most used. */
export function namesFrom(census: Census, origins: readonly (Group | TokenKind)[]): string[] {
  const merged = new Map<string, Use>();
  for (const [name, use] of origins.flatMap((origin) => [...(census.get(origin) ?? [])])) {
    const { tasks = 0, open = 0, isPressing = false } = merged.get(name) ?? {};
    merged.set(name, { tasks: tasks + use.tasks, open: open + use.open, isPressing: isPressing || use.isPressing });
  }
  return [...merged]
    .sort(([, a], [, b]) => Number(b.isPressing) - Number(a.isPressing) || b.open - a.open || b.tasks - a.tasks)
    .map(([name]) => name);
}

export function namesOfKind(census: Census, { kinds }: Choices, kind: TokenKind): string[] {
  return namesFrom(census, [kind, ...groupsIn(census).filter((group) => kinds[group] === kind)]);
}

/** The part of a preview that says which keywords arrive. */
export interface Arriving {
  census: Census;
  backup: Pick<Backup, "records"> | null;
}

/** The best to track come first. Of an export, those are the ones that put open tasks highest. */
export function newKeywords({ census, backup }: Arriving, choices: Choices, { byName }: Keywords): string[] {
  if (!backup) return namesOfKind(census, choices, "keyword").filter((name) => !byName.has(name));
  const hasOpenTask = (name: string): number => Math.sign(census.get("keyword")?.get(name)?.open ?? 0);
  return backup.records.keyword
    .filter(({ id, tracked, deletedAt }) => tracked && deletedAt === null && !byName.has(id))
    .sort((a, b) => hasOpenTask(b.id) - hasOpenTask(a.id) || b.elevation - a.elevation)
    .map(({ id }) => id);
}

export function trackedNames(arriving: Arriving, choices: Choices, keywords: Keywords): readonly string[] {
  return choices.tracked ?? newKeywords(arriving, choices, keywords).slice(0, freeSlots(keywords));
}

export function chosenText({ text, marks = [] }: Incoming, { kinds }: Choices): string {
  let chosen = text;
  for (const { group, at } of marks) {
    // Unlike `+`, a join gives a flat string, which is quicker to parse and to encode.
    if (kinds[group] === "keyword") chosen = [chosen.slice(0, at), chosen.slice(at + 1)].join("@");
  }
  return chosen;
}
