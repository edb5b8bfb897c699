import Pencil from "lucide-react-native/icons/pencil";
import Search from "lucide-react-native/icons/search";
import Trash from "lucide-react-native/icons/trash";
import { goTo } from "@/components/navigation/go-to";
import { toParams } from "@/components/navigation/filter-address";
import { useCommand } from "@/components/commands/use-command";
import type { SavedView } from "@/core/domain/records/records";
import { useWorkspace } from "@/runtime/provider";
import { useEntitlement } from "@/runtime/use-entitlement";
import { useDialog, type MenuItem } from "@/ui";
import { deleteView, renameView } from "@/core";

/** A view's menu, with `moves` in the middle. Without Pro it offers nothing that changes the view. */
export function useViewActions(onDeleted?: () => void): (view: SavedView, moves?: MenuItem[]) => MenuItem[] {
  const workspace = useWorkspace();
  const dialog = useDialog();
  const { run, explain } = useCommand();
  const { pro } = useEntitlement();

  return ({ id, name, filter }, moves = []) => {
    const rename = () =>
      dialog.prompt({
        title: "Rename view",
        label: "Name",
        initialValue: name,
        validate: (typed) => renameView(workspace, id, typed).then(() => null, explain),
      });
    const remove = async () => {
      if (await run(deleteView(workspace, id), "View deleted")) onDeleted?.();
    };
    const search = {
      label: "Open in Search",
      icon: Search,
      onPress: () => goTo({ pathname: "/search", params: toParams(filter) }),
    };
    if (!pro) return [search];
    return [
      { label: "Rename", icon: Pencil, onPress: () => void rename() },
      search,
      ...moves,
      { label: "Delete view", icon: Trash, destructive: true, onPress: () => void remove() },
    ];
  };
}
