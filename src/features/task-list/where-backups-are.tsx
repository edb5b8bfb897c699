import { StyleSheet, View } from "react-native";
import { goTo } from "@/components/navigation/go-to";
import { isRestorable } from "@/core";
import { useBackupMirror, useBackups } from "@/runtime/use-backups";
import { Button, space, Text } from "@/ui";

/** For an empty app, which may have lost its tasks. A first visit finds no backups, and shows nothing. */
export function WhereBackupsAre() {
  const mirror = useBackupMirror();
  const isOnDevice = useBackups()?.list.some(isRestorable);
  return (
    <View style={styles.place}>
      {isOnDevice && <Button variant="plain" label="Restore a backup" onPress={() => goTo("/settings")} />}
      {!!mirror?.copies && (
        <Text variant="caption" color="dim" center selectable style={styles.words}>
          Missing your tasks? Daily copies are in {mirror.folder}. Import the newest to bring them back.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { alignItems: "center", gap: space.sm, paddingHorizontal: space.xxl },
  words: { width: "100%", maxWidth: 420 },
});
