import Download from "lucide-react-native/icons/download";
import { StyleSheet, View } from "react-native";

import type { ExportFormat } from "@/core/transfer/export";
import { Button, ProgressBar, space } from "@/ui";

import type { Exporter } from "./use-export";

const LABELS: Record<ExportFormat, string> = {
  json: "Export JSON",
  csv: "Export CSV",
  todoTxt: "Export todo.txt",
  icalendar: "Export iCalendar",
};

interface ExportButtonsProps {
  formats: readonly ExportFormat[];
  /** All of a screen's buttons share one, because on a phone a new export removes the file of the last. */
  exporter: Exporter;
}

export function ExportButtons({ formats, exporter: { save, progress } }: ExportButtonsProps) {
  return (
    <View>
      <View style={styles.buttons}>
        {formats.map((format) => (
          <Button
            key={format}
            label={LABELS[format]}
            icon={Download}
            busy={progress?.format === format}
            disabled={progress !== null && progress.format !== format}
            onPress={() => void save(format)}
            style={styles.button}
          />
        ))}
      </View>
      {progress && formats.includes(progress.format) && (
        <ProgressBar label="Exporting" value={progress.done} height={3} style={styles.progress} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  button: { flexGrow: 1, paddingHorizontal: space.md },
  // In the gap below the buttons, so that nothing moves when it appears.
  progress: { position: "absolute", left: 0, right: 0, bottom: -space.sm },
});
