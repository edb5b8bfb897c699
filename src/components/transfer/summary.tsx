import { StyleSheet, View } from "react-native";

import { type Preview, previewInWords } from "@/core/transfer/import";
import { space, Text } from "@/ui";

export function Summary({ name, preview }: { name: string; preview: Preview }) {
  const { headline, details, cautions } = previewInWords(preview);
  return (
    <View style={styles.summary}>
      <Text variant="caption" color="dim">
        {name}
      </Text>
      <Text role="status" weight="semibold">
        {headline}
      </Text>
      {details.map((detail) => (
        <Text key={detail} variant="label" weight="regular" color="dim">
          {detail}
        </Text>
      ))}
      {cautions.map((caution) => (
        <Text key={caution} variant="label" color="attention">
          {caution}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: space.xs } });
