import { Screen } from "@/ui";

export function TaskEditorScreen() {
  return <Screen title="Task" />;
}
