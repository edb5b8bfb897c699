import Calendar from "lucide-react-native/icons/calendar";
import RepeatIcon from "lucide-react-native/icons/repeat";
import { StyleSheet, View } from "react-native";
import type { Filter } from "@/core/domain/records/records";
import { repeatInWords } from "@/core/domain/dates/repeat/words";
import { namesIn } from "@/core/domain/text/tokens";
import type { TypedDate } from "@/core/domain/dates/typed/read";
import { ordinal } from "@/core/domain/text/wording";
import { useLiveQuery } from "@/runtime/use-live-query";
import { useToday } from "@/runtime/use-workspace-state";
import { Chip, space, Text } from "@/ui";
import { landingQuery } from "@/core";
import { fullDueWords } from "../date-words";
import { keepFocusInField } from "./use-token-completion";

interface TypedDateChipProps {
  reading: TypedDate;
  parentId: string | null;
  filter?: Filter;
  onDismiss: () => void;
}

/** How a typed phrase was read, and where the task will land. */
export function TypedDateChip({ reading: { title, dueAt, repeat }, parentId, filter, onDismiss }: TypedDateChipProps) {
  const due = fullDueWords(dueAt, useToday());
  const unsaved = { parentId, keywords: namesIn(title).keyword, dueAt };
  const position = useLiveQuery(landingQuery(unsaved, filter), { keepPrevious: true }).data;
  return (
    <View
      aria-live="polite"
      style={styles.row}
      {...(process.env.EXPO_OS === "web" && { onMouseDown: keepFocusInField })}
    >
      <Chip
        icon={repeat ? RepeatIcon : Calendar}
        label={repeat ? repeatInWords(repeat) : due}
        removeLabel="Keep as text"
        onRemove={onDismiss}
      />
      <Text variant="caption" color="dim" numeric style={styles.note}>
        {[repeat && `Starts ${due}`, position && `lands ${ordinal(position)}`].filter(Boolean).join(" · ")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.sm,
    marginTop: -space.xs,
    paddingHorizontal: space.md,
  },
  note: { paddingVertical: space.sm },
});
