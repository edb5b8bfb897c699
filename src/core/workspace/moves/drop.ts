import { indexOf, isAbove, type Rank, type RankedList, ranksById, walk } from "@/core/db/queries/ranked";
import type { Reader } from "@/core/db/engine/reader";
import { type Direction, learn, opposite } from "@/core/domain/learning/learn";
import type { Lesson } from "@/core/domain/learning/lesson";
import { LOGGED_KEYWORDS, LOGGED_PASSED, LOGGED_SHORT_OF, type MoveDetail } from "@/core/domain/ranking/move-detail";
import { followsRowItStoppedShortOf } from "@/core/domain/ranking/place";
import { LEARNING_RATES } from "@/core/domain/records/settings";

import type { Change } from "../change";
import { readSettings } from "../settings";
import { placement, type Spot } from "./place";
import { teach } from "./teach";

export interface Drop {
  list: RankedList;
  task: Rank;
  /** The last row that the task passed. */
  passed: Rank;
  direction: Direction;
  teaches: boolean;
}

/** Learns from a drop, puts the task where it was dropped, and logs the move. */
export async function drop(change: Change, { list, task, passed, direction, teaches }: Drop): Promise<Lesson | null> {
  const { db } = change;
  const [shortOf, before, settings] = await Promise.all([
    walk(db, list, { direction, from: passed, limit: LOGGED_SHORT_OF, without: task.id }),
    teaches ? walk(db, list, { direction: opposite(direction), from: passed, limit: LOGGED_PASSED - 1 }) : [],
    readSettings(db),
  ]);
  if (teaches) change.log("moved", task.id, detailOf({ list, task, passed, direction, teaches }, before, shortOf));

  const rate = LEARNING_RATES[settings.learningRate];
  const changes = teaches ? learn(task, passed, direction, rate, db.keywords.elevations) : [];
  let lesson: Lesson | null = null;
  let spot: Spot = { anchor: passed, side: direction };
  let moving = task;
  if (changes.length > 0) {
    const [other] = shortOf;
    const dropIndex = other ? (await indexWithout(db, list, passed, task)) + (direction === "up" ? 0 : 1) : 0;
    lesson = await teach(change, task, changes);
    const [taught = task, passedNow = passed, otherNow] = await ranksById(db, [
      task.id,
      passed.id,
      ...(other ? [other.id] : []),
    ]);
    moving = taught;
    spot = await spotAfterLesson(
      db,
      { list, task: taught, passed: passedNow, direction, teaches },
      otherNow,
      dropIndex,
    );
  }

  const patch = await placement(change, list, moving, spot);
  await change.editAll("task", await db.get("task", [task.id]), { ...patch, movedAt: change.now });
  return lesson;
}

/** The lesson may have moved the rows around the gap. A drop at an end of the list stays at that end. */
async function spotAfterLesson(db: Reader, after: Drop, shortOf: Rank | undefined, dropIndex: number): Promise<Spot> {
  const { list, task, passed, direction } = after;
  if (!shortOf) {
    const [end = passed] = await walk(db, list, { direction: opposite(direction), limit: 1, without: task.id });
    return { anchor: end, side: direction };
  }
  const [passedIndex, shortOfIndex] = await Promise.all([
    indexWithout(db, list, passed, task),
    indexWithout(db, list, shortOf, task),
  ]);
  return followsRowItStoppedShortOf({ direction, dropIndex, passedIndex, shortOfIndex })
    ? { anchor: shortOf, side: opposite(direction) }
    : { anchor: passed, side: direction };
}

async function indexWithout(db: Reader, list: RankedList, row: Rank, task: Rank): Promise<number> {
  return (await indexOf(db, list, row)) - (isAbove(task, row) ? 1 : 0);
}

function detailOf({ task, passed, direction }: Drop, before: Rank[], shortOf: Rank[]): MoveDetail {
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
