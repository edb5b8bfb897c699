import { ExportButtons } from "@/components/export-buttons";
import { useLiveQuery } from "@/runtime/use-live-query";
import { LAST_EXPORT } from "@/transfer/export/export-workspace";
import { ListRow, ListSection } from "@/ui";
import { localValueQuery } from "@/workspace/query";

import { PersistenceRow } from "./persistence-row";
import { SettingRow } from "./setting-row";

const whenWords = (at: number): string =>
  new Date(at).toLocaleString(undefined, { dateStyle: "medium", timeStyle: "short" });

export function DataSection() {
  const lastExport = useLiveQuery(localValueQuery(LAST_EXPORT)).data;
  return (
    <ListSection title="Your data">
      <SettingRow title="Export everything" note="JSON is a full backup. CSV opens in a spreadsheet.">
        <ExportButtons formats={["json", "csv"]} />
      </SettingRow>
      <ListRow title="Last export" value={lastExport === null ? "Never" : lastExport ? whenWords(lastExport) : ""} />
      {process.env.EXPO_OS === "web" && <PersistenceRow />}
    </ListSection>
  );
}
