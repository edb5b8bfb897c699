import type { Reader } from "@/core/db/engine/reader";
import { indexOf, keywordsAt, type Rank, ranksById, walk } from "@/core/db/queries/ranked";
import { dayEnd, deadlineOf } from "@/core/domain/dates/due";
import { learn, opposite } from "@/core/domain/learning/learn";
import { followersOf, type Lesson } from "@/core/domain/learning/lesson";
import { LOGGED_KEYWORDS, LOGGED_PASSED, LOGGED_SHORT_OF, type MoveDetail } from "@/core/domain/ranking/move-detail";
import { isAbove } from "@/core/domain/ranking/order";
import { LEARNING_RATES } from "@/core/domain/records/settings";

import type { Change } from "../change";
import { readSettings } from "../settings";
import { type Drop, gapAt } from "./drop-row";
import { placement, type Spot } from "./place";
import { teach } from "./teach";

/** How many rows around a drop are watched for what its lesson moves. */
const ROWS_WATCHED = 100;

/** Logs a move, learns from it, and puts the task on the row where it was dropped. */
export async function drop(change: Change, move: Drop, teaches: boolean): Promise<Lesson | null> {
  const { db } = change;
  const { list, task, passed, direction } = move;
  const [evidence, settings] = await Promise.all([teaches ? evidenceOf(db, move) : null, readSettings(db)]);
  change.log("moved", task.id, evidence ?? { direction });

  const put = async (rank: Rank, spot: Spot): Promise<void> => {
    const patch = await placement(change, list, rank, spot);
    await change.editAll("task", await db.get("task", [task.id]), { ...patch, movedAt: change.now });
  };
  const rate = LEARNING_RATES[settings.learningRate];
  const changes = teaches ? learn(task, passed, direction, rate, db.keywords.elevations) : [];
  if (changes.length === 0) {
    await put(task, { anchor: passed, side: direction });
    return null;
  }

  const [passedIndex, [shortOf]] = await Promise.all([
    indexOf(db, list, passed),
    walk(db, list, { direction, from: passed, limit: 1, without: [task.id] }),
  ]);
  const index = passedIndex - Number(isAbove(task, passed)) + Number(direction === "down");
  const watched = { offset: Math.max(0, index - ROWS_WATCHED / 2), limit: ROWS_WATCHED };
  const before = await keywordsAt(db, list, watched);
  await teach(change, move, index, changes);
  const [{ upper, lower }, [taught = task]] = await Promise.all([gapAt(db, move, index), ranksById(db, [task.id])]);
  const [behind = passed, ahead] = direction === "up" ? [lower, upper] : [upper, lower];
  // Learning may have changed the neighbours. Anchor to the one behind, unless only the one ahead is as at the drop.
  const staysAhead = ahead && ahead.id === shortOf?.id && behind.id !== passed.id;
  await put(taught, staysAhead ? { anchor: ahead, side: opposite(direction) } : { anchor: behind, side: direction });
  const after = await keywordsAt(db, list, watched);
  const isPartial = watched.offset > 0 || after.length === watched.limit;
  return { changes, followers: followersOf(changes, task.id, before, after), isPartial };
}

/** What a later fit may use. A task that is due is moved for its date, which says nothing of its keywords. */
async function evidenceOf(db: Reader, { list, task, passed, direction }: Drop): Promise<MoveDetail | null> {
  const [[record], shortOf, before] = await Promise.all([
    db.get("task", [task.id]),
    walk(db, list, { direction, from: passed, limit: LOGGED_SHORT_OF, without: [task.id] }),
    walk(db, list, { direction: opposite(direction), from: passed, limit: LOGGED_PASSED - 1 }),
  ]);
  if (record?.dueAt && deadlineOf(record.dueAt) <= dayEnd(db.now, 0)) return null;

  const wasPassed = (row: Rank): boolean => (direction === "up" ? isAbove(row, task) : isAbove(task, row));
  const logged = ({ keywords, overdue }: Rank): MoveDetail["task"] => ({
    keywords: keywords.slice(0, LOGGED_KEYWORDS),
    overdue,
  });
  return {
    direction,
    task: logged(task),
    passed: [passed, ...before].filter(wasPassed).map(logged),
    shortOf: shortOf.map(logged),
  };
}
