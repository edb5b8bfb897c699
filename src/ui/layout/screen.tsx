import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import { createContext, use, useRef, type ReactNode, type WheelEvent } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../controls/button";
import { AboveKeyboard, useCramped, useFieldInView } from "./keyboard";
import { useDocumentTitle } from "./document";
import { Heading, Text } from "../controls/text";
import { makeStyles, MAX_CONTENT_WIDTH, space, TARGET } from "../theme/theme";
import { ToastOutlet } from "../overlays/toast";

/** Where the shell has put a screen. */
export interface Placement {
  /** The way back, for a screen that has one. */
  onBack?: () => void;
  /** A tab bar lies below, and keeps clear of the home bar itself. */
  aboveTabs?: boolean;
  /** The screen is a pane beside another, which shows the toasts. */
  beside?: boolean;
}

export const PlacementContext = createContext<Placement>({});

/** What the shell shows on every screen, just above its footer. */
export const ScreenBarContext = createContext<ReactNode>(null);

export interface ScreenProps {
  title: string;
  /** Dim words after the title, such as a count. */
  subtitle?: string;
  /** A small title, for a screen whose content leads. */
  compact?: boolean;
  /** Icon buttons at the far end of the header. */
  actions?: ReactNode;
  /** Replaces what the shell's Back or Close button does, or adds one. */
  onBack?: () => void;
  /** Scrolls the content, with gutters and gaps. Leave it off for a list that scrolls by itself. */
  scroll?: boolean;
  /** Stays at the bottom, above the keyboard and below any toast. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Screen({ title, subtitle, compact, actions, onBack, scroll, footer, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { beside, aboveTabs, ...placement } = use(PlacementContext);
  const back = onBack ?? placement.onBack;
  const bar = use(ScreenBarContext);
  const scroller = useRef<ScrollView>(null);
  useFieldInView(() => scroller.current);
  useDocumentTitle(title);
  const isCramped = useCramped();

  return (
    <AboveKeyboard homeBar={aboveTabs ? 0 : insets.bottom} style={[styles.screen, beside && styles.pane]}>
      <View
        style={[
          styles.frame,
          { paddingTop: insets.top, paddingBottom: aboveTabs ? 0 : Math.max(insets.bottom, space.xs) },
        ]}
        {...(process.env.EXPO_OS === "web" && { onWheel: scrollListFromMargin })}
      >
        <View
          style={[
            styles.column,
            styles.header,
            compact && !beside && styles.compactHeader,
            isCramped && styles.crampedHeader,
            !scroll && styles.yielding,
          ]}
        >
          {back && !beside && (
            <IconButton label="Back" icon={ChevronLeft} size={26} color="accent" onPress={back} style={styles.back} />
          )}
          <View style={styles.titles}>
            <Heading
              level={beside ? 2 : 1}
              variant={compact || beside || isCramped ? "heading" : "title"}
              numberOfLines={2}
              // It is large already, and would break in the middle of a word.
              maxFontSizeMultiplier={1.3}
              style={styles.title}
            >
              {title}
            </Heading>
            {!!subtitle && (
              <Text variant="label" color="dim" numeric style={styles.title}>
                {subtitle}
              </Text>
            )}
          </View>
          {actions}
          {back && beside && <IconButton label="Close" icon={X} onPress={back} />}
        </View>
        {scroll ? (
          <ScrollView
            ref={scroller}
            // A keyboard must be able to scroll a page that holds no control.
            tabIndex={process.env.EXPO_OS === "web" ? 0 : undefined}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.column, styles.scrolled]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.column, styles.fill]}>{children}</View>
        )}
        <View style={styles.column}>
          {!beside && <ToastOutlet />}
          {!beside && bar}
          {footer}
        </View>
      </View>
    </AboveKeyboard>
  );
}

/** A list is only as wide as the column, and the wheel should turn it from the empty room beside it too. */
function scrollListFromMargin({ target, currentTarget, deltaY }: WheelEvent): void {
  if (target === currentTarget) currentTarget.querySelector("[role=list]")?.closest("[tabindex]")?.scrollBy(0, deltaY);
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  pane: { backgroundColor: colors.card },
  fill: { flex: 1 },
  column: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    paddingLeft: space.gutter,
    paddingRight: space.sm,
    paddingTop: space.gutter,
    paddingBottom: space.sm,
  },
  compactHeader: { paddingTop: space.sm },
  crampedHeader: { paddingTop: 0, paddingBottom: 0 },
  // Above the keyboard of a small phone, the title and then the toasts give way to the field being typed in.
  frame: { flex: 1, justifyContent: "flex-end" },
  yielding: { flexShrink: 1, overflow: "hidden" },
  back: { marginLeft: -space.lg },
  titles: {
    flex: 1,
    minWidth: 120,
    minHeight: TARGET,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    alignContent: "center",
    columnGap: 10,
  },
  title: { flexShrink: 1 },
  scrolled: {
    flexGrow: 1,
    gap: space.lg,
    paddingHorizontal: space.gutter,
    paddingTop: space.xs,
    paddingBottom: space.xl,
  },
}));
