import Check from "lucide-react-native/icons/check";
import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { moveAmongChoices } from "./choice-keys";
import type { Answering, Question } from "./dialog-forms";
import { Icon, type Glyph } from "../controls/icon";
import { ListRow } from "../layout/list-row";
import { SheetFrame, type Anchor } from "./sheet-frame";
import { Text } from "../controls/text";
import { DENSE_TARGET, radius, space, TARGET, useDense } from "../theme/theme";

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

type Option<T> = Choice & { value: T };

/** A function draws choices of its own in that place, such as a calendar. */
export type Options<T> = readonly (Option<T> | ((answer: (value: T) => void) => ReactNode))[];

export interface ChooseOptions<T> extends Question {
  options: Options<T>;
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
  const dense = useDense();
  return (
    <View
      style={styles.options}
      {...(process.env.EXPO_OS === "web" && { onKeyDown: moveAmongChoices, dataSet: { choices: "" } })}
    >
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
            style={[styles.option, dense && styles.denseOption]}
          />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { marginHorizontal: -space.md },
  option: { minHeight: TARGET, paddingHorizontal: space.md, borderRadius: radius.sm },
  denseOption: { minHeight: DENSE_TARGET, paddingVertical: 6 },
});
