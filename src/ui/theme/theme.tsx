import { createContext, use, useEffect, type ReactNode } from "react";
import { Appearance, StyleSheet, useWindowDimensions, type TextStyle } from "react-native";
import { useStore } from "@/use-store";
import { hasMouse } from "./mouse";

const lightColors = {
  background: "#fbfaf8",
  card: "#ffffff",
  line: "#e9e6e1",
  /** The edge of a control, which must stand out more than a dividing line. */
  outline: "#8a939c",
  text: "#17212b",
  dim: "#5f6b76",
  accent: "#0b6e75",
  softAccent: "#e3f1f1",
  onAccent: "#ffffff",
  /** One hue that fades with elevation, so that warm colours are left to mean time. */
  elevationHigh: "#17727a",
  elevationMiddle: "#3f7079",
  elevationLow: "#5c6b80",
  /** Today, and warnings. */
  attention: "#945700",
  softAttention: "#faf0dc",
  /** Overdue dates, errors and destructive actions. */
  danger: "#c02630",
  softDanger: "#fcebec",
  toast: "#222d38",
  onToast: "#f4f6f8",
  toastAccent: "#8adde2",
  hover: "#17212b0a",
  pressed: "#17212b17",
  scrim: "#11171d66",
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  background: "#11171d",
  card: "#1a222a",
  line: "#26303a",
  outline: "#6b7885",
  text: "#e9eef2",
  dim: "#97a3ae",
  accent: "#5cc8cf",
  softAccent: "#16333a",
  onAccent: "#0a2024",
  elevationHigh: "#66b8bf",
  elevationMiddle: "#7aabb3",
  elevationLow: "#8f9fb8",
  attention: "#f0bd5e",
  softAttention: "#2a261c",
  danger: "#ff8a8f",
  softDanger: "#3a1f24",
  toast: "#2f3b47",
  onToast: "#f4f6f8",
  toastAccent: "#8adde2",
  hover: "#e9eef20d",
  pressed: "#e9eef21c",
  scrim: "#000000a0",
};

export type Scheme = "light" | "dark";
export type ThemePreference = Scheme | "system";

export interface Theme {
  scheme: Scheme;
  colors: Colors;
  /** A `boxShadow` for what floats: sheets, menus, a lifted row. */
  shadow: string;
}

const themes: Record<Scheme, Theme> = {
  light: { scheme: "light", colors: lightColors, shadow: "0 8px 28px #17212b24, 0 1px 3px #17212b1a" },
  dark: { scheme: "dark", colors: darkColors, shadow: "0 8px 28px #00000080, 0 0 0 1px #26303a" },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;
export const radius = { sm: 8, md: 12, lg: 16, pill: 999 } as const;
/** The smallest side of anything that can be tapped. */
export const TARGET = 44;
/** The height of a row that a mouse points at. */
export const DENSE_TARGET = 34;
export const MAX_CONTENT_WIDTH = 760;
/** For the part of a wrapping row that takes the spare room. With `flexShrink` too, Yoga would squeeze it and never wrap. */
export const fillsLine = { flexGrow: 1, maxWidth: "100%" } as const;

const fontFamily = process.env.EXPO_OS === "web" ? "Inter Variable, system-ui, sans-serif" : "Inter";

export const typography = {
  title: { fontFamily, fontSize: 28, lineHeight: 34, fontWeight: "700", letterSpacing: -0.6 },
  heading: { fontFamily, fontSize: 19, lineHeight: 25, fontWeight: "700", letterSpacing: -0.3 },
  body: { fontFamily, fontSize: 16, lineHeight: 22, fontWeight: "400", letterSpacing: -0.1 },
  label: { fontFamily, fontSize: 14, lineHeight: 20, fontWeight: "500" },
  caption: { fontFamily, fontSize: 13, lineHeight: 18, fontWeight: "400" },
  tiny: { fontFamily, fontSize: 11, lineHeight: 14, fontWeight: "500" },
} as const satisfies Record<string, TextStyle>;

export function elevationColor(elevation: number): ColorName {
  if (elevation >= 7) return "elevationHigh";
  return elevation >= 4 ? "elevationMiddle" : "elevationLow";
}

const ThemeContext = createContext(themes.light);

function watchAppearance(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

export function ThemeProvider({ preference, children }: { preference: ThemePreference; children: ReactNode }) {
  // Not useColorScheme, which on the web misses a change that comes while the app is starting.
  const system = useStore(watchAppearance, Appearance.getColorScheme) === "dark" ? "dark" : "light";
  // What the system draws for the app, such as pickers and the share sheet, follows the choice too.
  useEffect(() => {
    if (process.env.EXPO_OS !== "web") Appearance.setColorScheme(preference === "system" ? "unspecified" : preference);
  }, [preference]);
  return <ThemeContext value={themes[preference === "system" ? system : preference]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a style sheet once for each theme, and returns the hook that picks the current one. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(build: (theme: Theme) => T): () => T {
  const sheets: Partial<Record<Scheme, T>> = {};
  const sheetFor = (theme: Theme) => (sheets[theme.scheme] ??= StyleSheet.create(build(theme)));
  return function useStyles() {
    "use no memo"; // The compiler would lift this hook away from the sheets that it closes over.
    return sheetFor(useTheme());
  };
}

/** Whether the window has room for the sidebar, a list and the editor side by side. */
export function useWide(): boolean {
  return useWindowDimensions().width >= 960;
}

/** Whether rows may be set close: a wide window with a mouse, which needs less room than a thumb. */
export function useDense(): boolean {
  return useWide() && hasMouse();
}
