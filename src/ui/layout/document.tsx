import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect } from "react";
import { useTheme } from "../theme/theme";

/** Names the browser's tab; a phone has none. */
export function useDocumentTitle(_title: string): void {}

/** Matches what the system draws around the app to the theme. */
export function SystemChrome() {
  const { scheme, colors } = useTheme();
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors]);
  return <StatusBar style={scheme === "dark" ? "light" : "dark"} />;
}
