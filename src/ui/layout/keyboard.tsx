import { useEffect, useEffectEvent, type ReactNode } from "react";
import {
  Keyboard,
  StyleSheet,
  TextInput,
  useWindowDimensions,
  type ScrollView,
  type View,
  type ViewProps,
} from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView, KeyboardProvider, useKeyboardState } from "react-native-keyboard-controller";
import { space } from "../theme/theme";

/** What gestures and keyboard tracking need at the root of the app. */
export function InputRoot({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView style={styles.fill}>
      <KeyboardProvider>{children}</KeyboardProvider>
    </GestureHandlerRootView>
  );
}

/** A view that starts at the top of the window, and shrinks to stay above the keyboard, which may cover its `homeBar`. */
export function AboveKeyboard({ homeBar, ...props }: ViewProps & { homeBar: number }) {
  return <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-homeBar} {...props} />;
}

/** A header, a banner, a toast, a field and three rows. */
const AMPLE_HEIGHT = 440;

/** The keyboard leaves so little of the screen that whatever is not needed for typing should give way. */
export function useCramped(): boolean {
  const { height, fontScale } = useWindowDimensions();
  const keyboard = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return keyboard > 0 && height - keyboard < AMPLE_HEIGHT * fontScale;
}

/** React Native's types leave this method out. */
type WithContent = { getInnerViewRef(): View | null };

/**
 * Scrolls to the field being typed in once the keyboard has shrunk its scroll view, which Android does by itself.
 * Gives the function to call when something else may have pushed the field out of sight.
 */
export function useFieldInView(getScroller: () => ScrollView | null | undefined): () => void {
  function reveal(): void {
    if (!Keyboard.isVisible()) return;
    const scroller = getScroller();
    const field = TextInput.State.currentlyFocusedInput();
    const content = (scroller as WithContent | null | undefined)?.getInnerViewRef();
    const frame = scroller?.getNativeScrollRef()?.getBoundingClientRect();
    if (!field || !frame || !content?.contains(field)) return;
    const { bottom, height } = field.getBoundingClientRect();
    const covered = bottom + space.lg - frame.bottom;
    if (covered <= 0 || height > frame.height) return;
    scroller?.scrollTo({ y: frame.top - content.getBoundingClientRect().top + covered });
  }
  const onKeyboardShown = useEffectEvent(reveal);
  useEffect(() => {
    if (process.env.EXPO_OS !== "ios") return;
    const subscription = Keyboard.addListener("keyboardDidShow", () => onKeyboardShown());
    return () => subscription.remove();
  }, []);
  return reveal;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
