import { Screen } from "@/ui";

export function SettingsScreen() {
  return <Screen title="Settings" />;
}
