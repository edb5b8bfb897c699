import CircleUser from "lucide-react-native/icons/circle-user";
import Eraser from "lucide-react-native/icons/eraser";
import LogOut from "lucide-react-native/icons/log-out";
import Trash from "lucide-react-native/icons/trash";

import { useClearDevice } from "@/components/commands/use-clear-device";
import type { SignedIn } from "@/core";
import { countOf } from "@/core/domain/text/wording";
import { useSyncSummary } from "@/runtime/use-sync";
import { FieldError, ListRow, ListSection, useDialog, useToast } from "@/ui";

import { CalendarSection } from "./calendar-section";
import { SyncSection } from "./sync-section";
import { useAccountAction } from "./use-account-action";

export function SignedInSections({ who }: { who: SignedIn }) {
  const dialog = useDialog();
  const toast = useToast();
  const summary = useSyncSummary(who);
  const clearDevice = useClearDevice();
  const { busy, errors, run } = useAccountAction();

  async function signOut(): Promise<void> {
    const message = `${countOf(summary.changes, "change")} will stay on this device only, until you sign in again.`;
    const question = { title: "Sign out before syncing?", message, confirmLabel: "Sign out" };
    if (summary.changes > 0 && !(await dialog.confirm(question))) return;
    if (await run("out", (client) => client.signOut())) toast.show("Signed out. Your tasks are still on this device.");
  }

  async function deleteAccount(): Promise<void> {
    const isSure = await dialog.confirm({
      title: "Delete your account?",
      message: `This erases ${who.email} and all its tasks from the server, for good. Your devices keep their own copies, and a subscription is not ended.`,
      confirmLabel: "Delete account",
      destructive: true,
    });
    if (isSure && (await run("delete", (client) => client.deleteAccount()))) {
      toast.show("Account deleted. Your tasks are still on this device.");
    }
  }

  return (
    <>
      <SyncSection who={who} summary={summary} />
      <CalendarSection who={who} />
      <ListSection title="Signed in">
        <ListRow title={who.email} subtitle={who.address} icon={CircleUser} />
        <ListRow title="Sign out" icon={LogOut} disabled={busy !== null} onPress={() => void signOut()} />
        <ListRow
          title="Sign out and remove everything from this device"
          icon={Eraser}
          disabled={busy !== null}
          onPress={() => void clearDevice()}
        />
        <ListRow
          title="Delete account"
          icon={Trash}
          destructive
          disabled={busy !== null}
          onPress={() => void deleteAccount()}
        />
      </ListSection>
      {!!errors.form && <FieldError>{errors.form}</FieldError>}
    </>
  );
}
