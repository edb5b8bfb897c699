import { Screen } from "@/ui";

export function CompletedScreen() {
  return <Screen title="Completed" />;
}
