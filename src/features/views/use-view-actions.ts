import Pencil from "lucide-react-native/icons/pencil";
import Search from "lucide-react-native/icons/search";
import Trash from "lucide-react-native/icons/trash";
import { goTo } from "@/components/navigation/go-to";
import { searchHref } from "@/components/navigation/filter-address";
import { useCommand } from "@/components/commands/use-command";
import { useShare } from "@/components/commands/use-share";
import type { SavedView } from "@/core/domain/records/records";
import { useWorkspace } from "@/runtime/provider";
import { useEntitlement } from "@/runtime/use-entitlement";
import { useDialog, type MenuItem } from "@/ui";
import { deleteView, renameView, searchQuery } from "@/core";

/** A view's menu, with `moves` in the middle. Without Pro it offers nothing that changes the view. */
export function useViewActions(onDeleted?: () => void): (view: SavedView, moves?: MenuItem[]) => MenuItem[] {
  const workspace = useWorkspace();
  const dialog = useDialog();
  const { run, explain } = useCommand();
  const sharing = useShare();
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
      onPress: () => goTo(searchHref(filter)),
    };
    const share = sharing.listItem((range) => searchQuery({ filter }, range));
    if (!pro) return [search, share];
    return [
      { label: "Rename", icon: Pencil, onPress: () => void rename() },
      search,
      share,
      ...moves,
      { label: "Delete view", icon: Trash, destructive: true, onPress: () => void remove() },
    ];
  };
}
