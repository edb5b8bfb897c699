import { Linking, Platform } from "react-native";

/** Android's "Alarms & reminders" permission, without which a reminder can be an hour late. The app cannot read it. */
export interface ExactAlarms {
  openSettings(): Promise<void>;
  /** Calls back when notifications are first allowed, if this permission starts switched off. Gives the function that ends that. */
  onNeeded(listener: () => void): () => void;
}

const ANDROID_12 = 31;
const ANDROID_14 = 34;

const apiLevel = Platform.OS === "android" ? Platform.Version : 0;
const listeners = new Set<() => void>();

export function suggestExactAlarms(): void {
  if (apiLevel >= ANDROID_14) listeners.forEach((listener) => listener());
}

/** Null where there is no such permission. */
export const exactAlarms: ExactAlarms | null =
  apiLevel >= ANDROID_12
    ? {
        openSettings: () => Linking.sendIntent("android.settings.REQUEST_SCHEDULE_EXACT_ALARM"),
        onNeeded(listener) {
          listeners.add(listener);
          return () => listeners.delete(listener);
        },
      }
    : null;
