import { raw } from "sql-template-tag";

import { LIFE_EVENTS } from "@/core/domain/activity/activity";

/** Where a live task is kept in the ranking index. A deleted task has no layer. */
export const LAYER = { top: 0, nested: 1, done: 2 } as const;

// Conditions on a task called `t`. They are literals, because SQLite uses a partial index only if it can read them.
export const IS_TOP = raw(`t.layer = ${LAYER.top}`);
export const IS_NESTED = raw(`t.layer = ${LAYER.nested}`);
export const IS_OPEN = raw(`t.layer < ${LAYER.done}`);
export const IS_DONE = raw(`t.layer = ${LAYER.done}`);
/** The snooze is a person's, and not a repeat's own. */
export const SNOOZED_BY_HAND = raw("t.snoozedUntil IS NOT (t.repeat ->> 'wakesAt')");

/** For an event. It implies the condition of the index `eventByTask`. */
export const IS_LIFE_EVENT = `deletedAt IS NULL AND type IN (${LIFE_EVENTS.map((type) => `'${type}'`).join()})`;
