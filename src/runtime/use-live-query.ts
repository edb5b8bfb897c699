import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { DEFAULT_SETTINGS, type Settings } from "@/core/domain/records/settings";
import { type Query, settingsQuery } from "@/core";

import { useServices, useWorkspace } from "./provider";
import { queryOptionsOf } from "./query-cache";

export interface LiveQueryOptions {
  enabled?: boolean;
  /** Keeps showing the last result while the query's arguments change, as when typing or scrolling. */
  keepPrevious?: boolean;
  /** Decides which parts of a new result keep the identity of the old one's. */
  structuralSharing?: (previous: unknown, next: unknown) => unknown;
}

/** Only a selected result shares its parts with that of the arguments before. */
const itself = <Result>(result: Result): Result => result;

/** The committed result of a query, read again whenever a commit may have changed it. */
export function useLiveQuery<Result>(query: Query<Result>, options: LiveQueryOptions = {}): UseQueryResult<Result> {
  const { keepPrevious, ...rest } = options;
  const keeping = keepPrevious && { placeholderData: keepPreviousData, select: itself<Result> };
  return useQuery({ ...queryOptionsOf(useWorkspace(), query), ...rest, ...keeping });
}

/** Gives a wait for the reads that a commit has just started, for a screen that shows its own value until then. */
export function useReadsOnScreen(): () => Promise<void> {
  const { queryCache } = useServices();
  return () => queryCache.refetchQueries({ fetchStatus: "fetching" }, { cancelRefetch: false });
}

export function useSettings(): Settings {
  return useLiveQuery(settingsQuery).data ?? DEFAULT_SETTINGS;
}
