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

/** Safari ends a composition before it sends the Enter that confirmed it, which only this key code gives away. */
const TAKEN_BY_INPUT_METHOD = 229;

/** A browser's field has one colour, so its own text is clear and a coloured twin lies behind it, which also sizes it. */
export function MarkedInput({
  children,
  style,
  dir = "auto",
  onKeyPress,
  onSubmitEditing,
  ...props
}: MarkedInputProps) {
  const { colors } = useTheme();
  const clear = { color: "transparent", caretColor: colors.accent, overflow: "hidden" } as TextStyle;

  // react-native-web submits a field of several lines only if it may also take the focus away.
  const submitOnEnter = (event: TextInputKeyPressEvent) => {
    const { key, keyCode, shiftKey, nativeEvent, target } = event as unknown as KeyboardEvent;
    if (nativeEvent.isComposing || keyCode === TAKEN_BY_INPUT_METHOD) return;
    onKeyPress?.(event);
    if (key !== "Enter" || shiftKey || event.isDefaultPrevented()) return;
    event.preventDefault();
    onSubmitEditing?.({ nativeEvent: { text: (target as HTMLTextAreaElement).value } } as TextInputSubmitEditingEvent);
  };

  return (
    <View>
      <Text aria-hidden selectable={false} {...{ dir }} style={style}>
        {children}
        {"\u200b"}
      </Text>
      <Input
        multiline
        {...props}
        {...{ dir }}
        onKeyPress={submitOnEnter}
        style={[style, StyleSheet.absoluteFill, clear]}
      />
    </View>
  );
}
