import { inspect } from "node:util";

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
}
