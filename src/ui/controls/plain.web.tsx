// Bare elements that take React Native's styles. Each of react-native-web's own runs a dozen hooks and is a layer for
// the browser to paint, and a row has twenty. The looks that they start from, hover and press are in public/index.html.
import { createElement, type KeyboardEvent, type MouseEvent, type ReactElement } from "react";
import { StyleSheet, type GestureResponderEvent, type TextProps, type TextStyle, type ViewProps } from "react-native";
import type { PlainPressableProps } from "./plain.types";

/** What react-native-web's components call to turn styles into class names and an inline rest. */
const resolve = StyleSheet as unknown as (styles: unknown[]) => [classes: string, inline: object | null];
const FOR_THE_PAGE =
  /^(aria-|data-|on(Key|Mouse|Pointer|ContextMenu|AuxClick|Focus|Blur)|(children|role|ref|id|dir|href|tabIndex)$)/;

/** Props that only a phone knows, such as a long press, are left out. */
function element(tag: string, base: string, styles: unknown[], props: object, own?: object): ReactElement {
  const [classes, style] = resolve(styles);
  const attributes: Record<string, unknown> = { className: `${base} ${classes}`, style, ...own };
  for (const [name, value] of Object.entries(props)) if (FOR_THE_PAGE.test(name)) attributes[name] = value;
  return createElement(tag, attributes);
}

function clicking(onPress: PlainPressableProps["onPress"] | TextProps["onPress"]) {
  return (event: MouseEvent) => {
    event.stopPropagation();
    onPress?.(event as unknown as GestureResponderEvent);
  };
}

const OPENS_ELSEWHERE = { target: "_blank", rel: "noopener noreferrer", onClick: clicking(undefined) };

export function PlainView(props: ViewProps) {
  return element("div", "view", [props.style], props);
}

export function PlainText(props: TextProps & { "aria-level"?: number }) {
  const { style, numberOfLines: lines = 0, selectable, onPress, "aria-level": level } = props;
  const looks = [
    lines === 1 && styles.oneLine,
    lines > 1 && [styles.someLines, { WebkitLineClamp: lines }],
    selectable !== undefined && (selectable ? styles.selectable : styles.unselectable),
    onPress && styles.pressable,
    style,
  ];
  if ("href" in props) return element("a", "text", looks, props, OPENS_ELSEWHERE);
  return element(level ? `h${level}` : "span", "text", looks, props, onPress && { onClick: clicking(onPress) });
}

/** These press the control, so no shortcut further out may act on them too. */
function keepOwnKeys(event: KeyboardEvent): void {
  if (event.key === "Enter" || event.key === " ") event.stopPropagation();
}

export function PlainPressable(props: PlainPressableProps) {
  const { style, feedback, disabled, onPress } = props;
  const isLink = "href" in props;
  return element(isLink ? "a" : "button", "view pressable", [style], props, {
    type: isLink ? undefined : "button",
    disabled,
    "data-feedback": feedback,
    onClick: clicking(onPress),
    onKeyDown: keepOwnKeys,
  });
}

const styles = StyleSheet.create({
  oneLine: { maxWidth: "100%", overflow: "hidden", textOverflow: "ellipsis", whiteSpace: "nowrap" } as TextStyle,
  someLines: { display: "-webkit-box", maxWidth: "100%", overflow: "clip", WebkitBoxOrient: "vertical" } as object,
  selectable: { userSelect: "text" },
  unselectable: { userSelect: "none" },
  pressable: { cursor: "pointer" },
});
