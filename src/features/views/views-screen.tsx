import { Screen } from "@/ui";

export function ViewsScreen() {
  return <Screen title="Saved views" />;
}
