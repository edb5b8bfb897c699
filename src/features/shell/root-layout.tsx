import { UiProvider } from "@/ui";
import { RootNavigator } from "./root-navigator";

export function RootLayout() {
  return (
    <UiProvider theme="system">
      <RootNavigator />
    </UiProvider>
  );
}
