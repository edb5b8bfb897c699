import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SectionTitle, space, Text } from "@/ui";

/** One titled part of the preview. */
export function Part({ title, note, children }: { title: string; note?: string; children: ReactNode }) {
  return (
    <View style={styles.part}>
      <View>
        <SectionTitle>{title}</SectionTitle>
        {!!note && (
          <Text variant="caption" color="dim">
            {note}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ part: { gap: space.sm } });
