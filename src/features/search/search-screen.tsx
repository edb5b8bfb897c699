import { Screen } from "@/ui";

export function SearchScreen() {
  return <Screen title="Search" />;
}
