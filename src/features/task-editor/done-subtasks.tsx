import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { SelectableRows } from "@/components/lists/selectable-rows";
import { TaskRowView } from "@/components/task-row/task-row-view";
import { useOpenTask } from "@/components/navigation/use-open-task";
import { withCommas } from "@/core/domain/text/wording";
import { useLiveQuery } from "@/runtime/use-live-query";
import { usePaged } from "@/runtime/use-paged";
import { Button, Sheet, space, WindowedList } from "@/ui";
import { doneSubtasksQuery } from "@/core";

const LATEST = { offset: 0, limit: 8 };

/** The latest few in place. All of them open in a list of their own, which can be of any length. */
export function DoneSubtasks({ parentId }: { parentId: string }) {
  const { data: page } = useLiveQuery(doneSubtasksQuery(parentId, LATEST));
  const [showsAll, setShowsAll] = useState(false);
  if (!page) return null;
  return (
    <SelectableRows readRows={async () => page.rows}>
      <View role="list" aria-label="Completed subtasks">
        {page.rows.map((row) => (
          <View key={row.id} role="listitem">
            <TaskRowView row={row} />
          </View>
        ))}
      </View>
      {page.total > page.rows.length && (
        <Button
          variant="plain"
          label={`Show all ${withCommas(page.total)} completed`}
          onPress={() => setShowsAll(true)}
          style={styles.more}
        />
      )}
      {showsAll && <AllDoneSubtasks parentId={parentId} onClose={() => setShowsAll(false)} />}
    </SelectableRows>
  );
}

function AllDoneSubtasks({ parentId, onClose }: { parentId: string; onClose: () => void }) {
  const { total = 0, rowAt, onRangeChange } = usePaged((range) => doneSubtasksQuery(parentId, range));
  const openTask = useOpenTask();
  const open = (id: string) => {
    onClose();
    openTask(id);
  };
  return (
    <Sheet title="Completed subtasks" scroll={false} onClose={onClose}>
      <View style={styles.all}>
        <WindowedList
          label="All completed subtasks"
          count={total}
          rowKey={(index) => rowAt(index)?.id}
          renderRow={(index) => {
            const row = rowAt(index);
            return row && <TaskRowView row={row} onOpen={open} />;
          }}
          onRangeChange={onRangeChange}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  more: { alignSelf: "center", marginTop: space.xs },
  all: { height: 520, flexShrink: 1, marginBottom: space.lg },
});
