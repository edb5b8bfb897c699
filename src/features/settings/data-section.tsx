import { use } from "react";

import { instantWords } from "@/core/domain/dates/words";
import { ExportButtons } from "@/components/transfer/export-buttons";
import { ImportButton } from "@/components/transfer/import-button";
import { useExport } from "@/components/transfer/use-export";
import { useLiveQuery } from "@/runtime/use-live-query";
import { RepairContext } from "@/runtime/use-startup";
import { useToday } from "@/runtime/use-workspace-state";
import { LAST_EXPORT } from "@/core/transfer/export";
import { ListRow, ListSection } from "@/ui";
import { localValueQuery } from "@/core";

import { PersistenceRow } from "./persistence-row";
import { SettingRow } from "./setting-row";

export function DataSection() {
  const lastExport = useLiveQuery(localValueQuery(LAST_EXPORT)).data;
  const today = useToday();
  const exporter = useExport();
  const repair = use(RepairContext);
  return (
    <ListSection title="Your data">
      {repair && (
        <ListRow
          destructive
          chevron
          title="Repair your tasks"
          subtitle="The file that holds them is damaged."
          onPress={repair}
        />
      )}
      <SettingRow title="Bring your tasks" note="From an Updraft export, Todoist, TickTick, Google Tasks and more.">
        <ImportButton />
      </SettingRow>
      <SettingRow title="Export everything" note="JSON for a backup, CSV for a spreadsheet.">
        <ExportButtons formats={["json", "csv"]} exporter={exporter} />
      </SettingRow>
      <SettingRow title="Export for another app" note="Tasks only, in forms that most apps read.">
        <ExportButtons formats={["todoTxt", "icalendar"]} exporter={exporter} />
      </SettingRow>
      <ListRow
        title="Last export"
        value={lastExport === null ? "Never" : lastExport ? instantWords(lastExport, today) : ""}
      />
      {process.env.EXPO_OS === "web" && <PersistenceRow />}
    </ListSection>
  );
}
