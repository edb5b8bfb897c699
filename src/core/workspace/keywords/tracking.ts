import { freeSlots } from "@/core/domain/ranking/keywords";
import type { Keyword, Patch } from "@/core/domain/records/records";
import { Refusal } from "@/core/domain/refusal";

import type { Change } from "../change";
import { type Restated, restating } from "../moves/bias";
import type { Outcome, Workspace } from "../workspace";
import { liveKeyword, saveKeywords } from "./save";

class KeywordLimitRefusal extends Refusal {
  constructor(limit: number | null) {
    super(`The free plan tracks ${limit} keywords. Untrack one first, or get Pro.`);
  }
}

async function setTracking(change: Change, track: readonly string[], untrack: readonly string[]): Promise<Restated> {
  const { keywords } = change.db;
  const added = track.filter((name) => !liveKeyword(change, name).tracked);
  const freed = untrack.filter((name) => liveKeyword(change, name).tracked);
  if (added.length > freeSlots(keywords) + freed.length) throw new KeywordLimitRefusal(keywords.limit);

  // After a lapse, keywords past the limit are waiting for a slot. They must not take the one meant for another.
  const waiting = [...keywords.byName.values()].filter(({ tracked, storedTracked }) => storedTracked && !tracked);
  const newest = Math.max(-Infinity, ...track.map((name) => liveKeyword(change, name).createdAt));
  const inTheWay = waiting.filter(({ createdAt }) => createdAt <= newest).map(({ name }) => name);

  const affected = [...added, ...freed, ...waiting.map(({ name }) => name)];
  const patches = new Map<string, Patch<Keyword>>([...untrack, ...inTheWay].map((name) => [name, { tracked: false }]));
  for (const name of track)
    patches.set(name, { tracked: true, ...(liveKeyword(change, name).parks && { parks: false }) });
  return restating(change, affected, () => saveKeywords(change, patches));
}

export function trackKeywords(
  workspace: Workspace,
  names: readonly string[],
  insteadOf?: string,
): Promise<Outcome<Restated>> {
  return workspace.change("Track keyword", (change) =>
    setTracking(change, names, insteadOf === undefined ? [] : [insteadOf]),
  );
}

export function untrackKeyword(workspace: Workspace, name: string): Promise<Outcome<Restated>> {
  return workspace.change("Untrack keyword", (change) => setTracking(change, [], [name]));
}
