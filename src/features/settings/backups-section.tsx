import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Download from "lucide-react-native/icons/download";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";

import { useCommand } from "@/components/commands/use-command";
import { instantWords } from "@/core/domain/dates/words";
import { loadImporters } from "@/components/transfer/load-importers";
import { type BackupReason, isRestorable, type StoredBackup } from "@/core";
import { countOf } from "@/core/domain/text/wording";
import { files } from "@/runtime/device-files";
import { useServices } from "@/runtime/provider";
import { useBackupMirror, useBackups } from "@/runtime/use-backups";
import { useToday } from "@/runtime/use-workspace-state";
import { ListRow, ListSection, Menu, type MenuItem, useDialog, useToast } from "@/ui";

const REASONS: Record<BackupReason, string> = {
  daily: "Daily",
  replaced: "Before your tasks were replaced",
  salvaged: "Read from a damaged file",
  upgraded: "The database before an update",
  damaged: "The damaged database",
};

const sizeWords = (bytes: number): string =>
  bytes < 1e6 ? `${Math.ceil(bytes / 1e3)} kB` : `${Math.round(bytes / 1e6)} MB`;

export function BackupsSection() {
  const backups = useBackups();
  const mirror = useBackupMirror();
  const [sheet, setSheet] = useState<ReactNode>(null);
  const note =
    "One is made each day that something changes. Restoring brings back what is missing or newer, and deletes nothing.";
  return (
    <>
      <ListSection title="Backups on this device" note={mirror ? `${note} Copies also go to ${mirror.folder}.` : note}>
        {backups?.failure && <ListRow destructive title="Today's backup failed" subtitle={backups.failure} />}
        {backups?.list.map((backup) => (
          <BackupRow key={backup.name} backup={backup} showSheet={setSheet} />
        ))}
        {!backups?.list.length && <ListRow title={backups ? "None yet" : ""} />}
      </ListSection>
      {sheet}
    </>
  );
}

function BackupRow({ backup, showSheet }: { backup: StoredBackup; showSheet(sheet: ReactNode): void }) {
  const { backups } = useServices();
  const dialog = useDialog();
  const toast = useToast();
  const { explain } = useCommand();
  const when = instantWords(backup.at, useToday());
  const canRestore = isRestorable(backup);

  async function restore(): Promise<void> {
    const [{ file, joins }, { ImportSheet }] = await Promise.all([backups.openToRestore(backup), loadImporters()]);
    const message = `This backup is from before you signed in. Its tasks will sync to ${joins}.`;
    if (joins && !(await dialog.confirm({ title: "Add to your account?", message, confirmLabel: "Continue" }))) return;
    showSheet(<ImportSheet picked={{ files: [file], release: () => {} }} onClose={() => showSheet(null)} />);
  }

  async function save(): Promise<void> {
    const name = await backups.save(backup, files);
    if (name) toast.show(`Exported ${name}`);
  }

  async function remove(): Promise<void> {
    const question = { title: "Delete this backup?", message: "Your tasks stay as they are. This cannot be undone." };
    if (await dialog.confirm({ ...question, confirmLabel: "Delete", destructive: true })) await backups.remove(backup);
  }

  const reporting = (action: () => Promise<void>) => () =>
    void action().catch((error: unknown) => toast.error(explain(error)));
  const items: MenuItem[] = [
    ...(canRestore ? [{ label: "Restore", icon: ArchiveRestore, onPress: reporting(restore) }] : []),
    { label: "Save as a file", icon: Download, onPress: reporting(save) },
    { label: "Delete", icon: Trash, destructive: true, onPress: reporting(remove) },
  ];
  const facts = [
    REASONS[backup.reason],
    ...(canRestore ? [countOf(backup.tasks, "task")] : []),
    sizeWords(backup.size),
  ];
  return (
    <ListRow
      title={when}
      subtitle={facts.join(" · ")}
      trailing={<Menu label={`Backup from ${when}, ${REASONS[backup.reason].toLowerCase()}`} items={items} />}
    />
  );
}
