import { SplashScreen } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { RowToolsProvider } from "@/components/task-row/row-tools";
import { SelectionProvider } from "@/components/lists/selection";
import { OpenTaskIdContext, useAddressedTaskId } from "@/components/navigation/use-open-task";
import { startMonitoring } from "@/runtime/monitoring";
import { ServicesProvider } from "@/runtime/provider";
import { useSettings } from "@/runtime/use-live-query";
import { RepairContext, useStartup } from "@/runtime/use-startup";
import { ScreenBarContext, UiProvider } from "@/ui";
import { AppKeys } from "./keys/app-keys";
import { DamageNotice } from "./damage-notice";
import { ErrorBoundary } from "./error-boundary";
import { NavigationWatcher } from "./navigation/navigation-watcher";
import { RootNavigator } from "./navigation/root-navigator";
import { SelectionBar } from "./selection-bar";
import { StartupScreen } from "./startup-screen";
import { UpdateOffer } from "./update-offer";
import { useFirstVisit } from "./use-first-visit";

startMonitoring();
void SplashScreen.preventAutoHideAsync();

/** `children` are the features' own watchers, which run beside every screen. */
export function RootLayout({ children }: { children: ReactNode }) {
  const startup = useStartup();
  const typedEarly = useFirstVisit(startup.stage);
  const opening = startup.stage === "opening";
  useEffect(() => {
    if (!opening) SplashScreen.hide();
  }, [opening]);

  if (startup.stage !== "ready") {
    return (
      <UiProvider theme="system">
        <StartupScreen startup={startup} typedEarly={typedEarly} />
      </UiProvider>
    );
  }
  return (
    <ServicesProvider services={startup.services}>
      <RepairContext value={startup.repair}>
        <OpenTaskProvider>
          <App>{children}</App>
        </OpenTaskProvider>
      </RepairContext>
    </ServicesProvider>
  );
}

function OpenTaskProvider({ children }: { children: ReactNode }) {
  return <OpenTaskIdContext value={useAddressedTaskId()}>{children}</OpenTaskIdContext>;
}

const selectionBar = <SelectionBar />;

function App({ children }: { children: ReactNode }) {
  return (
    <UiProvider theme={useSettings().theme}>
      <ErrorBoundary>
        <SelectionProvider>
          <ScreenBarContext value={selectionBar}>
            <RowToolsProvider>
              <RootNavigator />
            </RowToolsProvider>
          </ScreenBarContext>
          {process.env.EXPO_OS === "web" && <AppKeys />}
        </SelectionProvider>
      </ErrorBoundary>
      <NavigationWatcher />
      <UpdateOffer />
      <DamageNotice />
      {children}
    </UiProvider>
  );
}
