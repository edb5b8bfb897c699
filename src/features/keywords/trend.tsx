import { StyleSheet } from "react-native";
import { Text } from "@/ui";

/** A change too small to show in one decimal is none. */
const SMALLEST = 0.05;

export function trendWords(change: number): string {
  return Math.abs(change) < SMALLEST ? "" : `${change > 0 ? "up" : "down"} ${Math.abs(change).toFixed(1)} this week`;
}

/** "▲ 0.8". Screen readers hear `trendWords` from the row instead. */
export function Trend({ change }: { change: number }) {
  if (Math.abs(change) < SMALLEST) return null;
  return (
    <Text aria-hidden variant="caption" weight="medium" color="dim" numeric style={styles.trend}>
      {change > 0 ? "▲" : "▼"} {Math.abs(change).toFixed(1)}
    </Text>
  );
}

const styles = StyleSheet.create({ trend: { pointerEvents: "none" } });
