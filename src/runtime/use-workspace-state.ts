import { use } from "react";

import type { Keywords } from "@/core/domain/ranking/keywords";
import { useStore } from "@/use-store";
import type { Workspace } from "@/core";

import { TodayContext, useWorkspace } from "./provider";

/** Renders again only when the picked value changes, so `pick` must not build a new object. */
export function useWorkspaceState<Value>(pick: (workspace: Workspace) => Value): Value {
  const workspace = useWorkspace();
  return useStore(
    (onChange) => workspace.database.subscribe(onChange),
    () => pick(workspace),
  );
}

export function useKeywords(): Keywords {
  return useWorkspaceState(({ database }) => database.keywords);
}

/** The device's date, as a plain date. It changes at midnight. */
export function useToday(): string {
  return use(TodayContext);
}
