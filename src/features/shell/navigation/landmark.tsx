import { StyleSheet, type ViewProps } from "react-native";
import { PlainView } from "@/ui";

/**
 * The frame of a screen, which holds the focus while none of its controls does. In a browser `View` picks its element by
 * its role, so a change of role would rebuild the screen.
 */
export function Landmark({ style, ...props }: ViewProps & { role: "main" | "complementary" }) {
  return (
    <PlainView tabIndex={process.env.EXPO_OS === "web" ? -1 : undefined} {...props} style={[styles.frame, style]} />
  );
}

const styles = StyleSheet.create({ frame: { outlineWidth: 0, outlineStyle: "solid" } });
