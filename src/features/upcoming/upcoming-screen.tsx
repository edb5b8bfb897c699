import { Screen } from "@/ui";

export function UpcomingScreen() {
  return <Screen title="Upcoming" />;
}
