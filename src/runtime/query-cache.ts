import { notifyManager, QueryClient, queryOptions, type UseQueryOptions } from "@tanstack/react-query";

import type { Query, Topic, Workspace } from "@/core";

const UNUSED_RESULT_MS = 20_000;

/** For what is cached here and does not come from the database. */
export const BACKUPS_KEY = ["backups"];
export const PERSISTENCE_KEY = ["persistence"];

// The default waits for a timer, which can cost a frame between a commit and its result.
notifyManager.setScheduler(queueMicrotask);

/** Results stay until a commit touches one of their topics. Then those on screen are read again. */
export function createQueryCache(workspace: Workspace): QueryClient {
  const cache = new QueryClient({
    defaultOptions: { queries: { staleTime: Infinity, gcTime: UNUSED_RESULT_MS, retry: false, networkMode: "always" } },
  });
  workspace.database.subscribe((changed) => {
    void cache.invalidateQueries(
      { predicate: ({ meta }) => (meta?.topics as Topic[] | undefined)?.some((topic) => changed.has(topic)) ?? false },
      // A read that is under way is still waiting in the queue, so it will see this commit.
      { cancelRefetch: false },
    );
  });
  return cache;
}

export function queryOptionsOf<Result>(
  workspace: Workspace,
  { key, topics, run }: Query<Result>,
): UseQueryOptions<Result> {
  return queryOptions({
    queryKey: key,
    meta: { topics },
    // A read that nobody waits for any more, as after fast typing or scrolling, is skipped when its turn comes.
    queryFn: ({ signal }) => workspace.read((db) => (signal.aborted ? Promise.reject(new Error("Unwanted")) : run(db))),
  });
}
