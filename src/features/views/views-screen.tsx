import { router } from "expo-router";
import Bookmark from "lucide-react-native/icons/bookmark";
import { goTo } from "@/components/navigation/go-to";
import { useEntitlement } from "@/runtime/use-entitlement";
import { useLiveQuery } from "@/runtime/use-live-query";
import { Button, Empty, Failed, Loading, Screen } from "@/ui";
import { viewsQuery } from "@/core";
import { ViewList } from "./view-list";

export function ViewsScreen() {
  const { data: views, error, refetch } = useLiveQuery(viewsQuery);
  return (
    <Screen title="Saved views">
      {error ? (
        <Failed message={error.message} onRetry={() => void refetch()} />
      ) : !views ? (
        <Loading />
      ) : views.length === 0 ? (
        <NoViews />
      ) : (
        <ViewList views={views} />
      )}
    </Screen>
  );
}

function NoViews() {
  const { pro } = useEntitlement();
  const message = "Save a view from Search, and it becomes a ranked list of its own.";
  return (
    <Empty icon={Bookmark} title="No saved views" message={pro ? message : `${message} Views are part of Pro.`}>
      <Button label="Go to Search" onPress={() => goTo("/search")} />
      {!pro && <Button variant="primary" label="Get Pro" onPress={() => router.push("/paywall")} />}
    </Empty>
  );
}
