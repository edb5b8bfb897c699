import Check from "lucide-react-native/icons/check";
import { Fragment, type KeyboardEvent, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Answering, Question } from "./dialog-forms";
import { Icon, type Glyph } from "../controls/icon";
import { ListRow } from "../layout/list-row";
import { SheetFrame, type Anchor } from "./sheet-frame";
import { Text } from "../controls/text";
import { radius, space, TARGET } from "../theme/theme";

export interface Choice {
  label: string;
  /** Dim text at the far edge, such as the date that "Tomorrow" means. */
  detail?: string;
  /** A second line. */
  note?: string;
  icon?: Glyph;
  /** Marks the current choice. */
  selected?: boolean;
  destructive?: boolean;
  disabled?: boolean;
}

export type Option<T> = Choice & { value: T };

export interface ChooseOptions<T> extends Question {
  /** A function draws choices of its own in that place, such as a calendar. */
  options: readonly (Option<T> | ((answer: (value: T) => void) => ReactNode))[];
  anchor?: Anchor;
}

export function ChooseDialog<T>({ title, message, options, anchor, answer }: ChooseOptions<T> & Answering<T>) {
  return (
    <SheetFrame title={title} anchor={anchor} onClose={() => answer(null)}>
      {!!message && <Text color="dim">{message}</Text>}
      <Choices options={options} answer={answer} />
    </SheetFrame>
  );
}

export function Choices<T>({ options, answer }: Pick<ChooseOptions<T>, "options"> & Answering<T>) {
  return (
    <View style={styles.options} {...(process.env.EXPO_OS === "web" && { onKeyDown: moveFocusWithArrows })}>
      {options.map((option, index) =>
        typeof option === "function" ? (
          <Fragment key={index}>{option(answer)}</Fragment>
        ) : (
          <ListRow
            key={index}
            title={option.label}
            subtitle={option.note}
            value={option.detail}
            icon={option.icon}
            destructive={option.destructive}
            disabled={option.disabled}
            aria-current={option.selected}
            trailing={option.selected && <Icon icon={Check} color="accent" />}
            onPress={() => answer(option.value)}
            style={styles.option}
          />
        ),
      )}
    </View>
  );
}

function moveFocusWithArrows(event: KeyboardEvent<HTMLElement>) {
  if (event.key !== "ArrowDown" && event.key !== "ArrowUp") return;
  event.preventDefault();
  const buttons = [...event.currentTarget.querySelectorAll<HTMLElement>("button:enabled:not([tabindex='-1'])")];
  const next = buttons.indexOf(event.target as HTMLElement) + (event.key === "ArrowDown" ? 1 : -1);
  buttons.at(next % buttons.length)?.focus();
}

const styles = StyleSheet.create({
  options: { marginHorizontal: -space.md },
  option: { minHeight: TARGET, paddingHorizontal: space.md, borderRadius: radius.sm },
});
