import ArrowUp from "lucide-react-native/icons/arrow-up";
import Plus from "lucide-react-native/icons/plus";
import { useEffect, useEffectEvent, useImperativeHandle, useLayoutEffect, useRef, useState, type Ref } from "react";
import { ScrollView, View, type TextInput } from "react-native";
import { countLines } from "@/core/domain/text/outline";
import type { Due, Filter } from "@/core/domain/records/records";
import { countOf } from "@/core/domain/text/wording";
import { QUICK_ADD_DRAFT, useDraft } from "@/runtime/use-draft";
import { Button, FieldError, Icon, IconButton, makeStyles, radius, space, TARGET, Text, useWide } from "@/ui";
import { LineDate, ListDates } from "./date-offers";
import { entryOf } from "@/core/domain/text/entry";
import { KeywordChips } from "./keyword-chips";
import { TokenInput } from "./token-input";
import { dateHighlights } from "./typed-date-chip";
import { useAddTasks, type Added } from "./use-add-tasks";
import { useCommand } from "../commands/use-command";
import { keepFocusInField, useTokenCompletion } from "./use-token-completion";
import { useTypedDates } from "./use-typed-dates";

export interface AddFieldHandle {
  /** Puts the caret in the field, after adding `words` to whatever is there. */
  focus(words?: string): void;
  /** Adds what has been typed, if anything. Gives false if that was refused, and is still in the field. */
  addTyped(): Promise<boolean>;
}

export interface AddFieldProps {
  /** The accessible name, and the placeholder. */
  label: string;
  parentId?: string | null;
  /** What each new task starts with, such as the keyword that the list is filtered by. */
  start?: string;
  /** The list that shows the new task, for saying where it lands. Without one, `onAdded` gets no position. */
  list?: { filter?: Filter };
  /** No frame, for the end of a list of subtasks. */
  inline?: boolean;
  /** New tasks get Do today. */
  forToday?: boolean;
  /** For a new task that is typed without a date. */
  dueAt?: Due;
  onAdded?: (added: Added) => void;
  ref?: Ref<AddFieldHandle>;
}

