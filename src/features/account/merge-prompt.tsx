import { useQuery } from "@tanstack/react-query";
import { StyleSheet, View } from "react-native";

import type { SignedIn } from "@/core";
import { useCommand } from "@/components/commands/use-command";
import { countOf, withCommas } from "@/core/domain/text/wording";
import { useServices } from "@/runtime/provider";
import { Button, Failed, FieldError, Heading, ListRow, ListSection, Loading, space, Text } from "@/ui";

import { useAccountAction } from "./use-account-action";

const openAndDone = (tasks: number, open: number | undefined): string | undefined =>
  tasks === 0 || open === undefined ? undefined : `${withCommas(open)} open, ${withCommas(tasks - open)} done`;

/** Asked before any task leaves a device that had some of its own. */
export function MergePrompt({ who }: { who: SignedIn }) {
  const { sync } = useServices();
  const { explain } = useCommand();
  const { busy, errors, run } = useAccountAction();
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
  const isEmpty = counts.account.tasks === 0;
  const { device, account } = counts;
  const tasksHere = device.open + device.done;
  const detailsHere = [
    openAndDone(tasksHere, device.open),
    device.savedViews > 0 && countOf(device.savedViews, "saved view"),
  ];

  return (
    <>
      <Heading>Merge this device's tasks?</Heading>
      <Text color="dim">Nothing has been sent yet, and no choice here removes anything from the account.</Text>
      <ListSection note="Recently deleted, and keywords that no task has, are not sent.">
        <ListRow
          title="This device"
          subtitle={detailsHere.filter(Boolean).join(" · ")}
          value={countOf(tasksHere, "task")}
        />
        <ListRow
          title={who.email}
          subtitle={openAndDone(account.tasks, account.open)}
          value={countOf(account.tasks, "task")}
        />
      </ListSection>
      {counts.isFromOtherAccount && tasksHere > 0 && (
        <Text color="attention">
          This device was last used with another account. Merge copies those tasks into this one.
        </Text>
      )}
      {!!errors.form && <FieldError>{errors.form}</FieldError>}
      <View style={styles.choice}>
        <Button
          variant="primary"
          label="Merge"
          busy={busy === "merge"}
          onPress={() => void run("merge", (client) => client.answerMerge("merge"))}
        />
        <Text variant="caption" color="dim" center>
          {!who.proSync
            ? "Keeps these tasks, and sends them once the account has Pro+Sync."
            : isEmpty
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
          onPress={() => void run("replace", (client) => client.answerMerge("use-account"))}
        />
        <Text variant="caption" color="dim" center>
          {who.proSync
            ? `${isEmpty ? "Removes" : "Replaces"} this device's tasks. A backup of them is kept in Settings.`
            : "Needs Pro+Sync, which this account does not have."}
        </Text>
      </View>
      {cancel}
    </>
  );
}

const styles = StyleSheet.create({ choice: { gap: space.xs } });
