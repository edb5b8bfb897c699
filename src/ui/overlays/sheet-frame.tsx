import X from "lucide-react-native/icons/x";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { Animated, Easing, Modal, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ignoringSecondTap } from "../controls/double-tap";
import { IconButton } from "../controls/button";
import { AboveKeyboard, useFieldInView } from "../layout/keyboard";
import { useReducedMotion } from "../theme/reduced-motion";
import { Heading } from "../controls/text";
import { makeStyles, radius, space, useWide } from "../theme/theme";
import { usePresenting } from "./use-presenting";
import { usePullDown } from "./use-pull-down";

/** A point in the window. */
export interface Anchor {
  x: number;
  y: number;
}

export interface SheetFrameProps {
  title: string;
  /** Called for the close button, a press outside, a pull down, Escape and Back. */
  onClose: () => void;
  children?: ReactNode;
  /** Buttons, kept in view below the content. */
  footer?: ReactNode;
  /** Turn off for content that scrolls by itself; it then gets no padding. */
  scroll?: boolean;
  /** In a wide window, makes the sheet a small untitled popover that hangs from this point. */
  anchor?: Anchor;
  outlets?: ReactNode;
}

const POPOVER_WIDTH = 260;

export function SheetFrame(props: SheetFrameProps) {
  return usePresenting(props.onClose) && <Presented {...props} />;
}

function Presented({ title, onClose, children, footer, scroll = true, anchor, outlets }: SheetFrameProps) {
  const styles = useStyles();
  const wide = useWide();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const entrance = useEntrance();
  const { pulled, grip } = usePullDown(onClose);
  const popover = wide && anchor;
  const [contentHeight, setContentHeight] = useState(0);
  const scroller = useRef<ScrollView>(null);
  useFieldInView(() => scroller.current);
  const rise = entrance.interpolate({ inputRange: [0, 1], outputRange: [wide ? 6 : 48, 0] });

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <AboveKeyboard
        homeBar={wide ? 0 : insets.bottom}
        style={[styles.stage, wide && styles.wideStage, { paddingTop: insets.top + space.xl }]}
      >
        <Animated.View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={ignoringSecondTap(onClose)}
          style={[StyleSheet.absoluteFill, !popover && styles.scrim, { opacity: entrance }]}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            wide ? styles.dialog : { paddingBottom: insets.bottom },
            popover && [styles.popover, placePopover(popover, contentHeight, window)],
            { transform: [{ translateY: rise }, { translateY: pulled }] },
          ]}
        >
          {!popover && (
            <View {...(!wide && { ...grip, style: styles.grip })}>
              {!wide && <View style={styles.grabber} />}
              <Heading numberOfLines={3} style={styles.title}>
                {title}
              </Heading>
            </View>
          )}
          {scroll ? (
            <ScrollView
              ref={scroller}
              onContentSizeChange={popover ? (_, height) => setContentHeight(height) : undefined}
              keyboardShouldPersistTaps="handled"
              style={styles.scroller}
              contentContainerStyle={popover ? styles.popoverContent : styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {outlets}
          {!!footer && <View style={styles.footer}>{footer}</View>}
          {/* Last, so that focus starts on the content. */}
          {!popover && <IconButton label="Close" icon={X} onPress={onClose} style={styles.close} />}
        </Animated.View>
      </AboveKeyboard>
    </Modal>
  );
}

/** Runs from 0 to 1 as the sheet opens. */
function useEntrance(): Animated.Value {
  const still = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(still ? 1 : 0));
  useEffect(() => {
    if (still) return;
    const useNativeDriver = process.env.EXPO_OS !== "web";
    Animated.timing(progress, { toValue: 1, duration: 180, easing: Easing.out(Easing.cubic), useNativeDriver }).start();
  }, [progress, still]);
  return progress;
}

/** Opens towards the larger part of the window, and slides past its anchor sooner than scroll. */
function placePopover({ x, y }: Anchor, height: number, window: { width: number; height: number }) {
  const left = x < window.width / 2 ? x : Math.min(x, window.width - space.sm) - POPOVER_WIDTH;
  const below = window.height - y;
  const maxHeight = window.height - 2 * space.sm;
  const inset = Math.max(space.sm, Math.min(y, below, window.height - space.sm - height));
  return below > y ? { left, top: inset, maxHeight } : { left, bottom: inset, maxHeight };
}

const useStyles = makeStyles(({ colors, shadow }) => ({
  stage: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
  wideStage: { justifyContent: "center", paddingBottom: space.xxl },
  scrim: { backgroundColor: colors.scrim },
  panel: {
    width: "100%",
    maxWidth: 560,
    flexShrink: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.card,
    boxShadow: shadow,
  },
  dialog: { maxWidth: 460, borderRadius: radius.lg },
  popover: { position: "absolute", width: POPOVER_WIDTH, overflow: "hidden" },
  // A browser would otherwise take the pull for a scroll, or for a reload.
  grip: process.env.EXPO_OS === "web" ? { touchAction: "none", userSelect: "none" } : {},
  grabber: {
    position: "absolute",
    top: 6,
    alignSelf: "center",
    width: 36,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.line,
  },
  title: { marginLeft: space.gutter, marginRight: 56, marginTop: space.gutter, marginBottom: space.sm },
  close: { position: "absolute", top: 10, right: space.sm },
  scroller: { flexGrow: 0 },
  content: { gap: space.md, paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: space.lg },
  popoverContent: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.xs,
    paddingBottom: space.gutter,
  },
}));
