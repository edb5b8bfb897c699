import { StyleSheet, View } from "react-native";
import type { SwipeAction } from "./swipeable.types";
import { space } from "../theme/theme";

/** Hangs off the side of a sliding row, so the row needs no background of its own. `side` is positive for a swipe right. */
export function SwipeBackdrop({ action, side }: { action: SwipeAction | undefined; side: number }) {
  if (!action) return null;
  return (
    <View
      aria-hidden
      style={[styles.backdrop, side > 0 ? styles.before : styles.after, { backgroundColor: action.color }]}
    >
      {action.content}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: "absolute",
    top: 0,
    bottom: 0,
    width: "100%",
    justifyContent: "center",
    paddingHorizontal: space.xl,
  },
  before: { right: "100%", alignItems: "flex-end" },
  after: { left: "100%", alignItems: "flex-start" },
});
