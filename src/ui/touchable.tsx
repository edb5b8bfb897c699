import type { KeyboardEvent, Ref } from "react";
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native";
import { makeStyles } from "./theme";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  onPress?: (event?: GestureResponderEvent) => void;
  style?: StyleProp<ViewStyle>;
  /** `tint` shades a clear background; `fade` suits a control that has a fill of its own. */
  feedback?: "tint" | "fade";
  ref?: Ref<View>;
}

/** The base of everything pressable: a button by default, with hover, pressed and disabled looks. */
export function Touchable({ role = "button", feedback = "tint", style, onPress, disabled, ...props }: TouchableProps) {
  const styles = useStyles();
  const tints = feedback === "tint";

  // react-native-web answers Space on buttons only, but a checkbox, switch or radio must too.
  const pressOnSpace = (event: KeyboardEvent) => {
    if (event.key !== " " || event.target !== event.currentTarget || disabled) return;
    event.preventDefault();
    onPress?.();
  };

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={onPress}
      {...(process.env.EXPO_OS === "web" && role !== "button" && role !== "link" && { onKeyDown: pressOnSpace })}
      {...props}
      style={({ pressed, hovered }) => [
        style,
        hovered && (tints ? styles.hoverTint : styles.hoverFade),
        pressed && (tints ? styles.pressedTint : styles.pressedFade),
        disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  hoverTint: { backgroundColor: colors.hover },
  pressedTint: { backgroundColor: colors.pressed },
  hoverFade: { filter: "brightness(0.95)" },
  pressedFade: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
}));
