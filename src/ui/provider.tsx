import type { ReactNode } from "react";
import { DialogProvider } from "./overlays/dialog";
import { SystemChrome } from "./layout/document";
import { InputRoot } from "./layout/keyboard";
import { ThemeProvider, type ThemePreference } from "./theme/theme";
import { ToastProvider } from "./overlays/toast";

export function UiProvider({ theme, children }: { theme: ThemePreference; children: ReactNode }) {
  return (
    <ThemeProvider preference={theme}>
      <SystemChrome />
      <InputRoot>
        <ToastProvider>
          <DialogProvider>{children}</DialogProvider>
        </ToastProvider>
      </InputRoot>
    </ThemeProvider>
  );
}
