import Redo2 from "lucide-react-native/icons/redo-2";
import Search from "lucide-react-native/icons/search";
import Undo2 from "lucide-react-native/icons/undo-2";
import { goTo } from "@/components/navigation/go-to";
import { useWorkspace } from "@/runtime/provider";
import { IconButton, Menu, type MenuItem, useWide } from "@/ui";
import { useCommand } from "../commands/use-command";
import { SyncBadge } from "../sync-badge";

/** The header's buttons on Tasks and Today. The menu has undo and redo for when the toast has gone, after `items`. */
export function ListActions({ items = [] }: { items?: readonly MenuItem[] }) {
  const { history } = useWorkspace();
  const { undo, redo } = useCommand();
  const hasSidebar = useWide();
  return (
    <>
      <SyncBadge />
      {!hasSidebar && <IconButton role="link" label="Search" icon={Search} onPress={() => goTo("/search")} />}
      <Menu
        label="List options"
        items={() => {
          const [last, next] = [history.undoable.at(-1), history.redoable.at(-1)];
          return [
            ...items,
            { label: "Undo", detail: last?.label, icon: Undo2, disabled: !last, onPress: () => void undo() },
            { label: "Redo", detail: next?.label, icon: Redo2, disabled: !next, onPress: () => void redo() },
          ];
        }}
      />
    </>
  );
}
