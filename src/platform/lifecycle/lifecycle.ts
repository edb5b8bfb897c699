import { AppState, Keyboard } from "react-native";

import type { Lifecycle } from "@/core/ports/lifecycle";

export const lifecycle: Lifecycle = {
  isVisible: () => AppState.currentState !== "background",
  onVisibilityChange(listener) {
    const subscription = AppState.addEventListener("change", (state) => state !== "inactive" && listener());
    return () => subscription?.remove();
  },
  // React Native announces no touches app-wide. Edits count as use too, and an unused phone soon locks.
  onInput(listener) {
    const subscription = Keyboard.addListener("keyboardDidShow", listener);
    return () => subscription.remove();
  },
};
