import { router, useLocalSearchParams } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import { useRanked } from "@/components/lists/ranked-list";
import { useLiveQuery } from "@/runtime/use-live-query";
import { Button, Empty, Failed, Loading, Screen } from "@/ui";
import { taskDetailQuery } from "@/core";
import { TaskEditor } from "./task-editor";

export function TaskEditorScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TaskOrWhyNot key={id} id={id} />;
}

function TaskOrWhyNot({ id }: { id: string }) {
  // The fields scroll with the subtasks and wait for them, so both are asked for at once.
  const subtasks = useRanked(id);
  const { data: detail, error, refetch } = useLiveQuery(taskDetailQuery(id));
  if (detail)
    return <TaskEditor detail={detail} subtasks={subtasks} reload={() => refetch({ cancelRefetch: false })} />;
  return (
    <Screen compact title="Task">
      {error ? (
        <Failed message={error.message} onRetry={() => void refetch()} />
      ) : detail === null ? (
        <Empty
          icon={SearchX}
          title="This task is not here"
          message="It may have been erased after 30 days in Recently deleted, or not have synced to this device yet."
        >
          <Button label="Show my tasks" onPress={() => router.dismissTo("/")} />
        </Empty>
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
