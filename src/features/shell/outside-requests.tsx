import { router } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { goTo } from "@/components/navigation/go-to";
import { useOpenTask } from "@/components/navigation/use-open-task";
import { useTaskActions } from "@/components/commands/use-task-actions";
import { exactAlarms } from "@/runtime/exact-alarms";
import { useServices } from "@/runtime/provider";
import { quickAction } from "@/runtime/quick-action";
import { useToast } from "@/ui";
import type { ReminderResponse } from "@/core";

const OFFER_ON_SCREEN_MS = 60_000;

/** Acts on what reaches the app from outside its screens: a reminder, and the icon's quick action. */
export function OutsideRequests() {
  const { notifier } = useServices().reminders;
  const tasks = useTaskActions();
  const openTask = useOpenTask();
  const toast = useToast();

  function act(action: ReminderResponse["action"], taskId: string | null): void {
    if (taskId === null) goTo("/upcoming");
    else if (action === "complete") void tasks.complete([taskId]);
    else if (action === "snooze") void tasks.snooze([taskId]);
    else openTask(taskId);
  }

  const respond = useEffectEvent(({ action, reminder: { taskId, title, body } }: ReminderResponse) => {
    const key = `reminder ${taskId ?? title}`;
    toast.dismiss(key);
    if (action === "hide") return;
    if (action !== "show") return act(action, taskId);
    const actions = [
      { label: "Snooze", onPress: () => act("snooze", taskId) },
      { label: "Complete", onPress: () => act("complete", taskId) },
    ];
    toast.show(taskId === null ? title : `${body}: ${title}`, {
      key,
      pinned: true,
      onPress: () => act("open", taskId),
      actions: taskId === null ? [] : actions,
    });
  });

  const offerExactAlarms = useEffectEvent(() => {
    const fail = () => toast.error("Open Android’s Settings, and search for “Alarms & reminders”.");
    toast.show("To ring on time, Updraft needs “Alarms & reminders”.", {
      key: "exact alarms",
      duration: OFFER_ON_SCREEN_MS,
      actions: [{ label: "Open settings", onPress: () => void exactAlarms?.openSettings().catch(fail) }],
    });
  });

  useEffect(() => exactAlarms?.onNeeded(() => offerExactAlarms()), []);
  useEffect(() => notifier.onResponse((response) => respond(response)), [notifier]);
  useEffect(() => quickAction.onPress(() => router.navigate("/add")), []);
  return null;
}
