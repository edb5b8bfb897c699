import { useQuery, useQueryClient } from "@tanstack/react-query";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import KeyRound from "lucide-react-native/icons/key-round";
import { Linking, StyleSheet, View } from "react-native";

import { useCommand } from "@/components/commands/use-command";
import { SHARING } from "@/components/commands/use-share";
import type { CalendarChange, SignedIn } from "@/core";
import { textSharing } from "@/runtime/device-files";
import { useServices } from "@/runtime/provider";
import { Button, FieldError, ListRow, ListSection, space, Text, useDialog, useToast } from "@/ui";

import { useAccountAction } from "./use-account-action";

const QUESTIONS = {
  create: {
    title: "Show tasks in your calendar?",
    message:
      "You get a private address for your calendar app. Anyone who has it can read the titles and dates of your open tasks that have a due date. Notes are left out.",
    confirmLabel: "Make address",
  },
  replace: {
    title: "Replace the address?",
    message: "The old one stops working. Each of your calendars will need the new one.",
    confirmLabel: "Replace",
    destructive: true,
  },
  revoke: {
    title: "Turn the calendar off?",
    message: "The address stops working for good. A calendar may keep showing what it has until you remove it there.",
    confirmLabel: "Turn off",
    destructive: true,
  },
};

const REPORTS = {
  create: "Address made. Add it to your calendar.",
  replace: "Address replaced. Add the new one to your calendars.",
  revoke: "Calendar turned off",
};

export function CalendarSection({ who }: { who: SignedIn }) {
  const { sync } = useServices();
  const { explain } = useCommand();
  const cache = useQueryClient();
  const dialog = useDialog();
  const toast = useToast();
  const { busy, errors, run } = useAccountAction();
  const queryKey = ["calendarAddress", who.address, who.userId];
  const { data, error, refetch } = useQuery({
    queryKey,
    queryFn: async () => (await sync.client()).calendarAddress.read(),
    staleTime: 0,
  });

  async function change(kind: CalendarChange): Promise<void> {
    if (!(await dialog.confirm(QUESTIONS[kind]))) return;
    const worked = await run(kind, async (client) => {
      const state = await client.calendarAddress.change(kind);
      await cache.cancelQueries({ queryKey });
      cache.setQueryData(queryKey, state);
    });
    if (worked) toast.show(REPORTS[kind]);
    // Perhaps only the answer was lost.
    else void refetch();
  }

  const changing = (kind: CalendarChange) => ({ disabled: busy !== null, onPress: () => void change(kind) });

  function offer() {
    if (!data && error) {
      const retry = <Button variant="plain" label="Try again" onPress={() => void refetch()} />;
      return { subtitle: explain(error), trailing: retry };
    }
    if (!data) return { subtitle: "Checking…" };
    if (!data.isOffered) return { subtitle: "Needs a newer version of the sync server" };
    if (!who.proSync) return { subtitle: "Needs Pro+Sync" };
    return { subtitle: "Tasks with a due date, as events", ...changing("create") };
  }

  function open(url: string): void {
    Linking.openURL(url.replace(/^https?/, "webcal")).catch(() =>
      toast.error("No app here opens it. Add the address on your calendar's website instead."),
    );
  }

  function share(url: string): void {
    textSharing.send(Promise.resolve(url)).then(
      () => SHARING.success && toast.show(SHARING.success),
      () => toast.error(SHARING.failure),
    );
  }

  const url = data?.url;
  return (
    <>
      {url ? (
        <ListSection
          title="Calendar"
          note="In Google Calendar or Outlook, add a calendar from this address on their website. Some calendars take hours to show a change."
        >
          <View style={styles.address}>
            <Text weight="semibold">{who.proSync ? "Your private address" : "Paused until you have Pro+Sync"}</Text>
            <Text variant="caption" color="dim" selectable>
              {url}
            </Text>
          </View>
          {who.proSync && <ListRow title="Open in calendar app" icon={CalendarPlus} onPress={() => open(url)} />}
          {who.proSync && <ListRow title={`${SHARING.verb} address`} icon={SHARING.icon} onPress={() => share(url)} />}
          {who.proSync && <ListRow title="Replace address" icon={KeyRound} {...changing("replace")} />}
          <ListRow title="Turn calendar off" icon={CalendarOff} destructive {...changing("revoke")} />
        </ListSection>
      ) : (
        <ListSection title="Calendar">
          <ListRow title="Show in your calendar" icon={CalendarDays} {...offer()} />
        </ListSection>
      )}
      {!!errors.form && <FieldError>{errors.form}</FieldError>}
    </>
  );
}

const styles = StyleSheet.create({ address: { gap: space.xs, padding: space.lg } });
