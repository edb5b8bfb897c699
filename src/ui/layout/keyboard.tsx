import { useEffect, useEffectEvent, type ReactNode } from "react";
import { Keyboard, StyleSheet, TextInput, type ScrollView, type View, type ViewProps } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView, KeyboardProvider } from "react-native-keyboard-controller";
import { space } from "../theme/theme";

/** What gestures and keyboard tracking need at the root of the app. */
export function InputRoot({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView style={styles.fill}>
      <KeyboardProvider>{children}</KeyboardProvider>
    </GestureHandlerRootView>
  );
}

/** A view that starts at the top of the window, and shrinks to stay above the keyboard. */
export function AboveKeyboard(props: ViewProps) {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}

/** React Native's types leave this method out. */
type WithContent = { getInnerViewRef(): View | null };

/** Scrolls to the field being typed in once the keyboard has shrunk its scroll view. Android does so by itself. */
export function useFieldInView(getScroller: () => ScrollView | null | undefined): void {
  const reveal = useEffectEvent(() => {
    const scroller = getScroller();
    const field = TextInput.State.currentlyFocusedInput();
    const content = (scroller as WithContent | null | undefined)?.getInnerViewRef();
    const frame = scroller?.getNativeScrollRef()?.getBoundingClientRect();
    if (!field || !frame || !content?.contains(field)) return;
    const { bottom, height } = field.getBoundingClientRect();
    const covered = bottom + space.lg - frame.bottom;
    if (covered <= 0 || height > frame.height) return;
    scroller?.scrollTo({ y: frame.top - content.getBoundingClientRect().top + covered });
  });
  useEffect(() => {
    if (process.env.EXPO_OS !== "ios") return;
    const subscription = Keyboard.addListener("keyboardDidShow", () => reveal());
    return () => subscription.remove();
  }, []);
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
