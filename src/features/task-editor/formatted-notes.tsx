import { useQuery } from "@tanstack/react-query";
import { View } from "react-native";
import { openLink } from "@/components/task-row/token-text";
import type { Block, MarkedText } from "@/core/domain/text/markdown";
import { makeStyles, space, Text, typography } from "@/ui";

const loadParser = () => import("@/core/domain/text/markdown");

/** Null for plain notes, and until the parser has loaded. */
export function useMarkdown(notes: string): Block[] | null {
  const enabled = notes !== "";
  const parser = useQuery({ queryKey: ["markdown"], queryFn: loadParser, enabled, structuralSharing: false }).data;
  return parser?.parseMarkdown(notes) ?? null;
}

const INDENT = 20;
/** Deeper lists would leave no room for their words. */
const DEEPEST = 6;

export function FormattedNotes({ blocks }: { blocks: readonly Block[] }) {
  const styles = useStyles();
  return blocks.map(({ parts, depth, marker, isQuoted, followsBlankLine }, index) => (
    <View
      key={index}
      style={[
        styles.block,
        followsBlankLine && styles.spaced,
        isQuoted && styles.quote,
        { marginLeft: INDENT * (Math.min(depth, DEEPEST) - (marker ? 1 : 0)) },
      ]}
    >
      {!!marker && (
        <Text color="dim" numeric style={styles.marker}>
          {marker}
        </Text>
      )}
      <Text color={isQuoted ? "dim" : "text"} style={styles.words}>
        {parts.map((part, place) => (
          <Part key={place} {...part} />
        ))}
      </Text>
    </View>
  ));
}

function Part({ text, marks, url }: MarkedText) {
  const styles = useStyles();
  const looks = marks.map((mark) => styles[mark]);
  const opening = url && (process.env.EXPO_OS === "web" ? { href: url } : { onPress: () => openLink(url) });
  return (
    <Text
      variant="inherit"
      {...(opening && { ...opening, role: "link", color: "accent" })}
      style={[!!url && styles.link, looks]}
    >
      {text}
    </Text>
  );
}

const IS_IOS = process.env.EXPO_OS === "ios";

const useStyles = makeStyles(({ colors }) => ({
  block: { flexDirection: "row" },
  spaced: { marginTop: typography.body.lineHeight },
  quote: { paddingLeft: space.md, borderLeftWidth: 2, borderColor: colors.line },
  marker: { minWidth: INDENT, paddingRight: space.xs },
  words: { flex: 1 },
  link: { textDecorationLine: "underline" },
  strong: { fontWeight: "600" },
  // Inter is bundled upright only, and iOS does not slant a face by itself.
  em: { fontStyle: "italic", ...(IS_IOS && { fontFamily: "System" }) },
  s: { textDecorationLine: "line-through" },
  code: { fontFamily: IS_IOS ? "Menlo" : "monospace", fontSize: 14 },
}));
