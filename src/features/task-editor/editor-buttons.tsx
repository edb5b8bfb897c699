import Check from "lucide-react-native/icons/check";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { use } from "react";
import { View } from "react-native";
import { useClose } from "@/components/navigation/go-back";
import { useTaskActions } from "@/components/commands/use-task-actions";
import type { Task } from "@/core/domain/records/records";
import { Button, FieldError, makeStyles, PlacementContext, space, useCramped, useToast } from "@/ui";
import type { TaskForm } from "./use-task-form";

export function EditorButtons({ task, form }: { task: Task; form: TaskForm }) {
  const styles = useStyles();
  const toast = useToast();
  const actions = useTaskActions();
  const { beside } = use(PlacementContext);
  const close = useClose();
  const { errors } = form;
  // Three buttons can take two lines, and with them the room to type in.
  const isOnlyForEdit = useCramped() && form.hasUnsaved;

  const complete = async () => (await form.save()) && (await actions.complete([task.id])) && close();
  const restore = async () => (await actions.restore([task.id])) && form.save();
  // Beside the list the editor covers nothing, so it stays.
  const save = async () => (await form.save()) && !beside && close();
  const discard = () => toast.show("Edit discarded", { actions: [{ label: "Undo", onPress: form.discard() }] });

  return (
    <View style={styles.footer}>
      {!!errors.form && <FieldError>{errors.form}</FieldError>}
      <View style={styles.buttons}>
        {task.deletedAt !== null ? (
          <Button variant="primary" label="Restore" icon={RotateCcw} onPress={() => void restore()} />
        ) : isOnlyForEdit ? null : task.status === "done" ? (
          <Button label="Reopen" icon={RotateCcw} onPress={() => void actions.reopen(task.id)} />
        ) : (
          <Button label="Complete" icon={Check} onPress={() => void complete()} />
        )}
        <View style={styles.end}>
          {form.hasUnsaved && <Button variant="quiet" label="Discard" onPress={discard} style={styles.discard} />}
          {task.deletedAt === null && <Button variant="primary" label="Save" onPress={() => void save()} />}
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  buttons: { flexDirection: "row", flexWrap: "wrap", rowGap: space.sm },
  end: { flexDirection: "row", gap: space.xs, marginLeft: "auto" },
  discard: { paddingHorizontal: space.md },
}));
