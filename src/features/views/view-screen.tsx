import { Screen } from "@/ui";

export function ViewScreen() {
  return <Screen title="Saved view" />;
}
