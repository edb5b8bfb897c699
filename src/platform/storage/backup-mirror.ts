import type { BackupMirror } from "@/core/ports/backups";

/** A phone does not evict an app's data. */
export const backupMirror: BackupMirror | undefined = undefined;
