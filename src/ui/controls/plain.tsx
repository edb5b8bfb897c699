import { Pressable } from "react-native";
import type { PlainPressableProps } from "./plain.types";
import { makeStyles } from "../theme/theme";

// On a phone these are React Native's own. plain.web.tsx says why they have twins.
export { Text as PlainText, View as PlainView } from "react-native";

export function PlainPressable({ feedback = "none", style, ...props }: PlainPressableProps) {
  const styles = useStyles();
  return <Pressable {...props} style={({ pressed }) => [style, pressed && styles[feedback]]} />;
}

const useStyles = makeStyles(({ colors }) => ({
  tint: { backgroundColor: colors.pressed },
  fade: { opacity: 0.7 },
  none: {},
}));
