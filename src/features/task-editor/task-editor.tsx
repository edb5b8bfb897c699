import CornerDownRight from "lucide-react-native/icons/corner-down-right";
import Trash from "lucide-react-native/icons/trash";
import { useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { AddField, type AddFieldHandle } from "@/components/quick-add/add-field";
import { useClose } from "@/components/navigation/go-back";
import { RankedList } from "@/components/lists/ranked-list";
import { useBulkActions } from "@/components/commands/use-bulk-actions";
import { useTaskActions } from "@/components/commands/use-task-actions";
import { MAX_DEPTH } from "@/core/domain/records/task-input";
import type { TaskRow } from "@/core/domain/records/task-row";
import { withCommas } from "@/core/domain/text/wording";
import type { Paged } from "@/runtime/use-paged";
import { IconButton, Screen, SectionTitle, space } from "@/ui";
import type { TaskDetail } from "@/core";
import { AncestorPath } from "./ancestor-path";
import { DateChips } from "./date-chips";
import { DoneSubtasks } from "./done-subtasks";
import { EditorButtons } from "./editor-buttons";
import { ScoreDetails } from "./score-details";
import { StatusNote } from "./status-note";
import { TaskLinks } from "./task-links";
import { TextCopies } from "./text-copies";
import { NotesField, TitleField } from "./text-fields";
import { useHeaderTitle } from "./use-header-title";
import { useTaskForm } from "./use-task-form";

interface TaskEditorProps {
  detail: TaskDetail;
  subtasks: Paged<TaskRow>;
  reload: () => Promise<unknown>;
}

export function TaskEditor({ detail, subtasks, reload }: TaskEditorProps) {
  const { task, row, ancestors, ranking } = detail;
  const form = useTaskForm(task, reload);
  const actions = useTaskActions();
  const { moveUnder } = useBulkActions();
  const close = useClose();
  const isLive = task.deletedAt === null;
  const { done, total } = row.subtasks;
  const headerTitle = useHeaderTitle(detail);
  const takesSubtasks = ancestors.length + 1 < MAX_DEPTH;
  const subtaskField = useRef<AddFieldHandle>(null);
  const saveWithSubtask = async () => (await form.save()) && (await subtaskField.current?.addTyped()) !== false;

  async function remove(): Promise<void> {
    await form.save();
    if (!(await actions.remove([task.id]))) return;
    form.discard();
    close();
  }

  const fields = (
    <View style={styles.fields}>
      <AncestorPath ancestors={ancestors} />
      <StatusNote task={task} />
      <TitleField form={form} readOnly={!isLive} />
      <TaskLinks text={form.values.text} />
      <NotesField form={form} readOnly={!isLive} />
      {isLive && (
        <>
          <TextCopies taskId={task.id} saveForm={form.save} />
          <DateChips detail={detail} form={form} />
          {(takesSubtasks || total > 0) && (
            <View style={styles.sectionTitle}>
              <SectionTitle>
                {total === 0 ? "Subtasks" : `Subtasks · ${withCommas(done)}/${withCommas(total)}`}
              </SectionTitle>
            </View>
          )}
        </>
      )}
    </View>
  );

  const afterSubtasks = (
    <View style={styles.after}>
      {takesSubtasks && <AddField ref={subtaskField} inline label="Add subtask" parentId={task.id} />}
      {done > 0 && <DoneSubtasks parentId={task.id} />}
      {ranking && (
        <View style={styles.score}>
          <ScoreDetails detail={detail} ranking={ranking} />
        </View>
      )}
    </View>
  );

  return (
    <Screen
      compact
      title={headerTitle}
      subtitle={form.hasUnsaved ? "Edited" : undefined}
      actions={
        isLive && (
          <>
            <IconButton
              label="Move under…"
              icon={CornerDownRight}
              onPress={() => void moveUnder([task.id], ancestors.length > 0)}
            />
            <IconButton label="Delete" icon={Trash} onPress={() => void remove()} />
          </>
        )
      }
      footer={<EditorButtons task={task} form={{ ...form, save: saveWithSubtask }} />}
    >
      {isLive ? (
        <RankedList paged={subtasks} label="Subtasks" header={fields} footer={afterSubtasks} />
      ) : (
        <ScrollView>{fields}</ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { paddingHorizontal: space.gutter },
  sectionTitle: { marginTop: space.lg, marginBottom: space.xs },
  score: { marginTop: space.md, paddingHorizontal: space.sm },
  after: { paddingBottom: space.xl },
});
