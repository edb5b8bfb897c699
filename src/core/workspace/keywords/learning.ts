import { addsAndMoves, loggedElevations, loggedMoves } from "@/core/db/queries/learning-log";
import { movedAmong } from "@/core/db/queries/moved";
import type { Reader } from "@/core/db/engine/reader";
import { topicOf } from "@/core/db/write/transaction";
import { DAY_MS, dayEnd, dayOf } from "@/core/domain/dates/due";
import { FITTED_MOVES } from "@/core/domain/learning/fit";
import { evidenceOf, historiesOf, type HistoryEntry } from "@/core/domain/learning/learning-log";
import type { ElevationChange } from "@/core/domain/learning/learn";
import type { Instant } from "@/core/domain/records/records";
import { elevationByOrder, MOVES_BETWEEN_SUGGESTIONS, suggest, type Suggestion } from "@/core/domain/learning/refit";
import type { Outcome, Workspace } from "../workspace";

import type { Change } from "../change";
import { type Restated, restating } from "../moves/bias";
import { holding } from "../moves/hold";
import type { Query } from "../query";
import { CHOSEN_SETTINGS, type LocalValue, readSettings, setLocalValue } from "../settings";
import { writeElevations } from "./elevation";

const SUGGESTION_DECLINED_AT: LocalValue<Instant> = { key: "suggestionDeclinedAt", initial: 0 };

async function readSuggestion(db: Reader): Promise<Suggestion | null> {
  const moves = await loggedMoves(db, FITTED_MOVES);
  const oldestNeeded = moves[MOVES_BETWEEN_SUGGESTIONS - 1];
  if (!oldestNeeded || oldestNeeded.at <= (await db.local(SUGGESTION_DECLINED_AT))) return null;
  const elevations = await loggedElevations(db, moves[FITTED_MOVES - 1]?.at ?? 0);
  if (elevations.some(({ at, detail }) => detail.cause === "fit" && at > oldestNeeded.at)) return null;
  return suggest(db.keywords.elevations, evidenceOf(moves, elevations));
}

/** Better elevations, if the logged moves clearly point to some. Reading it changes nothing. */
export const suggestionQuery: Query<Suggestion | null> = {
  key: ["suggestion"],
  topics: ["keyword", "activityEvent", topicOf(SUGGESTION_DECLINED_AT)],
  run: readSuggestion,
};

export function declineSuggestion(workspace: Workspace): Promise<void> {
  return setLocalValue(workspace, SUGGESTION_DECLINED_AT, workspace.now());
}

/** Keywords that have gone since the person saw them are passed over. */
function changesTo({ db }: Change, wanted: readonly { name: string; after: number }[]): ElevationChange[] {
  return wanted.flatMap(({ name, after }) => {
    const before = db.keywords.byName.get(name)?.elevation;
    return before === undefined ? [] : { name, before, after };
  });
}

/** A suggestion comes from the moves, so it holds moved tasks as a lesson does. */
export function acceptSuggestion(workspace: Workspace, { changes }: Suggestion): Promise<Outcome> {
  const names = changes.map(({ name }) => name);
  return workspace.change("Accept suggestion", async (change) =>
    holding(change, { tasks: await movedAmong(change.db, names), prefers: "fewestWrites" }, () =>
      writeElevations(change, changesTo(change, changes), "fit"),
    ),
  );
}

/** The quick start: sets elevations from an order, most important first. */
export function orderKeywords(workspace: Workspace, names: readonly string[]): Promise<Outcome<Restated>> {
  const spread = names.map((name, index) => ({ name, after: elevationByOrder(index, names.length) }));
  return workspace.change("Order keywords", (change) =>
    restating(change, names, () => writeElevations(change, changesTo(change, spread), "order")),
  );
}

const TREND_DAYS = 7;

/** How far each keyword has risen or fallen in the last week. Keys have their `@`, so no name can pass for a built-in property. */
export const keywordTrendsQuery: Query<Record<string, number>> = {
  key: ["keywordTrends"],
  topics: ["keyword"],
  run: async (db) => {
    const histories = historiesOf(await loggedElevations(db, db.now - TREND_DAYS * DAY_MS));
    const change = (name: string, history: HistoryEntry[]): number =>
      (db.keywords.byName.get(name)?.elevation ?? 0) - (history.at(-1)?.before ?? 0);
    return Object.fromEntries([...histories].map(([name, history]) => [`@${name}`, change(name, history)]));
  },
};

/** Newest first. */
export function keywordHistoryQuery(name: string): Query<HistoryEntry[]> {
  return {
    key: ["keywordHistory", name],
    topics: ["keyword"],
    run: async (db) => historiesOf(await loggedElevations(db, 0)).get(name) ?? [],
  };
}

export interface WeekOfMoves {
  /** Its first day. */
  day: string;
  added: number;
  moves: number;
}

const WEEKS_SHOWN = 12;

/** Oldest first, ending with the week that is under way. */
export const movesByWeekQuery: Query<WeekOfMoves[]> = {
  key: ["movesByWeek"],
  topics: ["activityEvent", topicOf(CHOSEN_SETTINGS)],
  run: async (db) => {
    const daysIntoWeek = (new Date(db.now).getDay() - (await readSettings(db)).weekStart + 7) % 7;
    const spans = Array.from({ length: WEEKS_SHOWN }, (_, week): [Instant, Instant] => {
      const eve = 7 * (week + 1 - WEEKS_SHOWN) - daysIntoWeek - 1;
      return [dayEnd(db.now, eve), dayEnd(db.now, eve + 7)];
    });
    const counts = await addsAndMoves(db, spans);
    return spans.map(([eve], week) => ({
      day: dayOf(eve + 1),
      added: counts[week]?.[0] ?? 0,
      moves: counts[week]?.[1] ?? 0,
    }));
  },
};
