import { router } from "expo-router";
import Wind from "lucide-react-native/icons/wind";
import { StyleSheet, View } from "react-native";
import { ImportButton } from "@/components/import/import-button";
import { useSignedIn } from "@/runtime/use-sync";
import { Button, Empty } from "@/ui";

/** `token` is the keyword or tag that the list is filtered by. */
export function NoTasks({ token }: { token?: string }) {
  const isSignedOut = useSignedIn() === null;
  return (
    <View style={styles.place}>
      {token ? (
        <Empty icon={Wind} message={`Nothing on your list has ${token}. Type a task below to add one.`} />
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
