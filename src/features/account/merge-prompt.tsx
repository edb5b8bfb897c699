import { useQuery } from "@tanstack/react-query";
import { StyleSheet, View } from "react-native";

import type { SignedIn, SyncClient } from "@/core";
import { useCommand } from "@/components/commands/use-command";
import { useExport } from "@/components/transfer/use-export";
import { Refusal } from "@/core/domain/refusal";
import { countOf } from "@/core/domain/text/wording";
import { useServices } from "@/runtime/provider";
import { Button, Failed, FieldError, Heading, ListRow, ListSection, Loading, space, Text, useDialog } from "@/ui";

import { useAccountAction } from "./use-account-action";

const IS_IT_SAVED = {
  title: "Did you save the file?",
  message: "It will be the only copy of this device's tasks.",
  confirmLabel: "Yes, replace them",
  destructive: true,
};

/** Asked before any task leaves a device that had some of its own. */
export function MergePrompt({ who }: { who: SignedIn }) {
  const { sync, workspace } = useServices();
  const { explain } = useCommand();
  const { busy, errors, run } = useAccountAction();
  const dialog = useDialog();
  const { save } = useExport();
  const {
    data: counts,
    error,
    refetch,
  } = useQuery({
    queryKey: ["mergeCounts", who.address, who.userId],
    queryFn: async () => (await sync.client()).mergeCounts(),
    staleTime: 0,
    gcTime: 0,
  });

  async function replaceWorkspace(client: SyncClient): Promise<void> {
    const { undoable } = workspace.history;
    if (!(await save("json"))) return;
    // Android does not say whether its share sheet was closed without saving.
    if (process.env.EXPO_OS === "android" && !(await dialog.confirm(IS_IT_SAVED))) return;
    if (workspace.history.undoable !== undoable) {
      throw new Refusal("Your tasks changed while they were being saved, so nothing was replaced. Try again.");
    }
    await client.answerMerge("use-account");
  }

  const cancel = (
    <Button
      variant="quiet"
      label="Cancel"
      busy={busy === "cancel"}
      onPress={() => void run("cancel", (client) => client.signOut())}
    />
  );
  if (error) {
    return (
      <Failed title="Can't finish signing in" message={explain(error)} onRetry={() => void refetch()}>
        {cancel}
      </Failed>
    );
  }
  if (!counts) return <Loading />;
  // On a new account, replacing the device's tasks leaves none, and the button must say so.
  const isEmpty = counts.account === 0;

  return (
    <>
      <Heading>Merge this device's tasks?</Heading>
      <Text color="dim">Nothing has been sent yet, and no choice here removes anything from the account.</Text>
      <ListSection>
        <ListRow title="This device" value={countOf(counts.device, "task")} />
        <ListRow title={who.email} value={countOf(counts.account, "task")} />
      </ListSection>
      {!!errors.form && <FieldError>{errors.form}</FieldError>}
      <View style={styles.choice}>
        <Button
          variant="primary"
          label="Merge"
          busy={busy === "merge"}
          onPress={() => void run("merge", (client) => client.answerMerge("merge"))}
        />
        <Text variant="caption" color="dim" center>
          {isEmpty
            ? "Puts these tasks in the account, for all your devices."
            : "Keeps the tasks from both, on all your devices."}
        </Text>
      </View>
      <View style={styles.choice}>
        <Button
          variant={isEmpty ? "plain" : "secondary"}
          label={isEmpty ? "Start with no tasks" : "Use the account's tasks"}
          disabled={!who.proSync}
          busy={busy === "replace"}
          onPress={() => void run("replace", replaceWorkspace)}
        />
        <Text variant="caption" color="dim" center>
          {who.proSync
            ? `Saves this device's tasks to a file, then ${isEmpty ? "removes" : "replaces"} them.`
            : "Needs Pro+Sync, which this account does not have."}
        </Text>
      </View>
      {cancel}
    </>
  );
}

const styles = StyleSheet.create({ choice: { gap: space.xs } });
