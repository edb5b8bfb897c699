import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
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
import { Button, ListRow, ListSection, space, Text, useDialog, useToast } from "@/ui";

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
  const queryKey = ["calendarAddress", who.address, who.userId];
  const { data, error, refetch } = useQuery({
    queryKey,
    queryFn: async () => (await sync.client()).calendarAddress.read(),
    staleTime: 0,
  });
  const { mutate, isPending } = useMutation({
    mutationFn: async (change: CalendarChange) => (await sync.client()).calendarAddress.change(change),
    networkMode: "always",
    async onSuccess(state, change) {
      await cache.cancelQueries({ queryKey });
      cache.setQueryData(queryKey, state);
      toast.show(REPORTS[change]);
    },
    onError(failure) {
      toast.error(explain(failure));
      // The server may have made the change although its answer never came.
      void refetch();
    },
  });

  const changing = (change: CalendarChange) => ({
    disabled: isPending,
    onPress: () => void dialog.confirm(QUESTIONS[change]).then((isSure) => isSure && mutate(change)),
  });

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
  if (!url) {
    return (
      <ListSection title="Calendar">
        <ListRow title="Show in your calendar" icon={CalendarDays} {...offer()} />
      </ListSection>
    );
  }
  const turnOff = <ListRow title="Turn calendar off" icon={CalendarOff} destructive {...changing("revoke")} />;
  if (!who.proSync) {
    return (
      <ListSection title="Calendar">
        <ListRow title="Paused until you have Pro+Sync" subtitle="Your address then works again" icon={CalendarDays} />
        {turnOff}
      </ListSection>
    );
  }
  return (
    <ListSection
      title="Calendar"
      note="In Google Calendar or Outlook, add a calendar from this address on their website. Some calendars take hours to show a change."
    >
      <View style={styles.address}>
        <Text weight="semibold">Your private address</Text>
        <Text variant="caption" color="dim" selectable>
          {url}
        </Text>
      </View>
      <ListRow title="Open in calendar app" icon={CalendarPlus} onPress={() => open(url)} />
      <ListRow title={`${SHARING.verb} address`} icon={SHARING.icon} onPress={() => share(url)} />
      <ListRow title="Replace address" icon={KeyRound} {...changing("replace")} />
      {turnOff}
    </ListSection>
  );
}

const styles = StyleSheet.create({ address: { gap: space.xs, padding: space.lg } });
