import type { ElevationChange } from "./learn";
import { countOf } from "../text/wording";

export interface Lesson {
  changes: ElevationChange[];
  /** Other listed tasks whose score changed, by the keyword that changed it. */
  followers: { name: string; count: number }[];
}

/** "3.0 → 4.0", with the fewest decimals, at least one, that show the change. */
export function describeShift({ before, after }: Omit<ElevationChange, "name">): string {
  const decimals = [1, 2, 3, 4, 5].find((digits) => before.toFixed(digits) !== after.toFixed(digits)) ?? 6;
  return `${before.toFixed(decimals)} → ${after.toFixed(decimals)}`;
}

export function describeChange({ name, before, after }: ElevationChange): string {
  return `@${name} matters ${after > before ? "more" : "less"} now`;
}

function overtaking(changes: readonly ElevationChange[]): string | undefined {
  for (const riser of changes) {
    const passed = changes.find((other) => riser.before <= other.before && riser.after > other.after);
    if (passed) return `@${riser.name} now ranks above @${passed.name}`;
  }
  return undefined;
}

export function describeLesson({ changes, followers }: Lesson): { headline: string; followed?: string } {
  const rose = (name: string): boolean =>
    changes.some((change) => change.name === name && change.after > change.before);
  const [most] = [...followers].sort((a, b) => b.count - a.count);
  const followed =
    most && `${countOf(most.count, `other @${most.name} task`)} moved ${rose(most.name) ? "up" : "down"}`;
  const [firstChange = ""] = changes.map(describeChange);
  return { headline: overtaking(changes) ?? firstChange, followed };
}
