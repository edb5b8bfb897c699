import { Screen } from "@/ui";

export function AccountScreen() {
  return <Screen title="Account" />;
}
