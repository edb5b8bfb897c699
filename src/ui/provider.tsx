import type { ReactNode } from "react";
import { DialogProvider } from "./dialog";
import { SystemChrome } from "./document";
import { InputRoot } from "./keyboard";
import { ThemeProvider, type ThemePreference } from "./theme";
import { ToastProvider } from "./toast";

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
