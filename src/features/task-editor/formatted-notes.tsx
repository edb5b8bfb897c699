import { useQuery } from "@tanstack/react-query";
import { Pressable } from "react-native";
import { openLink } from "@/components/task-row/token-text";
import type { Block, MarkedText } from "@/core/domain/text/markdown";
import { Checkbox, makeStyles, space, TARGET, Text, typography, useDense } from "@/ui";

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
const DENSE_BOX = 26;
const BOX = 15;

interface FormattedNotesProps {
  blocks: readonly Block[];
  readOnly: boolean;
  /** Both are given a place in the notes. */
  onEdit: (at: number) => void;
  onTick: (at: number, isTicked: boolean) => void;
}

export function FormattedNotes({ blocks, readOnly, onEdit, onTick }: FormattedNotesProps) {
  const styles = useStyles();
  const target = useDense() ? DENSE_BOX : TARGET;
  return blocks.map(({ parts, depth, marker, box, end, isQuoted, followsBlankLine }, index) => (
    <Pressable
      key={index}
      accessible={false}
      tabIndex={-1}
      onPress={() => onEdit(end)}
      style={[
        styles.block,
        followsBlankLine && styles.spaced,
        isQuoted && styles.quote,
        { marginLeft: INDENT * (Math.min(depth, DEEPEST) - (marker ? 1 : 0)) },
      ]}
    >
      {box && (
        <Checkbox
          small
          label={parts.map(({ text }) => text).join("")}
          checked={box.isTicked}
          disabled={readOnly}
          onChange={(isTicked) => onTick(box.at, isTicked)}
          style={{ width: target, height: target, marginLeft: (BOX - target) / 2 }}
        />
      )}
      {!!marker && !box && (
        <Text color="dim" numeric style={styles.marker}>
          {marker}
        </Text>
      )}
      <Text
        color={isQuoted || box?.isTicked ? "dim" : "text"}
        style={[styles.words, box && { paddingTop: (target - typography.body.lineHeight) / 2 }]}
      >
        {parts.map((part, place) => (
          <Part key={place} {...part} />
        ))}
      </Text>
    </Pressable>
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
  block: { flexDirection: "row", cursor: "auto" },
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
