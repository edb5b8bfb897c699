import Wind from "lucide-react-native/icons/wind";
import { StyleSheet, View } from "react-native";
import { Empty } from "@/ui";

/** `token` is the keyword or tag that the list is filtered by. */
export function NoTasks({ token }: { token?: string }) {
  return (
    <View style={styles.place}>
      {token ? (
        <Empty icon={Wind} message={`Nothing on your list has ${token}. Type a task below to add one.`} />
      ) : (
        <Empty icon={Wind} message="No tasks yet — type one below, e.g. 'Call plumber @home'." />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ place: { paddingTop: 72 } });
