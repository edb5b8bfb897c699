import { Navigator } from "expo-router";
import type { ReactNode } from "react";

/** Goes directly inside a `Navigator`, and holds no state: NavigationContent throws if it renders when that has not. */
export function NavigatorContent({ children }: { children: ReactNode }) {
  "use no memo";
  const { NavigationContent } = Navigator.useContext();
  return <NavigationContent>{children}</NavigationContent>;
}
