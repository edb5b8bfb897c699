import type { Ref } from "react";
import { StyleSheet, type Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { PlainText } from "./plain";
import { makeStyles, typography, type ColorName } from "../theme/theme";

export interface TextProps extends NativeTextProps {
  /** `inherit` is for a span inside another Text: it keeps that text's size and colour. */
  variant?: keyof typeof typography | "inherit";
  color?: ColorName;
  weight?: keyof typeof weights;
  /** Digits of equal width, for figures that line up or change in place. */
  numeric?: boolean;
  center?: boolean;
  ref?: Ref<NativeText>;
}

export function Text({ variant = "body", color, weight, numeric, center, style, ...props }: TextProps) {
  const inks = useInks();
  const inherits = variant === "inherit";
  return (
    <PlainText
      {...(process.env.EXPO_OS === "web" && !inherits && { dir: "auto" })}
      {...props}
      style={[
        !inherits && variants[variant],
        (color || !inherits) && inks[color ?? "text"],
        weight && weights[weight],
        numeric && styles.numeric,
        center && styles.center,
        style,
      ]}
    />
  );
}

/** A heading that screen readers can jump to. Level 1 is the screen's title. */
export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 | 3 }) {
  return <Text role="heading" aria-level={level} variant={level === 1 ? "title" : "heading"} {...props} />;
}

const useInks = makeStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

const variants = StyleSheet.create(typography);

const weights = StyleSheet.create({
  regular: { fontWeight: "400" },
  medium: { fontWeight: "500" },
  semibold: { fontWeight: "600" },
  bold: { fontWeight: "700" },
});

const styles = StyleSheet.create({
  numeric: { fontVariant: ["tabular-nums"] },
  center: { textAlign: "center" },
});
