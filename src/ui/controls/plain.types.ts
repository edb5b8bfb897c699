import type { ReactNode, Ref } from "react";
import type { GestureResponderEvent, PressableProps, StyleProp, View, ViewStyle } from "react-native";

export interface PlainPressableProps extends Omit<PressableProps, "style" | "onPress" | "children"> {
  onPress?: (event?: GestureResponderEvent) => void;
  style?: StyleProp<ViewStyle>;
  /** `tint` shades a clear background; `fade` suits a control that has a fill of its own. */
  feedback?: "tint" | "fade" | "none";
  children?: ReactNode;
  ref?: Ref<View>;
}
