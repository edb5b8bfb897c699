import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { shortened } from "@/core/domain/text/wording";
import {
  type Column,
  type Correction,
  type Field,
  FIELDS,
  type FileReading,
  type TableReading,
  withField,
} from "@/core/transfer/import";
import { Chip, ListRow, ListSection, Segmented, space, Switch, useDialog } from "@/ui";

import { Part } from "./part";
import { ShowMore } from "./show-more";

const PRIORITY_ORDERS = [
  { value: "smallest", label: "1 is highest" },
  { value: "largest", label: "1 is lowest" },
] as const;

const kindName = ({ kind, kinds }: FileReading): string | undefined => kinds.find((other) => other.kind === kind)?.name;

interface Props {
  files: readonly FileReading[];
  onCorrect(file: number, correction: Correction): void;
}

/** How each file was read, with a way to change it. Of several files, one is open at a time. */
export function FileReadings({ files, onCorrect }: Props) {
  const [opened, setOpened] = useState(
    files.length === 1 ? 0 : files.findIndex(({ isGuess, table }) => isGuess && table),
  );
  const reading = (file: FileReading, index: number) => (
    <Reading
      key={index}
      file={file}
      isAlone={files.length === 1}
      isOpen={index === opened}
      onToggle={() => setOpened(index === opened ? -1 : index)}
      onCorrect={(correction) => onCorrect(index, correction)}
    />
  );
  return (
    <Part title={files.length === 1 ? "How the file is read" : "How the files are read"}>
      <ShowMore items={files} atFirst={8} noun="file">
        {(shown) => shown.map(reading)}
      </ShowMore>
    </Part>
  );
}

interface ReadingProps {
  file: FileReading;
  isAlone: boolean;
  isOpen: boolean;
  onToggle(): void;
  onCorrect(correction: Correction): void;
}

function Reading({ file, isAlone, isOpen, onToggle, onCorrect }: ReadingProps) {
  const dialog = useDialog();
  const { name, kinds, table, skipReason } = file;
  const canChange = kinds.length > 1;
  const chooseKind = async (): Promise<void> => {
    const options = kinds.map(({ kind, name: label }) => ({ value: kind, label, selected: kind === file.kind }));
    const kind = await dialog.choose({ title: "Read as", options });
    if (kind) onCorrect({ kind });
  };
  return (
    <>
      <ListSection>
        {!isAlone && (
          <ListRow
            title={shortened(name)}
            subtitle={skipReason ?? undefined}
            value={isOpen ? undefined : kindName(file)}
            chevron={canChange && !isOpen}
            aria-expanded={isOpen}
            onPress={canChange ? onToggle : undefined}
          />
        )}
        {isOpen && (
          <ListRow
            title="Read as"
            value={kindName(file)}
            chevron={canChange}
            onPress={canChange ? () => void chooseKind() : undefined}
          />
        )}
        {isOpen && table && (
          <ListRow
            title="Has headings"
            trailing={
              <Switch
                label="Has headings"
                value={table.hasHeadings}
                onChange={(hasHeadings) => onCorrect({ hasHeadings })}
              />
            }
          />
        )}
      </ListSection>
      {isOpen && table && <Columns table={table} onCorrect={onCorrect} />}
      {isOpen && table && table.statuses.length > 0 && <Statuses statuses={table.statuses} onCorrect={onCorrect} />}
    </>
  );
}

function Columns({
  table: { columns, highestPriority },
  onCorrect,
}: { table: TableReading } & Pick<ReadingProps, "onCorrect">) {
  const dialog = useDialog();
  const choose = async ({ heading, field: current }: Column, index: number): Promise<void> => {
    const options = (Object.keys(FIELDS) as Field[]).map((value) => ({
      value,
      label: FIELDS[value],
      selected: value === current,
    }));
    const field = await dialog.choose({ title: `What is in “${shortened(heading)}”?`, options });
    if (field)
      onCorrect({
        fields: {
          ...withField(
            columns.map((column) => column.field),
            index,
            field,
          ),
        },
      });
  };
  return (
    <>
      <ShowMore items={columns} atFirst={10} noun="column">
        {(shown) => (
          <ListSection>
            {shown.map((column, index) => (
              <ListRow
                key={index}
                title={shortened(column.heading)}
                subtitle={shortened(column.example)}
                value={FIELDS[column.field]}
                chevron
                onPress={() => void choose(column, index)}
              />
            ))}
          </ListSection>
        )}
      </ShowMore>
      {highestPriority && (
        <Part title="Priority numbers">
          <Segmented
            label="Priority numbers"
            options={PRIORITY_ORDERS}
            value={highestPriority}
            onChange={(order) => onCorrect({ highestPriority: order })}
          />
        </Part>
      )}
    </>
  );
}

function Statuses({ statuses, onCorrect }: Pick<TableReading, "statuses"> & Pick<ReadingProps, "onCorrect">) {
  // Held here, since a second tap can come before a large file has been read again.
  const [doneWords, setDoneWords] = useState(() => statuses.flatMap(({ word, isDone }) => (isDone ? word : [])));
  const toggle = (word: string): void => {
    const words = doneWords.includes(word) ? doneWords.filter((other) => other !== word) : [...doneWords, word];
    setDoneWords(words);
    onCorrect({ doneWords: words });
  };
  return (
    <Part title="Statuses" note="Choose those that mean done.">
      <View style={styles.chips}>
        {statuses.map(({ word }) => (
          <Chip key={word} label={shortened(word)} selected={doneWords.includes(word)} onPress={() => toggle(word)} />
        ))}
      </View>
    </Part>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm } });
