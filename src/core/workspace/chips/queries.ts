import { countUnranked, newestUnranked, recentTitles, type UnrankedCount } from "@/core/db/queries/chips";
import { KeywordGuesser } from "@/core/domain/chips/keyword-guesser";
import type { Task } from "@/core/domain/records/records";
import { namesIn } from "@/core/domain/text/tokens";

import type { Query } from "../query";

/** Gives the keywords to offer for a line. That works from memory, so typing never waits for the database. */
export const keywordChipsQuery: Query<{ chipsFor: (text: string) => string[] }> = {
  key: ["keywordChips"],
  topics: ["task", "keyword"],
  run: async (db) => {
    const guesser = new KeywordGuesser(await recentTitles(db));
    const { byName } = db.keywords;
    return {
      chipsFor: (text) =>
        namesIn(text).keyword.length > 0 ? [] : guesser.guess(text, (name) => !byName.get(name)?.parks),
    };
  },
};

/** The tasks on the Task List that have no tracked keyword to rank by. */
export const unrankedCountQuery: Query<UnrankedCount> = {
  key: ["unrankedCount"],
  topics: ["task", "keyword"],
  run: countUnranked,
};

export type UnrankedTask = Pick<Task, "id" | "text"> & { chips: string[] };

/** The newest of them, each with the tracked keywords that suit it best. */
export function unrankedQuery(limit: number): Query<UnrankedTask[]> {
  return {
    key: ["unranked", limit],
    topics: ["task", "keyword"],
    run: async (db) => {
      const [tasks, titles] = await Promise.all([newestUnranked(db, limit), recentTitles(db)]);
      const guesser = new KeywordGuesser(titles);
      return tasks.map((task) => ({
        ...task,
        chips: guesser.guess(task.text, (name) => db.keywords.elevations.has(name)),
      }));
    },
  };
}
