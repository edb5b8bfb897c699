import { StyleSheet, View } from "react-native";

import { countOf } from "@/core/domain/text/wording";
import type { Picked } from "@/runtime/file-picker";
import { changesAnything, type Preview } from "@/core/transfer/import";
import { Button, FieldError, ProgressBar, Segmented, Sheet, space, Text } from "@/ui";

import { Differences } from "./differences";
import { FileReadings } from "./file-readings";
import { NameChoices } from "./name-choices";
import { Part } from "./part";
import { Remarks } from "./remarks";
import { SampleTasks } from "./sample-tasks";
import { Summary } from "./summary";
import { type Importing, useImport } from "./use-import";

export interface ImportSheetProps {
  picked: Picked;
  onClose(): void;
}

export function ImportSheet({ picked, onClose }: ImportSheetProps) {
  const importing = useImport(picked, onClose);
  const { preview, work, error, cancel } = importing;
  const { files } = picked;
  const name = files.length === 1 ? (files[0]?.name ?? "") : countOf(files.length, "file");
  const isWaiting = work === "writing" || (work === "reading" && !preview);
  const canImport = preview !== null && changesAnything(preview);
  const title = preview?.formats.length
    ? `Import from ${preview.formats.join(", ")}`
    : error && !preview
      ? "Nothing was imported"
      : "Import";

  const buttons = (
    <>
      {canImport || isWaiting ? (
        <Button variant="quiet" label="Cancel" onPress={cancel} />
      ) : (
        <Button label="OK" onPress={cancel} />
      )}
      {canImport && !isWaiting && (
        <Button
          variant="primary"
          label="Import"
          busy={work !== null}
          onPress={importing.accept}
          style={styles.accept}
        />
      )}
    </>
  );

  return (
    <Sheet title={title} onClose={cancel} footer={buttons}>
      {error !== null && (preview ? <FieldError>{error}</FieldError> : <Text role="alert">{error}</Text>)}
      {isWaiting ? (
        <View style={styles.progress}>
          <Text color="dim">{work === "writing" ? `Importing ${name}…` : `Reading ${name}…`}</Text>
          <ProgressBar label={work === "writing" ? "Importing" : "Reading"} value={importing.done} />
        </View>
      ) : (
        preview && <PreviewBody name={name} preview={preview} importing={importing} />
      )}
    </Sheet>
  );
}

const DATE_ORDERS = [
  { value: true, label: "Day first" },
  { value: false, label: "Month first" },
];

function PreviewBody({ name, preview, importing }: { name: string; preview: Preview; importing: Importing }) {
  const { choices, setChoices, dayFirst, setDayFirst } = importing;
  return (
    <View style={styles.parts}>
      <Summary name={name} preview={preview} />
      <SampleTasks tasks={preview.samples} choices={choices} />
      {preview.ambiguousDate !== null && (
        <Part
          title="Dates"
          note={`The file does not say whether ${preview.ambiguousDate} starts with the day or the month.`}
        >
          <Segmented label="Date order" options={DATE_ORDERS} value={dayFirst} onChange={setDayFirst} />
        </Part>
      )}
      <Differences differing={preview.differing} choices={choices} onDecide={importing.decide} />
      {!preview.backup && <FileReadings files={preview.files} onCorrect={importing.correct} />}
      <NameChoices preview={preview} choices={choices} onChange={setChoices} />
      <Remarks preview={preview} />
    </View>
  );
}

const styles = StyleSheet.create({
  parts: { gap: space.xl },
  progress: { gap: space.md, paddingVertical: space.md },
  accept: { minWidth: 120 },
});
