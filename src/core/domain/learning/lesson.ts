import type { ElevationChange } from "./learn";
import { countOf } from "../text/wording";

export interface Lesson {
  changes: ElevationChange[];
  /** How many other tasks of each keyword changed rows the way that it went. */
  followers: { name: string; count: number }[];
  /** They were counted in only a part of the list. */
  isPartial: boolean;
}

type Rows = readonly { id: string; keywords: readonly string[] }[];

/** Compares one stretch of a list before and after a drop. A row that entered or left it has followed its keyword. */
export function followersOf(
  changes: readonly ElevationChange[],
  droppedId: string,
  before: Rows,
  after: Rows,
): Lesson["followers"] {
  const indexesIn = (rows: Rows) => new Map(rows.map(({ id }, index) => [id, index]));
  const [was, is] = [indexesIn(before), indexesIn(after)];
  const others = [...before, ...after.filter(({ id }) => !was.has(id))].filter(({ id }) => id !== droppedId);
  return changes.flatMap((change) => {
    const { length: count } = others.filter(({ id, keywords }) => {
      if (!keywords.includes(change.name)) return false;
      const [from, to] = [was.get(id), is.get(id)];
      return from === undefined || to === undefined || (from - to) * (change.after - change.before) > 0;
    });
    return count > 0 ? { name: change.name, count } : [];
  });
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

export function describeLesson({ changes, followers, isPartial }: Lesson): { headline: string; followed?: string } {
  const rose = (name: string): boolean =>
    changes.some((change) => change.name === name && change.after > change.before);
  const [most] = [...followers].sort((a, b) => b.count - a.count);
  const followed =
    most &&
    `${isPartial ? "at least " : ""}${countOf(most.count, `other @${most.name} task`)} moved ${rose(most.name) ? "up" : "down"}`;
  const [firstChange = ""] = changes.map(describeChange);
  return { headline: overtaking(changes) ?? firstChange, followed };
}
