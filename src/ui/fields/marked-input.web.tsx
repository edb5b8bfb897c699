import type { KeyboardEvent } from "react";
import {
  StyleSheet,
  View,
  type TextInputKeyPressEvent,
  type TextInputSubmitEditingEvent,
  type TextStyle,
} from "react-native";
import type { MarkedInputProps } from "./marked-input.types";
import { Text } from "../controls/text";
import { Input } from "./text-field";
import { useTheme } from "../theme/theme";

/** A browser's field has one colour, so its own text is clear and a coloured twin lies behind it, which also sizes it. */
export function MarkedInput({ children, style, onKeyPress, onSubmitEditing, ...props }: MarkedInputProps) {
  const { colors } = useTheme();
  const clear = { color: "transparent", caretColor: colors.accent, overflow: "hidden" } as TextStyle;

  // react-native-web submits a field of several lines only if it may also take the focus away.
  const submitOnEnter = (event: TextInputKeyPressEvent) => {
    onKeyPress?.(event);
    const { key, shiftKey, nativeEvent, target } = event as unknown as KeyboardEvent;
    if (key !== "Enter" || shiftKey || nativeEvent.isComposing || event.isDefaultPrevented()) return;
    event.preventDefault();
    onSubmitEditing?.({ nativeEvent: { text: (target as HTMLTextAreaElement).value } } as TextInputSubmitEditingEvent);
  };

  return (
    <View>
      <Text aria-hidden selectable={false} style={style}>
        {children}
        {"\u200b"}
      </Text>
      <Input multiline {...props} onKeyPress={submitOnEnter} style={[style, StyleSheet.absoluteFill, clear]} />
    </View>
  );
}
