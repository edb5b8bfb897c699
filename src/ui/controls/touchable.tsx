import { StyleSheet } from "react-native";
import { PlainPressable } from "./plain";
import type { PlainPressableProps } from "./plain.types";

export type TouchableProps = PlainPressableProps;

/** The base of everything pressable: a button by default, with hover, pressed and disabled looks. */
export function Touchable({ role = "button", feedback = "tint", style, ...props }: TouchableProps) {
  return (
    <PlainPressable role={role} feedback={feedback} {...props} style={[style, props.disabled && styles.disabled]} />
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.45 } });
