// Turns what the readers found into tasks: ids from the file, a sound tree, and text that fits.
import { derivedId } from "@/core/domain/merge/derived-id";
import { OWN_UID_SUFFIX } from "@/core/domain/records/export-format";
import type { Instant, Task } from "@/core/domain/records/records";
import { MAX_DEPTH } from "@/core/domain/records/task-input";

import { compose, type Mark, namer, titleOf } from "./compose";
import type { Job } from "../job";
import type { Item, Source } from "./source";

export const CARRIED_FIELDS = [
  "parentId",
  "text",
  "notes",
  "status",
  "completedAt",
  "dueAt",
  "snoozedUntil",
  "repeat",
  "manualBias",
] as const;

/** A task on its way in, from any kind of file. */
export interface Incoming extends Pick<Task, "id" | "createdAt" | "deletedAt" | (typeof CARRIED_FIELDS)[number]> {
  marks?: Mark[];
  /** Done at a time that the file does not give, so it has no place in the history. */
  isTimeless?: boolean;
}

interface Node {
  item: Item;
  id: string;
  parent: Node | null;
  /** From 1. It is 0 before the walk has reached the task, and -1 while it is on the walk's path. */
  depth: number;
}

/** Such an id is unique in any file, and is used as it is, since hashing is the slowest step on a phone. */
const GLOBAL_ID = /^[\w-]{16,40}$/;
const OWN_UID = new RegExp(String.raw`^([\w-]{1,100})${OWN_UID_SUFFIX}$`);

export async function prepare(sources: readonly Source[], job: Job, now: Instant): Promise<Incoming[]> {
  const nodes = await identify(sources, job);
  await job.each(nodes, settleDepth);
  const nameOf = namer();
  const tasks: Incoming[] = [];
  await job.each(nodes, ({ item, id, parent }) => {
    const { isDone, completedAt, hiddenUntil } = item;
    const showsUnderParent = parent !== null && (isDone || !parent.item.isDone);
    const { text, notes, marks } = compose(item, showsUnderParent ? parent.item : null, nameOf);
    const createdAt = Math.min(item.createdAt ?? now, (isDone ? completedAt : null) ?? Infinity, now);
    tasks.push({
      id,
      parentId: parent?.id ?? null,
      text,
      notes,
      status: isDone ? "done" : "open",
      completedAt: isDone ? (completedAt ?? createdAt) : null,
      dueAt: item.dueAt,
      snoozedUntil: !isDone && hiddenUntil !== null && hiddenUntil > now ? hiddenUntil : null,
      repeat: isDone ? null : item.repeat,
      manualBias: item.bias,
      createdAt,
      deletedAt: null,
      marks,
      isTimeless: isDone && completedAt === null,
    });
  });
  return tasks;
}

/** `twins` counts the tasks of the file that look alike, which are told apart by their order. */
function idOf({ source, uid, identity, title }: Item, twins: Map<string, number>): string {
  const { code } = source.format;
  const own = uid.endsWith(OWN_UID_SUFFIX) ? OWN_UID.exec(uid)?.[1] : undefined;
  const ready = own ?? (GLOBAL_ID.test(uid) ? [code, uid].join("-") : undefined);
  const key = ready ?? (uid.length > 40 ? `${code}\n${uid}` : `${code}\n${uid}\n${identity}\n${title}`);
  const count = twins.get(key) ?? 0;
  twins.set(key, count + 1);
  return ready !== undefined && count === 0 ? ready : derivedId(`${key}\n${count}`);
}

async function identify(sources: readonly Source[], job: Job): Promise<Node[]> {
  const byId = new Map<string, Node>();
  const sharedRefs = new Map<string, Node>();
  const scopes: { nodes: Node[]; byRef: Map<Item | string, Node> }[] = [];
  for (const source of sources) {
    const twins = new Map<string, number>();
    const [nodes, byRef] = [[] as Node[], new Map<Item | string, Node>()];
    const isNested = source.items.some(({ parent }) => parent !== null);
    scopes.push({ nodes, byRef });
    await job.each(source.items, (item) => {
      if (titleOf(item) === "") return source.warn(item.place, "This has no title, and is left out.");
      const id = idOf(item, twins);
      const known = byId.get(id);
      const node = known ?? { item, id, parent: null, depth: 0 };
      byId.set(id, node);
      if (known) source.leaveOut("duplicate");
      else nodes.push(node);
      if (source.format.spansFiles && item.ref) sharedRefs.set(item.ref, node);
      if (!isNested) return;
      byRef.set(item, node);
      // A sheet may name a parent by its title.
      if (!byRef.has(item.title)) byRef.set(item.title, node);
      if (item.ref) byRef.set(item.ref, node);
    });
  }

  for (const { nodes, byRef } of scopes) {
    await job.each(nodes, (node) => {
      const { parent, source, place } = node.item;
      if (parent === null) return;
      const elsewhere = source.format.spansFiles && typeof parent === "string" ? sharedRefs.get(parent) : undefined;
      node.parent = byRef.get(parent) ?? elsewhere ?? null;
      if (!node.parent) source.warn(place, "Its parent is missing, so it comes as a top-level task.");
    });
  }
  return [...byId.values()];
}

/** Opens a loop above the task, and lifts what would be too deep. */
function settleDepth(start: Node): void {
  const path: Node[] = [];
  let above: Node | null = start;
  for (; above?.depth === 0; above = above.parent) {
    above.depth = -1;
    path.push(above);
  }
  if (above?.depth === -1) {
    for (const node of path.slice(path.indexOf(above))) {
      node.parent = null;
      node.item.source.warn(node.item.place, "Its parents form a loop, so it comes as a top-level task.");
    }
  }
  for (const node of path.reverse()) {
    if (node.parent?.depth === MAX_DEPTH) {
      node.parent = node.parent.parent;
      node.item.source.warn(
        node.item.place,
        `It nests deeper than ${MAX_DEPTH} levels, and comes on the last of them.`,
      );
    }
    node.depth = (node.parent?.depth ?? 0) + 1;
  }
}
