import type { Task } from "./records";

type Node = Pick<Task, "id" | "parentId" | "status" | "deletedAt">;

/** `looped` shows at top level too: it is where a loop of parents is cut. */
export type Attachment = "top" | "nested" | "looped";

/**
 * Sync can bend a tree, and it is mended here, on reading. A task shows at top level if its parent is missing
 * or deleted, if it is open under a done parent, or if it has the lowest id in a loop.
 * `nodes` must hold the ancestors of each of its tasks.
 */
export function attachments(nodes: ReadonlyMap<string, Node>): Map<string, Attachment> {
  const holder = (node: Node): Node | undefined => {
    const parent = node.parentId === null ? undefined : nodes.get(node.parentId);
    if (!parent || parent.deletedAt !== null || node.deletedAt !== null) return undefined;
    return node.status === "open" && parent.status === "done" ? undefined : parent;
  };

  const result = new Map<string, Attachment>();
  for (const start of nodes.values()) {
    const path: string[] = [];
    let node: Node | undefined = start;
    while (node && !result.has(node.id)) {
      const parent = holder(node);
      result.set(node.id, parent ? "nested" : "top");
      path.push(node.id);
      node = parent;
    }
    const loopStart = node ? path.indexOf(node.id) : -1;
    if (loopStart >= 0) result.set(lowest(path.slice(loopStart)), "looped");
  }
  return result;
}

function lowest(ids: string[]): string {
  return ids.reduce((a, b) => (a < b ? a : b));
}
