import { Pressable, Text, type TextProps } from "react-native";
import { ignoringSecondTap } from "./double-tap";
import type { PlainPressableProps } from "./plain.types";
import { makeStyles } from "../theme/theme";

// On a phone these are React Native's own. plain.web.tsx says why they have twins.
export { View as PlainView } from "react-native";

export function PlainText({ onPress, ...props }: TextProps) {
  return <Text {...props} onPress={onPress && ignoringSecondTap(onPress)} />;
}

export function PlainPressable({ feedback = "none", style, onPress, ...props }: PlainPressableProps) {
  const styles = useStyles();
  return (
    <Pressable
      {...props}
      onPress={onPress && ignoringSecondTap(onPress)}
      style={({ pressed }) => [style, pressed && styles[feedback]]}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tint: { backgroundColor: colors.pressed },
  fade: { opacity: 0.7 },
  none: {},
}));
