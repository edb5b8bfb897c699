import { useQuery } from "@tanstack/react-query";

import type { StoredBackup } from "@/core";
import { persistence } from "@/platform/storage/persistence";

import { useServices } from "./provider";
import { BACKUPS_KEY, PERSISTENCE_KEY } from "./query-cache";

/** Newest first, with why the last daily one failed, if it did. */
export function useBackups(): { list: StoredBackup[]; failure: string | null } | undefined {
  const { backups } = useServices();
  const queryFn = async () => ({ list: await backups.list(), failure: backups.failure });
  return useQuery({ queryKey: [...BACKUPS_KEY, "list"], queryFn }).data;
}

/** Where the process that serves the web app keeps its copies. Null if there is no such process. */
export function useBackupMirror(): { folder: string; copies: number } | null | undefined {
  const { backups } = useServices();
  return useQuery({ queryKey: [...BACKUPS_KEY, "mirror"], queryFn: () => backups.describeMirror() }).data;
}

/** Whether the system has promised to keep the app's data. */
export function useIsPersistent(): boolean | undefined {
  const queryFn = () => persistence.isGranted().catch(() => false);
  return useQuery({ queryKey: PERSISTENCE_KEY, queryFn, staleTime: 0 }).data;
}
