import { router } from "expo-router";
import BookmarkPlus from "lucide-react-native/icons/bookmark-plus";
import Lock from "lucide-react-native/icons/lock";
import { goTo } from "@/components/navigation/go-to";
import { filterWords } from "@/components/filter-words";
import { useCommand } from "@/components/commands/use-command";
import type { Filter } from "@/core/domain/records/records";
import { useWorkspace } from "@/runtime/provider";
import { useEntitlement } from "@/runtime/use-entitlement";
import { Button, useDialog } from "@/ui";
import { saveView } from "@/core";

export function SaveViewButton({ filter }: { filter: Filter }) {
  const workspace = useWorkspace();
  const dialog = useDialog();
  const { announce, explain } = useCommand();
  const { pro } = useEntitlement();

  const save = (name: string) =>
    saveView(workspace, name, filter).then((saved) => {
      const open = { label: "Open", onPress: () => goTo(`/views/${saved.id}`) };
      announce(saved, { message: "View saved", actions: [open] });
    }, explain);

  const ask = () =>
    void dialog.prompt({ title: "Save as view", message: filterWords(filter), label: "Name", validate: save });

  return (
    <Button
      variant="plain"
      label="Save as view"
      icon={pro ? BookmarkPlus : Lock}
      accessibilityHint={pro ? undefined : "Needs Pro"}
      onPress={pro ? ask : () => router.push("/paywall")}
    />
  );
}
