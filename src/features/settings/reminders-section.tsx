import { useEffect, useState } from "react";
import { AppState, Linking } from "react-native";

import { timeWords } from "@/core/domain/dates/words";
import { useCommand } from "@/components/commands/use-command";
import { HOURS } from "@/core/domain/records/settings";
import { exactAlarms } from "@/runtime/exact-alarms";
import { useServices } from "@/runtime/provider";
import { useLiveQuery, useSettings } from "@/runtime/use-live-query";
import { Button, ListRow, ListSection, Switch, useDialog, useToast } from "@/ui";
import { changeSettings, localValueQuery, type Permission, REMINDERS_ON, setLocalValue } from "@/core";

const MORNING_FIRST = [...HOURS.slice(5), ...HOURS.slice(0, 5)];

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

const hourWords = (hour: number): string => timeWords(new Date(2027, 0, 1, hour));

export function RemindersSection() {
  const { workspace, reminders } = useServices();
  const { notifier } = reminders;
  const toast = useToast();
  const dialog = useDialog();
  const { reminderHour } = useSettings();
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

  async function chooseHour(): Promise<void> {
    const options = MORNING_FIRST.map((hour) => ({
      value: hour,
      label: hourWords(hour),
      selected: hour === reminderHour,
    }));
    const chosen = await dialog.choose({ title: "Remind me at", options });
    if (chosen !== null) await changeSettings(workspace, { reminderHour: chosen }).catch(fail);
  }

  return (
    <ListSection title="Reminders" note={notifier.needsOpenApp ? BROWSER_LIMIT : undefined}>
      <ListRow
        title="Remind me"
        subtitle="When a task is due, before that if you ask, and when a snooze ends."
        trailing={
          <Switch
            label="Reminders"
            value={isOn}
            onChange={(on) => void setLocalValue(workspace, REMINDERS_ON, on).catch(fail)}
          />
        }
      />
      {isOn && (
        <ListRow
          title="For a date with no time"
          value={hourWords(reminderHour)}
          chevron
          onPress={() => void chooseHour()}
        />
      )}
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
