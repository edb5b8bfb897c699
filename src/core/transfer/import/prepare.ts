// Turns what the readers found into tasks: ids from the file, a valid tree, and text that fits.
import { derivedId } from "@/core/domain/merge/derived-id";
import { OWN_UID_SUFFIX } from "@/core/domain/records/export-format";
import type { Instant, Task } from "@/core/domain/records/records";
import { MAX_DEPTH } from "@/core/domain/records/task-input";

import { compose, type Mark, namer, titleOf } from "./compose";
import type { Job } from "../job";
import type { IdParts, Item, Source } from "./source";

export const CARRIED_FIELDS = [
  "parentId",
  "text",
  "notes",
  "status",
  "completedAt",
  "dueAt",
  "snoozedUntil",
  "repeat",
  "remindBefore",
  "manualBias",
] as const;

/** A task on its way in, from any kind of file. */
export interface Incoming extends Pick<Task, "id" | "createdAt" | "deletedAt" | (typeof CARRIED_FIELDS)[number]> {
  marks?: Mark[];
  /** Done at a time that the file does not give, so it has no place in the history. */
  isTimeless?: boolean;
  /** Set for another app's file. */
  origin?: Origin;
}

/** What it takes to find a record among the tasks that are here. */
interface Origin {
  /** Whether the id is the other app's lasting one, or is derived from all of the record or a part. */
  idCovers: "lasting" | "everything" | "part";
  /** The id that version 0.1.0 gave it. It is hashed only if it is needed. */
  releasedId: (() => string) | null;
  depth: number;
  isDueRelative: boolean;
  hasCreationDate: boolean;
}

interface Node {
  item: Item;
  id: string;
  releasedId: Origin["releasedId"];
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
  await job.each(nodes, ({ item, id, releasedId, parent, depth }) => {
    const { isDone, completedAt, hiddenUntil, isDueRelative } = item;
    const showsUnderParent = parent !== null && (isDone || !parent.item.isDone);
    const { text, notes, marks } = compose(item, showsUnderParent ? parent.item : null, nameOf);
    const createdAt = Math.min(item.createdAt ?? now, (isDone ? completedAt : null) ?? Infinity, now);
    const idCovers = item.uid !== "" ? "lasting" : item.idTitle === null ? "part" : "everything";
    const origin: Origin = { idCovers, releasedId, depth, isDueRelative, hasCreationDate: item.createdAt !== null };
    const task: Incoming = {
      id,
      parentId: parent?.id ?? null,
      text,
      notes: notes[0] ?? "",
      status: isDone ? "done" : "open",
      completedAt: isDone ? (completedAt ?? createdAt) : null,
      dueAt: item.dueAt,
      snoozedUntil: !isDone && hiddenUntil !== null && hiddenUntil > now ? hiddenUntil : null,
      repeat: isDone ? null : item.repeat,
      remindBefore: item.remindBefore,
      manualBias: item.bias,
      createdAt,
      deletedAt: null,
      marks,
      isTimeless: isDone && completedAt === null,
      origin,
    };
    tasks.push(task);
    for (let part = 1; part < notes.length; part++) tasks.push(continuation(task, origin, notes, part));
  });
  return tasks;
}

/** A subtask that holds a later part of a task's notes. On the deepest level it follows the task instead. */
function continuation(task: Incoming, origin: Origin, notes: readonly string[], part: number): Incoming {
  return {
    ...task,
    id: derivedId(`${task.id}\nnotes\n${part}`),
    parentId: origin.depth < MAX_DEPTH ? task.id : task.parentId,
    text: `Notes, part ${part + 1}`,
    notes: notes[part] ?? "",
    dueAt: null,
    snoozedUntil: null,
    repeat: null,
    remindBefore: null,
    manualBias: 0,
    marks: [],
    isTimeless: task.status === "done",
    origin: { ...origin, idCovers: "part", releasedId: null, depth: Math.min(origin.depth + 1, MAX_DEPTH) },
  };
}

/** `seen` counts the records of the file with each identity, which are told apart by their order. */
function idMaker({ code, uid, identity, title }: IdParts, seen: Map<string, number>): () => string {
  const own = uid.endsWith(OWN_UID_SUFFIX) ? OWN_UID.exec(uid)?.[1] : undefined;
  const ready = own ?? (GLOBAL_ID.test(uid) ? [code, uid].join("-") : undefined);
  const key = ready ?? (uid.length > 40 ? `${code}\n${uid}` : `${code}\n${uid}\n${identity}\n${title}`);
  const count = seen.get(key) ?? 0;
  seen.set(key, count + 1);
  return () => (ready !== undefined && count === 0 ? ready : derivedId(`${key}\n${count}`));
}

async function identify(sources: readonly Source[], job: Job): Promise<Node[]> {
  const byId = new Map<string, Node>();
  const sharedRefs = new Map<string, Node>();
  const scopes: { nodes: Node[]; byRef: Map<Item | string, Node> }[] = [];
  for (const source of sources) {
    const [seen, seenAsReleased] = [new Map<string, number>(), new Map<string, number>()];
    const [nodes, byRef] = [[] as Node[], new Map<Item | string, Node>()];
    const isNested = source.items.some(({ parent }) => parent !== null);
    scopes.push({ nodes, byRef });
    await job.each(source.items, (item) => {
      if (titleOf(item) === "")
        return source.reject(item.place, "untitled record", "This has no title, and is left out.");
      const { uid, identity, idTitle, title } = item;
      const id = idMaker({ code: source.format.code, uid, identity, title: idTitle ?? title }, seen)();
      const releasedId = item.releasedId && idMaker(item.releasedId, seenAsReleased);
      const known = byId.get(id);
      const node = known ?? { item, id, releasedId, parent: null, depth: 0 };
      byId.set(id, node);
      if (known) source.leaveOut("duplicate", item.place, title);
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

/** Fixes the place of a task and its ancestors: breaks a loop of parents, and moves up what would be too deep. */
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
    // Equal rows under different parents are different tasks. An id that version 0.1.0 gave too has to stay as it is.
    if (node.parent && node.releasedId && node.item.uid === "") node.id = derivedId(node.parent.id + node.id);
  }
}
