import type { Reader } from "@/core/db/engine/reader";
import { loggedRenames } from "@/core/db/queries/learning-log";
import type { Instant } from "@/core/domain/records/records";
import { characterCount, MAX_TEXT } from "@/core/domain/records/task-input";
import { namesIn, renameToken } from "@/core/domain/text/tokens";

import type { Query } from "../query";

/** Gives what a keyword is called now, if it was renamed or merged away since some time, and otherwise its own name. */
async function readNewNames(db: Reader): Promise<(name: string, since: Instant) => string> {
  const renames = await loggedRenames(db);
  const { byName } = db.keywords;
  return (name, since) => {
    if (byName.has(name)) return name;
    const latest = renames.reduce((called, { at, from, to }) => (at >= since && called === from ? to : called), name);
    return byName.has(latest) ? latest : name;
  };
}

export function newNamesQuery(names: readonly string[]): Query<{ from: string; to: string }[]> {
  return {
    key: ["newNames", names],
    topics: ["keyword", "activityEvent"],
    run: async (db) => {
      const newName = await readNewNames(db);
      return names.map((from) => ({ from, to: newName(from, 0) }));
    },
  };
}

/** A rename rewrites only live tasks. This gives a text that was put away at some time the renames that it missed. */
export async function readMissedRenames(db: Reader): Promise<(text: string, since: Instant) => string> {
  const newName = await readNewNames(db);
  return (text, since) => {
    const renamed = namesIn(text).keyword.reduce((result, from) => {
      const to = newName(from, since);
      return to === from ? result : renameToken(result, "keyword", from, to);
    }, text);
    return characterCount(renamed) <= MAX_TEXT ? renamed : text;
  };
}
