import { addListener, initial, setItems } from "expo-quick-actions";

import type { QuickAction } from "./quick-action.types";

const ADD = { id: "add", title: "Add a task", icon: process.env.EXPO_OS === "ios" ? "add" : undefined };

let startedTheApp = initial?.id === ADD.id;

export const quickAction: QuickAction = {
  onPress(listener) {
    // Some launchers have no such menu.
    setItems([ADD]).catch(() => undefined);
    if (startedTheApp) listener();
    startedTheApp = false;
    const subscription = addListener(({ id }) => id === ADD.id && listener());
    return () => subscription.remove();
  },
};
