import { idsOfTasksCarrying, isCarried } from "@/core/db/derived/keywords";
import { batchesOf } from "@/core/db/engine/session";
import { movedAmong } from "@/core/db/queries/moved";
import { liveViews } from "@/core/db/queries/views";
import { withKeywordRenamed } from "@/core/domain/records/filter";
import type { ElevationDetail } from "@/core/domain/ranking/move-detail";
import type { Keyword, Patch } from "@/core/domain/records/records";
import { Refusal } from "@/core/domain/refusal";
import { characterCount, MAX_TEXT } from "@/core/domain/records/task-input";
import { checkedName, renameToken, typedName } from "@/core/domain/text/tokens";

import type { Change } from "../change";
import { holding } from "../moves/hold";
import type { Outcome, Workspace } from "../workspace";
import { liveKeyword, saveKeywords } from "./save";

/**
 * Renaming is a merge into the new name. A name that exists keeps its own elevation, and a new one takes over the
 * old one's. Task texts and saved views are rewritten, and moved tasks keep their rows.
 */
export function renameKeyword(
  workspace: Workspace,
  from: string,
  typed: string,
): Promise<Outcome<{ name: string; merged: boolean; count: number }>> {
  const merges = workspace.database.keywords.byName.has(typedName(typed));
  return workspace.change(merges ? "Merge keywords" : "Rename keyword", async (change) => {
    const name = checkedName(typed, "keyword");
    const source = liveKeyword(change, from);
    if (name === from) return { name, merged: false, count: 0 };
    const target = change.db.keywords.byName.get(name);
    // `createdAt` is inherited too, because the free plan tracks the oldest keywords when Pro ends.
    const slot = { tracked: source.storedTracked, createdAt: source.createdAt };
    const inherited: Patch<Keyword> = target
      ? { ...(source.tracked && !target.tracked && !target.parks && slot) }
      : { ...slot, elevation: source.elevation, parks: source.parks };
    // Only a merge changes scores. After a lapse, the slot that it frees can go to any keyword.
    const tasks = target ? await movedAmong(change.db, [...change.db.keywords.byName.keys()]) : [];
    const count = await holding(change, { tasks, prefers: "leastBias" }, async () => {
      await saveKeywords(
        change,
        new Map([
          [name, { ...inherited, deletedAt: null }],
          [from, { deletedAt: change.now }],
        ]),
      );
      return rewriteTasks(change, from, name);
    });

    const detail = {
      cause: target ? "merge" : "rename",
      changes: [],
      renamed: { from, to: name },
    } satisfies ElevationDetail;
    change.log("elevation", null, detail);

    const views = await liveViews(change.db);
    const rewritten = views.map((record) => ({
      record,
      patch: { filter: withKeywordRenamed(record.filter, from, name) },
    }));
    await change.edit("savedView", rewritten, "automatic");
    return { name, merged: target !== undefined, count };
  });
}

async function rewriteTasks(change: Change, from: string, to: string): Promise<number> {
  const ids = await idsOfTasksCarrying(change.db, from);
  for (const batch of batchesOf(ids)) {
    const tasks = await change.db.get("task", batch);
    const edits = tasks.map((record) => ({ record, patch: { text: renameToken(record.text, "keyword", from, to) } }));
    if (edits.some(({ patch }) => characterCount(patch.text) > MAX_TEXT)) {
      throw new Refusal(
        `That name would make a task longer than ${MAX_TEXT} characters. Choose a shorter one.`,
        "name",
      );
    }
    await change.edit("task", edits, "automatic");
  }
  return ids.length;
}

export function deleteKeyword(workspace: Workspace, name: string): Promise<Outcome> {
  return workspace.change("Delete keyword", async (change) => {
    if (await isCarried(change.db, name))
      throw new Refusal(`Some tasks still carry @${name}, so it cannot be deleted.`);
    await change.editAll("keyword", await change.db.get("keyword", [name]), { deletedAt: change.now });
  });
}
