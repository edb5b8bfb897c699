import type { MouseEvent, ReactNode } from "react";
import { Linking, StyleSheet, type GestureResponderEvent } from "react-native";
import { directionOf } from "@/core/domain/text/direction";
import { shownLinks } from "@/core/domain/text/shown-links";
import { findTokens, type Token } from "@/core/domain/text/tokens";
import { useWorkspaceState } from "@/runtime/use-workspace-state";
import { elevationColor, Text, useLift, type ColorName, type TextProps } from "@/ui";

export interface Span {
  start: number;
  end: number;
  render: (text: string) => ReactNode;
}

/** The text with each span drawn its own way. A span that overlaps an earlier one is left out. */
export function withSpans(text: string, spans: readonly Span[]): ReactNode[] {
  const parts: ReactNode[] = [];
  let done = 0;
  for (const { start, end, render } of [...spans].sort((a, b) => a.start - b.start)) {
    if (start < done) continue;
    parts.push(text.slice(done, start), render(text.slice(start, end)));
    done = end;
  }
  return [...parts, text.slice(done)];
}

/** A keyword's colour is its elevation's. Null if it does not count; undefined if it does not exist yet. */
function useKeywordColor(name: string): ColorName | null | undefined {
  return useWorkspaceState(({ database }) => {
    const keyword = database.keywords.byName.get(name);
    return keyword && (keyword.tracked ? elevationColor(keyword.elevation) : null);
  });
}

export function TokenSpan({ token, style, ...props }: TextProps & { token: Token }) {
  const color = useKeywordColor(token.kind === "keyword" ? token.name : "");
  const ink = token.kind === "tag" || color === null ? "dim" : (color ?? "accent");
  return <Text variant="inherit" color={ink} style={[color === null && styles.untracked, style]} {...props} />;
}

interface TokenTextProps extends Omit<TextProps, "children"> {
  text: string;
  onTokenPress?: (token: Token) => void;
  /** Links are then plain text. */
  inert?: boolean;
}

/** Every platform takes a paragraph's direction from its first letter, and these unseen ones count. */
const DIRECTION_MARKS = { ltr: "\u200e", rtl: "\u200f" };

/** A task's text, with its keywords, tags and links picked out. */
export function TokenText({ text, onTokenPress, inert, style, ...props }: TokenTextProps) {
  const lift = useLift();
  const direction = directionOf(text);
  // Among words that run the other way, "@home" would otherwise read "home@".
  const isolated = (part: string) => (direction ? `\u2068${part}\u2069` : part);
  const pressing = (action: () => void, selects: (keys: Partial<MouseEvent>) => unknown) => ({
    onLongPress: lift,
    onPress: (event?: GestureResponderEvent) => {
      // With a modifier key held, the click is for selecting the row.
      if (selects((event ?? {}) as Partial<MouseEvent>)) return;
      event?.stopPropagation();
      action();
    },
  });
  const tokens = findTokens(text).map((token) => ({
    ...token,
    render: (part: string) => (
      <TokenSpan
        key={token.start}
        token={token}
        style={styles.token}
        {...(onTokenPress && pressing(() => onTokenPress(token), hasModifier))}
      >
        {isolated(part)}
      </TokenSpan>
    ),
  }));
  const links = shownLinks(text).map(({ url, label, ...place }) => ({
    ...place,
    render: () =>
      inert ? (
        isolated(label)
      ) : (
        <Text
          key={place.start}
          variant="inherit"
          color="accent"
          style={styles.link}
          {...pressing(() => openLink(url), hasShift)}
          {...(process.env.EXPO_OS === "web" && {
            onAuxClick: ({ button }: MouseEvent) => button === 1 && openLink(url),
          })}
        >
          {isolated(label)}
        </Text>
      ),
  }));
  return (
    <Text {...props} style={[style, direction === "rtl" && styles.fromRight]}>
      {direction && DIRECTION_MARKS[direction]}
      {withSpans(text, [...tokens, ...links])}
    </Text>
  );
}

const hasShift = ({ shiftKey }: Partial<MouseEvent>) => shiftKey;
const hasModifier = ({ shiftKey, ctrlKey, metaKey }: Partial<MouseEvent>) => shiftKey || ctrlKey || metaKey;

export function openLink(url: string): void {
  // A phone with no mail app refuses, and the address is still there to copy.
  Linking.openURL(url).catch(() => undefined);
}

const styles = StyleSheet.create({
  token: { fontSize: 14 },
  fromRight: { textAlign: "right" },
  untracked: { textDecorationLine: "underline", textDecorationStyle: "dotted" },
  link: { textDecorationLine: "underline" },
});
