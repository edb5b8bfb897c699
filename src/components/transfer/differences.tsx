import { View } from "react-native";

import { repeatInWords } from "@/core/domain/dates/repeat/words";
import { countOf, shortened } from "@/core/domain/text/wording";
import {
  type Choices,
  chosenText,
  type ComparedField,
  type Decision,
  type Differing,
  type Incoming,
  priorityOf,
} from "@/core/transfer/import";
import { useToday } from "@/runtime/use-workspace-state";
import { ListRow, ListSection, makeStyles, Segmented, space, Text, useDialog } from "@/ui";

import { dueWords } from "@/core/domain/dates/words";
import { Part } from "./part";
import { ShowMore } from "./show-more";

const DECISIONS: Record<Decision, string> = { update: "Update", add: "Add as new", keep: "Skip" };
const NAMES: Record<ComparedField, string> = {
  text: "Title",
  notes: "Notes",
  status: "Status",
  dueAt: "Due",
  repeat: "Repeat",
  manualBias: "Priority",
};

interface Props {
  differing: readonly Differing[];
  choices: Choices;
  onDecide(records: readonly Differing[], decision: Decision): void;
}

/** The records that may be either a change to a task here or another task. */
export function Differences({ differing, choices, onDecide }: Props) {
  const styles = useStyles();
  const dialog = useDialog();
  const today = useToday();
  if (differing.length === 0) return null;

  const decideAll = async (): Promise<void> => {
    const options = [...new Set(differing.flatMap((one) => one.options))].map((value) => ({
      value,
      label: DECISIONS[value],
    }));
    const decision = await dialog.choose({ title: "For all of them", options });
    if (decision) onDecide(differing, decision);
  };
  const question = (one: Differing) => {
    const record = { ...one.record, text: chosenText(one.record, choices) };
    return (
      <View key={record.id} style={styles.question}>
        <Text numberOfLines={2}>{one.here.text}</Text>
        {one.fields.map((field) => (
          <Text key={field} variant="caption" color="dim">
            {`${NAMES[field]}: ${wordsFor(field, one.here, record, today)} here, `}
            <Text variant="inherit" weight="semibold" color="text">
              {wordsFor(field, record, one.here, today)}
            </Text>
            {" in the file"}
          </Text>
        ))}
        <Segmented
          label={`What to do with ${record.text}`}
          options={one.options.map((value) => ({ value, label: DECISIONS[value] }))}
          value={one.decision}
          onChange={(decision) => onDecide([one], decision)}
        />
      </View>
    );
  };
  return (
    <Part
      title={countOf(differing.length, "task differs", "tasks differ")}
      note="You have a task like each of these. Is it a change to that task, or another one?"
    >
      {differing.length > 2 && (
        <ListSection>
          <ListRow title="Choose for all" chevron onPress={() => void decideAll()} />
        </ListSection>
      )}
      <ShowMore items={differing} atFirst={5} noun="task">
        {(shown) => shown.map(question)}
      </ShowMore>
    </Part>
  );
}

function wordsFor(
  field: ComparedField,
  task: Pick<Incoming, ComparedField>,
  other: Pick<Incoming, "notes">,
  today: string,
): string {
  if (field === "manualBias") return priorityOf(task.manualBias);
  if (field === "status") return task.status;
  if (field === "dueAt") return task.dueAt === null ? "none" : dueWords(task.dueAt, today);
  if (field === "repeat") return task.repeat === null ? "none" : repeatInWords(task.repeat);
  const otherLines = other.notes.split("\n");
  const text =
    field === "text"
      ? task.text
      : task.notes
          .split("\n")
          .filter((line) => !otherLines.includes(line))
          .join(" ") || task.notes;
  return text === "" ? "none" : `“${shortened(text)}”`;
}

const useStyles = makeStyles(({ colors }) => ({
  question: { gap: space.xs, paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.line },
}));
