import type { Evidence, Statement } from "./fit";
import type { ElevationCause, ElevationDetail, LoggedRow, MoveDetail } from "../ranking/move-detail";
import type { Instant } from "../records/records";

export interface Logged<Detail> {
  at: Instant;
  detail: Detail;
}

export interface HistoryEntry {
  at: Instant;
  cause: ElevationCause;
  before: number;
  after: number;
}

/** Each keyword's changes under the name that it has now, newest first. A merged keyword's history ends with it. */
export function historiesOf(newestFirst: readonly Logged<ElevationDetail>[]): Map<string, HistoryEntry[]> {
  const histories = new Map<string, HistoryEntry[]>();
  const laterNames = new Map<string, string | null>();
  const nameNow = (name: string): string | null => (laterNames.has(name) ? (laterNames.get(name) ?? null) : name);
  for (const { at, detail } of newestFirst) {
    const { cause, changes, renamed } = detail;
    if (renamed) {
      const heir = cause === "merge" ? null : nameNow(renamed.to);
      if (cause !== "merge") laterNames.set(renamed.to, null);
      laterNames.set(renamed.from, heir);
    }
    for (const [then, before, after] of changes) {
      const name = nameNow(then);
      if (name === null) continue;
      const history = histories.get(name) ?? [];
      history.push({ at, cause, before, after });
      histories.set(name, history);
    }
  }
  return histories;
}

/** What a fit goes by, with keywords under the names that they have now. Both logs are newest first. */
export function evidenceOf(
  moves: readonly Logged<MoveDetail>[],
  elevations: readonly Logged<ElevationDetail>[],
): Evidence {
  const statements = new Map<string, Statement>();
  for (const [name, history] of historiesOf(elevations)) {
    const stated = history.find(({ cause }) => cause === "hand" || cause === "order");
    if (stated)
      statements.set(name, { elevation: stated.after, movesSince: moves.filter(({ at }) => at > stated.at).length });
  }

  const renames = elevations.flatMap(({ at, detail }) => (detail.renamed ? { at, ...detail.renamed } : [])).reverse();
  const upToDate = ({ at, detail }: Logged<MoveDetail>): MoveDetail => {
    const since = renames.filter((rename) => rename.at >= at);
    if (since.length === 0) return detail;
    const nameNow = (then: string): string => since.reduce((name, { from, to }) => (name === from ? to : name), then);
    const row = ({ keywords, overdue }: LoggedRow): LoggedRow => ({
      keywords: [...new Set(keywords.map(nameNow))],
      overdue,
    });
    return { ...detail, task: row(detail.task), passed: detail.passed.map(row), shortOf: detail.shortOf.map(row) };
  };
  return { moves: moves.map(upToDate), statements };
}
