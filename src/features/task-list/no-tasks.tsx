import { router } from "expo-router";
import CircleCheckBig from "lucide-react-native/icons/circle-check-big";
import Wind from "lucide-react-native/icons/wind";
import { StyleSheet, View } from "react-native";
import { ImportButton } from "@/components/transfer/import-button";
import { instantWords } from "@/components/date-words";
import { useLiveQuery } from "@/runtime/use-live-query";
import { useSignedIn } from "@/runtime/use-sync";
import { useToday } from "@/runtime/use-workspace-state";
import { Button, Empty } from "@/ui";
import { offListQuery } from "@/core";

/** `token` is the keyword or tag that the list is filtered by. */
export function NoTasks({ token }: { token?: string }) {
  const isSignedOut = useSignedIn() === null;
  const today = useToday();
  const offList = useLiveQuery(offListQuery).data;
  if (!offList) return null;
  const { hasTasks, nextWake } = offList;
  return (
    <View style={styles.place}>
      {token ? (
        <Empty icon={Wind} message={`Nothing on your list has ${token}. Type a task below to add one.`} />
      ) : hasTasks ? (
        <Empty
          icon={CircleCheckBig}
          title="All clear"
          message={
            nextWake === null ? "Everything is done." : `Next back from snooze: ${instantWords(nextWake, today)}.`
          }
        />
      ) : (
        <Empty icon={Wind} message="No tasks yet — type one below, e.g. 'Call plumber @home'.">
          <ImportButton />
          {isSignedOut && <Button variant="plain" label="Sign in" onPress={() => router.navigate("/account")} />}
        </Empty>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ place: { paddingTop: 72 } });
