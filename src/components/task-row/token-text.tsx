import type { ReactNode } from "react";
import { Linking, StyleSheet, type GestureResponderEvent } from "react-native";
import { findLinks } from "@/core/domain/text/links";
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

interface TokenSpanProps extends TextProps {
  token: Token;
  /** Inside a field, where a bolder span would no longer line up with the caret. */
  plain?: boolean;
}

export function TokenSpan({ token, plain, ...props }: TokenSpanProps) {
  const color = useKeywordColor(token.kind === "keyword" ? token.name : "");
  if (token.kind === "tag") return <Text variant="inherit" color="dim" {...props} />;
  if (color === null) return <Text variant="inherit" color="dim" style={styles.untracked} {...props} />;
  return <Text variant="inherit" color={color ?? "accent"} weight={plain ? undefined : "semibold"} {...props} />;
}

interface TokenTextProps extends Omit<TextProps, "children"> {
  text: string;
  onTokenPress?: (token: Token) => void;
  /** Links are then plain text. */
  inert?: boolean;
}

/** A task's text, with its keywords, tags and links picked out. */
export function TokenText({ text, onTokenPress, inert, ...props }: TokenTextProps) {
  const lift = useLift();
  const pressing = (action: () => void) => ({
    onLongPress: lift,
    onPress: (event?: GestureResponderEvent) => {
      // With a modifier key held, the click is for selecting the row.
      const { shiftKey, ctrlKey, metaKey } = (event?.nativeEvent ?? {}) as Partial<MouseEvent>;
      if (shiftKey || ctrlKey || metaKey) return;
      event?.stopPropagation();
      action();
    },
  });
  const tokens = findTokens(text).map((token) => ({
    ...token,
    render: (part: string) => (
      <TokenSpan key={token.start} token={token} {...(onTokenPress && pressing(() => onTokenPress(token)))}>
        {part}
      </TokenSpan>
    ),
  }));
  const links = (inert ? [] : findLinks(text)).map((link) => ({
    ...link,
    render: (part: string) => (
      <Text
        key={link.start}
        variant="inherit"
        color="accent"
        style={styles.link}
        {...pressing(() => openLink(link.url))}
      >
        {part}
      </Text>
    ),
  }));
  return <Text {...props}>{withSpans(text, [...tokens, ...links])}</Text>;
}

export function openLink(url: string): void {
  // A phone with no mail app refuses, and the address is still there to copy.
  Linking.openURL(url).catch(() => undefined);
}

const styles = StyleSheet.create({
  untracked: { textDecorationLine: "underline", textDecorationStyle: "dotted" },
  link: { textDecorationLine: "underline" },
});
