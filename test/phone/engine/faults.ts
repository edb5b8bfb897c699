import { inspect } from "node:util";
import { runInThisContext } from "node:vm";

import type { Engine } from "./hermes";

/** Jest gives a test a copy of `process`, which hears no events. */
const node = runInThisContext("process") as NodeJS.Process;
const watched = new Map<Engine, Faults>();

function onRejection(reason: unknown, promise: Promise<unknown>): void {
  const owner = [...watched].find(([engine]) => promise instanceof engine.Object)?.[1];
  for (const faults of owner ? [owner] : watched.values()) faults.add("Unhandled rejection", reason);
}

/** What went wrong inside the app: exceptions, logged errors, and native calls that have no stand-in. */
export class Faults {
  readonly tolerated: RegExp[] = [];
  private readonly found = new Set<string>();

  add(kind: string, cause: unknown): void {
    const fault = `${kind}: ${typeof cause === "string" ? cause : (Object(cause).stack ?? inspect(cause))}`;
    if (!this.tolerated.some((pattern) => pattern.test(fault))) this.found.add(fault.slice(0, 2000));
  }

  /** Fails the test with those that are new. */
  check(): void {
    if (this.found.size === 0) return;
    const report = [...this.found].join("\n\n");
    this.found.clear();
    throw new Error(report);
  }

  watchRejections(engine: Engine): () => void {
    if (watched.size === 0) node.on("unhandledRejection", onRejection);
    watched.set(engine, this);
    return () => {
      watched.delete(engine);
      if (watched.size === 0) node.off("unhandledRejection", onRejection);
    };
  }
}
