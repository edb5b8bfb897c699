import Download from "lucide-react-native/icons/download";
import Wrench from "lucide-react-native/icons/wrench";
import { useEffect, useState } from "react";

import { Repair } from "@/core/backups/repair";
import { dayOf } from "@/core/domain/dates/due";
import { countOf } from "@/core/domain/text/wording";
import { files } from "@/runtime/device-files";
import { reportError } from "@/runtime/monitoring";
import { storagePorts } from "@/runtime/services";
import { withDatabaseClosed } from "@/runtime/shared-services";
import { Button, FieldError, ListRow, ListSection, Loading, Screen, Text, useToast } from "@/ui";

import { instantWords } from "@/core/domain/dates/words";

const FAILED = "That did not work, and nothing more was lost. Check that this device has free space, and try again.";

/** Takes the place of the app while its database is damaged. `onClose` opens the app again. */
export function RepairScreen({ onClose }: { onClose(): void }) {
  const toast = useToast();
  const [repair, setRepair] = useState<Repair | null>(null);
  const [work, setWork] = useState<"repairing" | "saving" | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    withDatabaseClosed(() => Repair.examine(storagePorts)).then(setRepair, (error: unknown) => {
      reportError(error, "backup");
      setHasFailed(true);
    });
  }, []);

  function attempt<Result>(kind: typeof work, job: () => Promise<Result>, onDone: (result: Result) => void): void {
    setWork(kind);
    setHasFailed(false);
    withDatabaseClosed(job)
      .finally(() => setWork(null))
      .then(onDone, (error: unknown) => {
        reportError(error, "backup");
        setHasFailed(true);
      });
  }

  function fileRow(from: Repair, what: Parameters<Repair["save"]>[0], title: string, subtitle: string) {
    const announce = (name: string | null) => name && toast.show(`Exported ${name}`);
    const save = () => attempt("saving", () => from.save(what, files), announce);
    return <ListRow icon={Download} title={title} subtitle={subtitle} disabled={work !== null} onPress={save} />;
  }

  const latest = repair?.backups[0];
  const latestWords =
    latest && `${instantWords(latest.at, dayOf(storagePorts.now()))}, ${countOf(latest.tasks, "task")}`;
  return (
    <Screen title="Repair your tasks" scroll>
      <Text role="alert">The file that holds your tasks on this device is damaged.</Text>
      {!repair && !hasFailed && <Loading label="Reading what is left" />}
      {repair && <Text color="dim">{planOf(repair)}</Text>}
      {hasFailed && <FieldError>{FAILED}</FieldError>}
      {repair && (
        <>
          <Button
            variant="primary"
            icon={Wrench}
            label={repair.readableTasks > 0 ? "Repair" : latest ? "Restore the latest backup" : "Start afresh"}
            busy={work === "repairing"}
            disabled={work === "saving"}
            onPress={() => attempt("repairing", () => repair.run(), onClose)}
          />
          <ListSection title="Save a file">
            {latestWords && fileRow(repair, "daily", "The latest backup", latestWords)}
            {repair.readableTasks > 0 &&
              fileRow(repair, "salvaged", "What can still be read", countOf(repair.readableTasks, "task"))}
            {fileRow(repair, "damaged", "The damaged file", "As it is, for SQLite's recovery tools")}
          </ListSection>
        </>
      )}
      <Button variant="quiet" label="Try without repairing" disabled={work !== null} onPress={onClose} />
    </Screen>
  );
}

function planOf({ readableTasks, backups }: Repair): string {
  const isBackedUp = backups.length > 0;
  const plan =
    readableTasks > 0
      ? `Repairing keeps the ${countOf(readableTasks, "task")} that can still be read${isBackedUp ? ", and takes any others from the latest backup" : ""}.`
      : `No task can be read from it${isBackedUp ? "" : ", and there is no backup on this device"}.`;
  return `${plan} The damaged file is kept. If you sync, open Account afterwards to merge with your account's tasks.`;
}
