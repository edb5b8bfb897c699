import { withKeywordRenamed } from "@/core/domain/records/filter";
import type { Filter } from "@/core/domain/records/records";
import { useLiveQuery } from "@/runtime/use-live-query";
import { useWorkspaceState } from "@/runtime/use-workspace-state";
import { newNamesQuery } from "@/core";

/** An address can name a keyword that has been renamed or merged since. */
export function useRenamesFollowed(filter: Filter): Filter {
  const names = [...filter.keywordIds, ...(filter.withoutKeywordIds ?? [])];
  const isStale = useWorkspaceState(({ database }) => names.some((name) => !database.keywords.byName.has(name)));
  const { data } = useLiveQuery(newNamesQuery(names), { enabled: isStale });
  return isStale && data ? data.reduce((result, { from, to }) => withKeywordRenamed(result, from, to), filter) : filter;
}
