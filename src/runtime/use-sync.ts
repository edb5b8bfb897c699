import { backlogQuery, type SignedIn, signedInQuery, summarizeSync, type SyncStatus, type SyncSummary } from "@/core";
import { useStore } from "@/use-store";

import { useServices } from "./provider";
import { useLiveQuery } from "./use-live-query";

/** Undefined while it loads. */
export function useSignedIn(): SignedIn | null | undefined {
  return useLiveQuery(signedInQuery).data;
}

export function useSyncStatus<Key extends keyof SyncStatus>(key: Key): SyncStatus[Key] {
  const { status } = useServices().sync;
  return useStore(status.subscribe, () => status.current[key]);
}

export function useSyncSummary(who: SignedIn): SyncSummary {
  const backlog = useLiveQuery(backlogQuery).data;
  const status = {
    progress: useSyncStatus("progress"),
    trouble: useSyncStatus("trouble"),
    isPaused: useSyncStatus("isPaused"),
  };
  return summarizeSync(who, status, backlog ?? { changes: 0, refused: [] });
}
