import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Page, Range, TaskRow } from "@/core/domain/records/task-row";
import { withCommas } from "@/core/domain/text/wording";
import { useLiveQuery } from "@/runtime/use-live-query";
import { Button, Icon, radius, space, TARGET, Text, Touchable } from "@/ui";
import type { Query } from "@/core";
import { TaskRowView } from "../task-row/task-row-view";
import { SelectableRows } from "./selectable-rows";

interface FoldedTasksProps {
  /** The accessible name of the unfolded list. */
  label: string;
  /** What follows the count on the line. */
  words: string;
  queryFor: (range: Range) => Query<Page<TaskRow>>;
  /** How it is until the person folds or unfolds it. */
  startsOpen?: boolean;
  /** A control at the far end of the line. */
  action?: ReactNode;
}

const ROWS_AT_A_TIME = 20;

/** Tasks that can wait, as one line that opens in place. With no tasks there is no line. */
export function FoldedTasks({ label, words, queryFor, startsOpen = false, action }: FoldedTasksProps) {
  const [chosenLimit, setLimit] = useState<number | null>(null);
  const limit = chosenLimit ?? (startsOpen ? ROWS_AT_A_TIME : 0);
  const page = useLiveQuery(queryFor({ offset: 0, limit }), { keepPrevious: true }).data;
  if (!page?.total) return null;
  const { rows, total } = page;
  const isOpen = limit > 0;

  return (
    <View>
      <View style={styles.line}>
        <Touchable aria-expanded={isOpen} onPress={() => setLimit(isOpen ? 0 : ROWS_AT_A_TIME)} style={styles.toggle}>
          <Icon icon={isOpen ? ChevronDown : ChevronRight} size={18} />
          <Text variant="label" color="dim" style={styles.words}>
            {withCommas(total)} {words}
          </Text>
        </Touchable>
        {action}
      </View>
      {isOpen && (
        <SelectableRows readRows={async () => rows}>
          <View role="list" aria-label={label}>
            {rows.map((row) => (
              <View key={row.id} role="listitem">
                <TaskRowView row={row} showParent />
              </View>
            ))}
          </View>
        </SelectableRows>
      )}
      {isOpen && total > limit && (
        <Button
          variant="plain"
          label={`Show more (${withCommas(total - limit)})`}
          onPress={() => setLimit(limit + ROWS_AT_A_TIME)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", paddingHorizontal: space.sm, paddingTop: space.xs },
  // The chevron stands under the checkboxes, and the words under the titles.
  toggle: {
    flex: 1,
    minHeight: TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: 15,
    paddingLeft: 14,
    borderRadius: radius.md,
  },
  words: { flex: 1 },
});
