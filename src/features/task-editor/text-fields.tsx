import { useId, useRef, useState } from "react";
import { Pressable, StyleSheet, View, type TextInput } from "react-native";
import { TokenInput } from "@/components/quick-add/token-input";
import { dateHighlights, TypedDateChip } from "@/components/quick-add/typed-date-chip";
import { useTokenCompletion } from "@/components/quick-add/use-token-completion";
import { FieldError, Input, space, TARGET, Text, typography } from "@/ui";
import { FormattedNotes, useMarkdown } from "./formatted-notes";
import type { TaskForm } from "./use-task-form";

interface FieldProps {
  form: TaskForm;
  readOnly: boolean;
}

/** The props that tie an input to its error, and the error itself. */
function useError(message: string | undefined) {
  const id = useId();
  return {
    errorProps: { "aria-invalid": !!message, "aria-describedby": message && id },
    error: !!message && <FieldError id={id}>{message}</FieldError>,
  };
}

const LONG_TITLE = 120;

export function TitleField({ form, readOnly }: FieldProps) {
  const [focused, setFocused] = useState(false);
  const { text } = form.values;
  const type = (typed: string) => form.change({ text: typed.replace(/[\r\n]+/g, " ") });
  const { suggestions, inputProps } = useTokenCompletion(text, type, focused && !readOnly);
  const { error, errorProps } = useError(form.errors.text);
  return (
    <View>
      <TokenInput
        label="Task text"
        placeholder="What needs doing?"
        value={text}
        spans={dateHighlights(text, form.dateOffer)}
        readOnly={readOnly}
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        scrollEnabled={false}
        style={[styles.title, text.length > LONG_TITLE && styles.longTitle]}
        onChangeText={type}
        onSubmitEditing={() => void form.save()}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        {...errorProps}
        {...inputProps}
      />
      {suggestions}
      {form.dateOffer && <TypedDateChip offer={form.dateOffer} note="Set when you save" />}
      {error}
    </View>
  );
}

/** A browser's field does not grow with its text, so there an unseen copy of the text gives it its height. */
const NEEDS_SIZING = process.env.EXPO_OS === "web";

function putCaret(field: TextInput & Partial<Pick<HTMLTextAreaElement, "setSelectionRange">>, at: number): void {
  // A browser scrolls to the caret as it gives the focus, and a phone moves the caret then.
  field.setSelectionRange?.(at, at);
  field.focus();
  if (process.env.EXPO_OS !== "web") field.setSelection(at, at);
}

/** Markdown is drawn over the field until that has the focus, so the keyboard and screen readers always find it. */
export function NotesField({ form, readOnly }: FieldProps) {
  const { notes } = form.values;
  const { error, errorProps } = useError(form.errors.notes);
  const input = useRef<TextInput>(null);
  const [isEditing, setEditing] = useState(false);
  const blocks = useMarkdown(isEditing ? "" : notes);
  if (readOnly && notes === "") return null;
  const editAt = (place: number) => input.current && putCaret(input.current, place);
  const tick = (at: number, isTicked: boolean) =>
    form.commit({ notes: notes.slice(0, at) + (isTicked ? "x" : " ") + notes.slice(at + 1) });
  return (
    <View>
      {error}
      <View style={styles.layers}>
        <View style={[styles.layer, blocks && styles.unseen]}>
          {NEEDS_SIZING && (
            <Text aria-hidden selectable={false} style={[styles.notes, styles.unseen]}>
              {notes}
              {"\u200b"}
            </Text>
          )}
          <Input
            ref={input}
            multiline
            label="Notes"
            placeholder="Notes"
            value={notes}
            readOnly={readOnly}
            scrollEnabled={false}
            style={[styles.notes, NEEDS_SIZING && styles.overCopy]}
            onChangeText={(typed) => form.change({ notes: typed })}
            onFocus={() => setEditing(true)}
            onBlur={() => setEditing(false)}
            {...errorProps}
          />
        </View>
        {blocks && (
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={() => editAt(notes.length)}
            style={[styles.layer, styles.upperLayer]}
          >
            <FormattedNotes blocks={blocks} readOnly={readOnly} onEdit={editAt} onTick={tick} />
          </Pressable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: {
    ...typography.heading,
    fontSize: 22,
    lineHeight: 28,
    fontWeight: "600",
    minHeight: TARGET,
    paddingTop: space.sm,
    paddingBottom: space.sm,
  },
  longTitle: { fontSize: 17, lineHeight: 24 },
  notes: { minHeight: 2 * TARGET, paddingTop: space.xs, paddingBottom: space.sm, textAlignVertical: "top" },
  // Both layers give the height, so nothing below moves away from a tap that ends the editing.
  layers: { flexDirection: "row" },
  layer: { width: "100%" },
  upperLayer: { left: "-100%", paddingTop: space.xs, paddingBottom: space.sm, cursor: "auto" },
  unseen: { opacity: 0 },
  overCopy: { position: "absolute", inset: 0, overflow: "hidden" },
});
