import type { Keywords } from "@/core/domain/ranking/keywords";

import { restating } from "../moves/bias";
import type { Outcome, Workspace } from "../workspace";
import { liveKeyword, saveKeywords } from "./save";

/** Keywords that usually mean "not now". */
export const PARKING_NAMES: readonly string[] = ["someday", "waiting", "maybe", "later"];

/** The first of them that exists, and about which the person has not decided on any device. */
export function keywordToOfferParking({ byName }: Keywords): string | undefined {
  return PARKING_NAMES.find((name) => byName.get(name)?.parks === null);
}

/** It is stored untracked, so that it takes no free slot, in an app that knows nothing of parking either. */
export function parkKeyword(workspace: Workspace, name: string): Promise<Outcome> {
  return workspace.change("Park keyword", async (change) => {
    liveKeyword(change, name);
    await restating(change, [name], () => saveKeywords(change, new Map([[name, { tracked: false, parks: true }]])));
  });
}

/** Also declines the offer to park it. */
export function unparkKeyword(workspace: Workspace, name: string): Promise<Outcome> {
  return workspace.change("Unpark keyword", (change) => saveKeywords(change, new Map([[name, { parks: false }]])));
}
