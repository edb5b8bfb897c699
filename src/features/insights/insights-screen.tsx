import { Screen } from "@/ui";

export function InsightsScreen() {
  return <Screen title="Insights" />;
}