/** Quick-add. Enter clears the field at once, so that typing never waits; text that could not be saved comes back. */
export function AddField({
  label,
  parentId = null,
  start = "",
  list,
  inline,
  forToday,
  dueAt,
  onAdded,
  ref,
}: AddFieldProps) {
  const styles = useStyles();
  const input = useRef<TextInput>(null);
  const [text, setDraft] = useDraft(forToday ? "addToday" : QUICK_ADD_DRAFT + (parentId ?? ""), start);
  const [focused, setFocused] = useState(false);
  const [error, setError] = useState<string | null>(null);
  const { addOne, addEntry } = useAddTasks(parentId, list, { forToday, dueAt });
  const hasKeyboard = useWide() && process.env.EXPO_OS === "web";
  const { explain } = useCommand();

  // Keys can arrive faster than renders, and a failed save needs to know what has been typed since.
  const latest = useRef(text);
  useLayoutEffect(() => {
    latest.current = text;
  }, [text]);
  const setText = (next: string) => {
    latest.current = next;
    setDraft(next);
  };
  const type = (next: string) => {
    setText(next);
    setError(null);
  };
  const { suggestions, inputProps } = useTokenCompletion(text, type, focused);
  const typedDates = useTypedDates(entryOf(text, start).lines, focused);

  const replaceStart = useEffectEvent(
    (from: string, to: string) => latest.current.trim() === from.trim() && setText(to),
  );
  useEffect(() => {
    if (start === "") return;
    replaceStart("", start);
    return () => void replaceStart(start, "");
  }, [start]);

  const save = (typed: string, add: () => Promise<unknown>) => {
    const putBack = (problem: unknown) => {
      const since = latest.current.trim() === start.trim() ? "" : latest.current;
      setText([typed, since].filter((part) => part.trim() !== "").join("\n"));
      setError(explain(problem));
      return false;
    };
    type(start);
    return add().then(() => true, putBack);
  };

  const saveAsOne = () => {
    const typed = latest.current;
    const [title = "", ...notes] = typed.trim().split("\n");
    void save(typed, () => addOne({ text: title, notes: notes.join("\n").trim() }).then(onAdded));
  };

  const addWithDates = async (typed: string) => addEntry(entryOf(typed, start), await typedDates.whenReady(), onAdded);

  const submit = () => {
    const typed = latest.current;
    const isBlank = typed.trim() === start.trim();
    // A phone's keyboard has no other key that puts it away.
    if (isBlank && process.env.EXPO_OS !== "web") input.current?.blur();
    else void save(typed, () => (isBlank ? addOne({ text: "" }) : addWithDates(typed)));
  };

  useImperativeHandle(ref, () => ({
    focus: (words) => {
      if (words && !latest.current.split("\n").includes(words))
        type([latest.current.trimEnd(), words].filter(Boolean).join("\n"));
      input.current?.focus();
    },
    addTyped: async () => {
      const typed = latest.current;
      return typed.trim() === start.trim() || save(typed, () => addWithDates(typed));
    },
  }));

  const takeChip = (withKeyword: string) => {
    type(withKeyword);
    input.current?.focus();
  };

  const lineCount = countLines(text);
  const lineOffer = lineCount > 1 ? undefined : typedDates.offers[0];
  const hasListDates = lineCount > 1 && typedDates.offers.length > 0;
  const hasText = text.trim() !== start.trim();
  const keepFocus = process.env.EXPO_OS === "web" && { onMouseDown: keepFocusInField };
  return (
    <View style={inline ? styles.inline : [styles.frame, focused && styles.focused, !!error && styles.invalid]}>
      {suggestions && <View style={styles.extra}>{suggestions}</View>}
      {!suggestions && hasText && lineCount <= 1 && parentId === null && (
        <KeywordChips text={text} onChange={takeChip} />
      )}
      <View style={styles.line}>
        <View style={[styles.plus, inline && styles.inlinePlus]}>
          <Icon icon={Plus} color={focused ? "accent" : "dim"} />
        </View>
        <ScrollView style={[styles.scroller, hasListDates && styles.aboveDates]} keyboardShouldPersistTaps="always">
          <TokenInput
            ref={input}
            label={label}
            placeholder={label}
            value={text}
            spans={dateHighlights(text, lineOffer)}
            enterKeyHint="done"
            aria-invalid={!!error}
            style={styles.input}
            onChangeText={type}
            onSubmitEditing={submit}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            {...inputProps}
          />
        </ScrollView>
        {hasText && lineCount <= 1 && (
          <IconButton label="Add" icon={ArrowUp} color="accent" onPress={submit} {...keepFocus} />
        )}
        {hasKeyboard && !inline && !focused && !hasText && (
          <Text aria-hidden variant="caption" weight="medium" color="dim" style={styles.key}>
            N
          </Text>
        )}
      </View>
      {lineOffer && <LineDate offer={lineOffer} parentId={parentId} filter={list?.filter} showsLanding={!forToday} />}
      {lineCount > 1 && <ListDates offers={typedDates.offers} lineCount={lineCount} />}
      {lineCount > 1 && (
        <View style={[styles.extra, styles.offer]} {...keepFocus}>
          <Button variant="quiet" label="Keep as one" onPress={saveAsOne} />
          <Button variant="primary" label={`Add ${countOf(lineCount, "task")}`} onPress={submit} />
        </View>
      )}
      {!!error && (
        <View style={[styles.extra, styles.error]}>
          <FieldError>{error}</FieldError>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    marginHorizontal: space.md,
    marginTop: space.xs,
    marginBottom: space.sm,
    borderRadius: radius.md + 2,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  inline: { paddingLeft: 9 },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  line: { flexDirection: "row", alignItems: "flex-start" },
  plus: { width: 40, height: TARGET + 2, alignItems: "center", justifyContent: "center" },
  inlinePlus: { width: TARGET + 2, paddingRight: 2 },
  scroller: { flex: 1, maxHeight: 160 },
  // Text, dates and buttons must all fit above a small phone's keyboard.
  aboveDates: { maxHeight: 90 },
  input: { minHeight: TARGET + 2, paddingTop: space.md, paddingBottom: space.md, paddingRight: space.sm },
  key: { alignSelf: "center", paddingHorizontal: space.lg },
  extra: { paddingHorizontal: space.md },
  offer: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: space.sm, paddingBottom: space.sm },
  error: { paddingBottom: space.sm },
}));
