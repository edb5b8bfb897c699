import { useSyncExternalStore } from "react";

import { dayOf } from "@/domain/due";
import type { Keywords } from "@/domain/keywords";
import type { Query } from "@/workspace/query";
import type { Workspace } from "@/workspace/workspace";

import { useWorkspace } from "./provider";
import { useLiveQuery } from "./use-live-query";

/** Renders again only when the picked value changes, so `pick` must not build a new object. */
export function useWorkspaceState<Value>(pick: (workspace: Workspace) => Value): Value {
  const workspace = useWorkspace();
  return useSyncExternalStore(
    (onChange) => workspace.database.subscribe(onChange),
    () => pick(workspace),
  );
}

export function useKeywords(): Keywords {
  return useWorkspaceState(({ database }) => database.keywords);
}

const todayQuery: Query<string> = { key: ["today"], topics: [], run: async ({ now }) => dayOf(now) };

/** The device's date, as a plain date. It changes at midnight. */
export function useToday(): string {
  const workspace = useWorkspace();
  return useLiveQuery(todayQuery).data ?? dayOf(workspace.now());
}
