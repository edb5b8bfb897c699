import { StyleSheet, View } from "react-native";
import { MAX_ELEVATION } from "@/core/domain/ranking/keywords";
import { useKeywords } from "@/runtime/use-workspace-state";
import { Card, elevationColor, ProgressBar, space, Text } from "@/ui";

const SHOWN = 5;

export function TopKeywords() {
  const top = [...useKeywords().elevations].sort((a, b) => b[1] - a[1] || (a[0] < b[0] ? -1 : 1)).slice(0, SHOWN);
  return (
    <Card title="Top keywords">
      {top.length === 0 ? (
        <Text color="dim">Write a keyword such as @home in a task, and it is ranked here.</Text>
      ) : (
        <View role="list" aria-label="Top keywords" style={styles.list}>
          {top.map(([name, elevation]) => (
            <View key={name} role="listitem" accessible style={styles.keyword}>
              <View style={styles.words}>
                <Text variant="label" weight="semibold" color={elevationColor(elevation)} style={styles.name}>
                  @{name}
                </Text>
                <Text variant="label" weight="semibold" numeric>
                  {elevation.toFixed(1)}
                </Text>
              </View>
              <ProgressBar value={elevation / MAX_ELEVATION} color={elevationColor(elevation)} />
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md, paddingBottom: space.xs },
  keyword: { gap: space.xs },
  words: { flexDirection: "row", gap: space.md },
  name: { flex: 1 },
});
