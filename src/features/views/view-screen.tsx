import { useLocalSearchParams } from "expo-router";
import Bookmark from "lucide-react-native/icons/bookmark";
import { StyleSheet } from "react-native";
import { goTo } from "@/components/navigation/go-to";
import { AddField } from "@/components/quick-add/add-field";
import { filterWords, tokenWords } from "@/components/filter-words";
import { goBack } from "@/components/navigation/go-back";
import { useCommand } from "@/components/commands/use-command";
import { needsDueToday } from "@/core/domain/records/filter";
import type { SavedView } from "@/core/domain/records/records";
import { useEntitlement } from "@/runtime/use-entitlement";
import { useLiveQuery } from "@/runtime/use-live-query";
import { useToday } from "@/runtime/use-workspace-state";
import { Button, Empty, Failed, Loading, Menu, Screen, space, Text } from "@/ui";
import { viewsQuery } from "@/core";
import { ReadOnlyNotice } from "./read-only-notice";
import { useViewActions } from "./use-view-actions";
import { ViewTasks } from "./view-tasks";

export function ViewScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: views, error, refetch } = useLiveQuery(viewsQuery);
  const view = views?.find((other) => other.id === id);
  if (view) return <OpenView key={view.id} view={view} />;
  return (
    <Screen title="Saved view">
      {error ? (
        <Failed message={error.message} onRetry={() => void refetch()} />
      ) : !views ? (
        <Loading />
      ) : (
        <Empty icon={Bookmark} title="No such view" message="It may have been deleted. Its tasks are untouched.">
          <Button label="Show all views" onPress={() => goTo("/views")} />
        </Empty>
      )}
    </Screen>
  );
}

function OpenView({ view }: { view: SavedView }) {
  const { pro } = useEntitlement();
  const { announce } = useCommand();
  const actionsOf = useViewActions(goBack);
  const today = useToday();
  const tokens = tokenWords(view.filter);
  return (
    <Screen
      title={view.name}
      actions={<Menu label="View actions" title={view.name} items={() => actionsOf(view)} />}
      // A new task may not match the rest of the filter, so the toast says that it arrived.
      footer={
        <AddField
          label="Add a task"
          start={tokens && `${tokens} `}
          dueAt={needsDueToday(view.filter) ? today : undefined}
          onAdded={(added) => announce(added, "Task added")}
        />
      }
    >
      <Text variant="label" weight="regular" color="dim" numberOfLines={2} style={styles.filter}>
        {filterWords(view.filter)}
      </Text>
      {!pro && <ReadOnlyNotice />}
      <ViewTasks filter={view.filter} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: space.gutter, marginTop: -space.sm, marginBottom: space.sm },
});
