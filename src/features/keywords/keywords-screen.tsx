import { Screen } from "@/ui";

export function KeywordsScreen() {
  return <Screen title="Keywords" />;
}
