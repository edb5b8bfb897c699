import { useEffect, useState } from "react";
import { AppState, Linking } from "react-native";

import { timeWords } from "@/components/date-words";
import { useCommand } from "@/components/commands/use-command";
import { morningOf } from "@/core/domain/dates/snooze";
import { exactAlarms } from "@/runtime/exact-alarms";
import { useServices } from "@/runtime/provider";
import { useLiveQuery } from "@/runtime/use-live-query";
import { Button, ListRow, ListSection, Switch, useToast } from "@/ui";
import { localValueQuery, type Permission, REMINDERS_ON, setLocalValue } from "@/core";

const ON_A_PHONE = {
  unasked: "Reminders cannot ring until you allow notifications.",
  refused: "Notifications are off for Updraft, so reminders cannot ring.",
};
const IN_A_BROWSER = {
  unasked: "Until you allow notifications, reminders show only inside Updraft.",
  refused:
    "This browser blocks notifications, so reminders show only inside Updraft. Its site settings can allow them.",
};
const BROWSER_LIMIT =
  "In a browser, reminders ring only while Updraft is open. The phone app rings when it is closed too.";

export function RemindersSection() {
  const { workspace, reminders } = useServices();
  const { notifier } = reminders;
  const toast = useToast();
  const { explain } = useCommand();
  const isOn = useLiveQuery(localValueQuery(REMINDERS_ON)).data ?? REMINDERS_ON.initial;
  const [permission, setPermission] = useState<Permission>("granted");

  useEffect(() => {
    const check = () => void notifier.permission().then(setPermission, () => setPermission("refused"));
    check();
    const returning = AppState.addEventListener("change", check);
    return () => returning?.remove();
  }, [notifier]);

  const fail = (error: unknown) => toast.error(explain(error));
  const allow = () => reminders.ask().then(notifier.permission).then(setPermission, fail);
  const morning = timeWords(new Date(morningOf(workspace.now())));

  return (
    <ListSection title="Reminders" note={notifier.needsOpenApp ? BROWSER_LIMIT : undefined}>
      <ListRow
        title="Remind me"
        subtitle={`At a task’s due time, at ${morning} for a date with no time, and when a snooze ends.`}
        trailing={
          <Switch
            label="Reminders"
            value={isOn}
            onChange={(on) => void setLocalValue(workspace, REMINDERS_ON, on).catch(fail)}
          />
        }
      />
      {isOn && permission !== "granted" && (
        <ListRow
          title="Notifications"
          subtitle={(notifier.needsOpenApp ? IN_A_BROWSER : ON_A_PHONE)[permission]}
          trailing={
            permission === "unasked" ? (
              <Button variant="plain" label="Allow" aria-label="Allow notifications" onPress={() => void allow()} />
            ) : (
              !notifier.needsOpenApp && (
                <Button variant="plain" label="Open settings" onPress={() => void Linking.openSettings().catch(fail)} />
              )
            )
          }
        />
      )}
      {isOn && permission === "granted" && exactAlarms && (
        <ListRow
          title="Alarms & reminders"
          subtitle="Allow Updraft there, or Android may ring up to an hour late."
          chevron
          onPress={() => void exactAlarms?.openSettings().catch(fail)}
        />
      )}
    </ListSection>
  );
}
