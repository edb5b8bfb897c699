import { useState } from "react";
import { StyleSheet } from "react-native";
import type { TaskRow } from "@/core/domain/records/task-row";
import { Checkbox, LONG_PRESS_MS, PlainPressable, PlainView, radius, space, TARGET, useLift } from "@/ui";
import { useRowTools } from "./row-tools";
import { TokenText } from "./token-text";

interface NextSubtaskProps {
  subtask: NonNullable<TaskRow["nextSubtask"]>;
  /** While tasks are being selected, it cannot be ticked. */
  disabled: boolean;
  /** Its words are part of the parent's row, and do what that does. */
  onPress: () => void;
}

/** The next step of a task, under its title. Give it the subtask's id as its `key`. */
export function NextSubtask({ subtask: { id, text }, disabled, onPress }: NextSubtaskProps) {
  const { complete, dense } = useRowTools();
  const lift = useLift();
  const [isTicked, setTicked] = useState(false);
  const tick = () => {
    setTicked(true);
    void complete([id]).then((done) => done || setTicked(false));
  };
  return (
    <PlainView style={[styles.line, !dense && styles.tucked]}>
      <Checkbox
        small
        label={`Complete next subtask, ${text}`}
        checked={isTicked}
        disabled={disabled}
        onChange={tick}
        style={dense && styles.dense}
      />
      <PlainPressable
        aria-hidden
        tabIndex={-1}
        onPress={onPress}
        onLongPress={lift}
        delayLongPress={LONG_PRESS_MS}
        style={[styles.words, dense && styles.dense]}
      >
        <TokenText
          inert
          text={text}
          variant="label"
          weight="regular"
          color="dim"
          numberOfLines={1}
          style={styles.text}
        />
      </PlainPressable>
    </PlainView>
  );
}

const styles = StyleSheet.create({
  line: { width: "100%", flexDirection: "row", paddingLeft: space.xxl },
  // The target reaches up into the title's padding, so that the two read as one row.
  tucked: { position: "relative", top: -14, marginBottom: -14 },
  dense: { height: 24, minHeight: 24, marginBottom: 2 },
  words: { flex: 1, minHeight: TARGET, justifyContent: "center", marginRight: space.gutter, borderRadius: radius.sm },
  text: { textAlign: "left", marginLeft: -space.xs },
});
