import sql, { empty } from "sql-template-tag";

import type { Elevations } from "@/core/domain/ranking/keywords";
import { type Millionths, scoreOf } from "@/core/domain/ranking/score";

import { lastRowNumber } from "../write/bulk";
import { parseGroupKey } from "./groups";
import { LAYER } from "./layers";
import { fieldsOf, insertRows } from "../write/rows";
import { BATCH_SIZE, listOf } from "../engine/session";
import type { Writer } from "../engine/writer";
import type { CachedTask, TaskCache } from "./task-cache";

/** What a group gains in tasks that are on the Task List, open at any level, and not deleted. */
interface Gain {
  id: number;
  key: string;
  listed: number;
  open: number;
  live: number;
}

const COLUMNS = fieldsOf<Gain & { score: Millionths }>(["id", "key", "score", "listed", "open", "live"]);
const ADD_COUNTS =
  "DO UPDATE SET listed = listed + excluded.listed, open = open + excluded.open, live = live + excluded.live";

/** Follows tasks from group to group during one write, and stores the groups once, at its end. */
export class GroupTally {
  private readonly ids = new Map<string, number>();
  private readonly gains = new Map<string, Gain>();
  knowsAll = false;

  private constructor(
    private readonly db: Writer,
    private lastId: number,
  ) {}

  static async open(db: Writer, taskCount: number): Promise<GroupTally> {
    const tally = new GroupTally(db, await lastRowNumber(db, "taskGroup"));
    if (taskCount > BATCH_SIZE && taskCount > tally.lastId) await tally.readIds();
    return tally;
  }

  /** Gives each cache its `groupId`. */
  async move(writes: readonly { before: CachedTask | undefined; cache: TaskCache }[]): Promise<void> {
    for (const { before } of writes) {
      const { groupKey = null, groupId = null } = before?.cache ?? {};
      if (groupKey !== null && groupId !== null) this.ids.set(groupKey, groupId);
    }
    if (!this.knowsAll) {
      const unknown = writes.flatMap(({ cache: { groupKey } }) =>
        groupKey && !this.ids.has(groupKey) ? groupKey : [],
      );
      if (unknown.length > 0) await this.readIds([...new Set(unknown)]);
    }
    for (const { before, cache } of writes) {
      if (before) this.count(before.cache, -1);
      cache.groupId = this.count(cache, 1);
    }
  }

  /** Makes and drops groups as needed. Gives the keywords that gained or lost a task. */
  async store(elevations: Elevations): Promise<Set<string>> {
    const { db } = this;
    const changed = [...this.gains.values()].filter(({ listed, open, live }) => listed || open || live);
    const names = new Set<string>();
    await db.inBatches(changed, async (gains) => {
      const rows = gains.map((gain) => {
        const scored = parseGroupKey(gain.key);
        if (gain.live !== 0) for (const name of scored.keywords) names.add(name);
        return { ...gain, score: scoreOf(scored, elevations) };
      });
      await insertRows(db, "taskGroup", COLUMNS, rows, ADD_COUNTS);
      const shrunk = gains.filter(({ live }) => live < 0).map(({ id }) => id);
      if (shrunk.length > 0) await db.run(sql`DELETE FROM taskGroup WHERE id IN ${listOf(shrunk)} AND live = 0`);
    });
    return names;
  }

  /** Of these groups, or of all. */
  private async readIds(keys?: readonly string[]): Promise<void> {
    const groups = await this.db.jsonRows<[key: string, id: number]>(
      sql`SELECT json_array(key, id) AS item FROM taskGroup ${keys ? sql`WHERE key IN ${listOf(keys)}` : empty}`,
    );
    for (const [key, id] of groups) this.ids.set(key, id);
    this.knowsAll = !keys;
  }

  private count({ groupKey: key, layer, asleep }: TaskCache, sign: 1 | -1): number | null {
    if (key === null) return null;
    let gain = this.gains.get(key);
    if (!gain) {
      gain = { id: this.ids.get(key) ?? ++this.lastId, key, listed: 0, open: 0, live: 0 };
      this.gains.set(key, gain);
    }
    if (layer === LAYER.top && !asleep) gain.listed += sign;
    if (layer !== LAYER.done) gain.open += sign;
    gain.live += sign;
    return gain.id;
  }
}
