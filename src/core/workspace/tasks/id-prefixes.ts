import { taskIdsStartingInAnyCase, taskIdsStartingWith, withNeighbours } from "@/core/db/queries/id-prefixes";
import { Refusal } from "@/core/domain/refusal";
import { shortened } from "@/core/domain/text/wording";

import type { Workspace } from "../workspace";

/** Somebody who types `1` or `12` means a row, and must not get whichever id starts so. */
const SHORTEST_TAKEN = 3;
const SHORTEST_SHOWN = 4;
const MOST_NAMED = 5;

/** For each id, a short start that no other task's has. */
export async function shortIds(workspace: Workspace, ids: readonly string[]): Promise<Map<string, string>> {
  const found = await workspace.read((db) => withNeighbours(db, ids));
  return new Map(
    found.map(([id, ...neighbours]) => {
      let length = SHORTEST_SHOWN;
      while (length < id.length && neighbours.some((other) => other?.startsWith(id.slice(0, length)))) length++;
      return [id, id.slice(0, length)];
    }),
  );
}

/** The id of the one task, deleted or not, that has this id or one that starts with it, in another case if need be. */
export function findTaskId(workspace: Workspace, prefix: string): Promise<string> {
  return workspace.read(async (db) => {
    const asTyped = await taskIdsStartingWith(db, prefix, MOST_NAMED);
    const [id, ...others] = asTyped.length > 0 ? asTyped : await taskIdsStartingInAnyCase(db, prefix, MOST_NAMED);
    if (id === prefix) return id;
    const typed = `“${shortened(prefix)}”`;
    if (prefix.length < SHORTEST_TAKEN)
      throw new Refusal(`${typed} is too short. Name a task by at least ${SHORTEST_TAKEN} characters of its id.`);
    if (id === undefined)
      throw new Refusal(`No task has an id that starts with ${typed}. Search finds tasks by their words.`);
    if (others.length === 0) return id;
    const names = (await db.get("task", [id, ...others])).map((task) => `  ${task.id}  ${shortened(task.text)}`);
    throw new Refusal([`More than one task has an id that starts with ${typed}:`, ...names].join("\n"));
  });
}

/** Refuses unless each names a task. */
export async function findTaskIds(workspace: Workspace, prefixes: readonly string[]): Promise<string[]> {
  return [...new Set(await Promise.all(prefixes.map((prefix) => findTaskId(workspace, prefix))))];
}
