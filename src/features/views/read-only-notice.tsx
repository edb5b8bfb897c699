import { router } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import { View } from "react-native";
import { Button, Icon, makeStyles, radius, space, Text } from "@/ui";

export function ReadOnlyNotice() {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <Icon icon={Lock} size={16} color="accent" />
      <Text variant="label" color="accent" style={styles.words}>
        Views are read-only without Pro.
      </Text>
      <Button variant="plain" label="Get Pro" onPress={() => router.push("/paywall")} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    marginHorizontal: space.gutter,
    marginBottom: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.softAccent,
  },
  words: { flex: 1, paddingVertical: space.sm },
}));
