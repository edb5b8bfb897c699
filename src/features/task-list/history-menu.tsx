import Redo2 from "lucide-react-native/icons/redo-2";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useCommand } from "@/components/commands/use-command";
import { useWorkspace } from "@/runtime/provider";
import { Menu } from "@/ui";

/** Undo and redo for when the toast has gone. */
export function HistoryMenu() {
  const { history } = useWorkspace();
  const { undo, redo } = useCommand();
  return (
    <Menu
      label="List options"
      items={() => {
        const [last, next] = [history.undoable.at(-1), history.redoable.at(-1)];
        return [
          { label: "Undo", detail: last?.label, icon: Undo2, disabled: !last, onPress: () => void undo() },
          { label: "Redo", detail: next?.label, icon: Redo2, disabled: !next, onPress: () => void redo() },
        ];
      }}
    />
  );
}
