import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { space, Text } from "@/ui";

/** A row whose control is beside its words where there is room, and otherwise below them. */
export function SettingRow({ title, note, children }: { title: string; note?: string; children: ReactNode }) {
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text>{title}</Text>
        {!!note && (
          <Text variant="caption" color="dim">
            {note}
          </Text>
        )}
      </View>
      <View style={styles.control}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.lg,
    rowGap: 10,
    paddingHorizontal: space.lg,
    paddingVertical: 14,
  },
  words: { flexGrow: 1000, flexShrink: 1, flexBasis: 200 },
  control: { flexGrow: 1, flexShrink: 1, flexBasis: 310 },
});
