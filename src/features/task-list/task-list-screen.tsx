import { Screen } from "@/ui";

export function TaskListScreen() {
  return <Screen title="Tasks" />;
}
