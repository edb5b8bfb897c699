import { useState, type KeyboardEvent, type MouseEvent, type ReactElement } from "react";
import { ScrollView, StyleSheet, type TextInputKeyPressEvent, type TextInputProps } from "react-native";
import { namesByElevation } from "@/core/domain/ranking/keywords";
import { suggestNames, withTokenFinished } from "@/core/domain/learning/suggestions";
import { searchable } from "@/core/domain/records/filter";
import { namesIn, SIGILS, tokenAtCaret, withSigil } from "@/core/domain/text/tokens";
import { useLiveQuery } from "@/runtime/use-live-query";
import { useKeywords } from "@/runtime/use-workspace-state";
import { Chip, space } from "@/ui";
import { tagNamesQuery } from "@/core";

export interface TokenCompletion {
  /** The row of names to choose from, or null. */
  suggestions: ReactElement | null;
  /** Spread these on the field, after its own. */
  inputProps: Pick<
    TextInputProps,
    "selection" | "onSelectionChange" | "onKeyPress" | "onSubmitEditing" | "submitBehavior"
  >;
}

/** Offers to finish the `@` or `#` at the caret. Enter takes the marked name, and Tab that or the first. */
export function useTokenCompletion(text: string, setText: (text: string) => void, active: boolean): TokenCompletion {
  const keywords = useKeywords();
  // Counted from the end, it is still right when the text arrives before the selection does.
  const [fromEnd, setFromEnd] = useState(0);
  const [placed, setPlaced] = useState<{ text: string; caret: number } | null>(null);
  const [choice, setChoice] = useState({ text: "", index: -1, dismissed: false });
  const { index: chosen, dismissed } = choice.text === text ? choice : { index: -1, dismissed: false };

  const token = active && !dismissed ? tokenAtCaret(text, text.length - fromEnd) : undefined;
  const tags = useLiveQuery(tagNamesQuery, { enabled: token?.kind === "tag" }).data;
  const known = () => (token?.kind === "tag" ? (tags ?? []) : namesByElevation(keywords));
  const taken = token ? namesIn(text)[token.kind] : [];
  const names = token
    ? suggestNames(
        token.name,
        known().filter((name) => !taken.includes(name)),
      )
    : [];
  // The first suggestion is preselected only if it completes the typed letters, and those are not already a name.
  const isUnfinished =
    !!token?.name && !known().includes(token.name) && searchable(names[0] ?? "").startsWith(searchable(token.name));
  const index = isUnfinished ? Math.max(0, chosen) : chosen;
  const marked = names[index];

  const finish = (name: string) => {
    if (!token) return;
    const finished = withTokenFinished(text, token, name);
    setText(finished.text);
    setFromEnd(finished.text.length - finished.caret);
    setPlaced(finished);
  };

  const onKeyPress = (event: TextInputKeyPressEvent) => {
    const { key, shiftKey } = event as unknown as KeyboardEvent;
    const [first] = names;
    if (first === undefined) return;
    if (key === "ArrowDown" || key === "ArrowUp") {
      setChoice({
        text,
        dismissed,
        index: key === "ArrowDown" ? (index + 1) % names.length : (index < 1 ? names.length : index) - 1,
      });
    } else if (key === "Escape") setChoice({ text, index, dismissed: true });
    else if (key === "Tab" && !shiftKey) finish(marked ?? first);
    else return;
    event.preventDefault();
  };

  const suggestions = token && names.length > 0 && (
    <ScrollView
      horizontal
      role="toolbar"
      aria-label="Suggestions"
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
      {...(process.env.EXPO_OS === "web" && { onMouseDown: keepFocusInField })}
    >
      {names.map((name, place) => (
        <Chip
          key={name}
          label={SIGILS[token.kind] + name}
          tone={place === index ? "accent" : "neutral"}
          onPress={() => finish(name)}
        />
      ))}
      {isUnfinished && (
        <Chip
          label={`New ${withSigil(token)}`}
          tone="neutral"
          onPress={() => finish(text.slice(token.start + 1, token.end))}
        />
      )}
    </ScrollView>
  );

  return {
    suggestions: suggestions || null,
    inputProps: {
      selection: placed?.text === text ? { start: placed.caret, end: placed.caret } : undefined,
      onKeyPress,
      ...(marked !== undefined && { submitBehavior: "submit", onSubmitEditing: () => finish(marked) }),
      onSelectionChange: ({ nativeEvent }) => {
        setFromEnd(Math.max(0, text.length - nativeEvent.selection.end));
        setPlaced(null);
      },
    },
  };
}

export function keepFocusInField(event: MouseEvent): void {
  event.preventDefault();
}

const styles = StyleSheet.create({ chips: { columnGap: space.sm } });
