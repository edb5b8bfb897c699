import { router } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import { useNavigationState } from "expo-router/react-navigation";
import { Activity, createContext, use, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { PlacementContext, useTheme, useWide } from "@/ui";
import { destinations, isTab } from "./destinations";
import { Sidebar } from "./sidebar";
import { TabBar } from "./tab-bar";

/** Whether another screen fills the window in front of the tabs. */
export const TabsCoveredContext = createContext(false);

export function TabsLayout() {
  const wide = useWide();
  const { colors } = useTheme();
  return (
    <Tabs
      // A browser retraces every step. Android's Back would then need as many presses to leave the app.
      backBehavior={process.env.EXPO_OS === "web" ? "fullHistory" : "history"}
      screenOptions={{
        headerShown: false,
        tabBarPosition: wide ? "left" : "bottom",
        sceneStyle: { backgroundColor: colors.background },
      }}
      screenLayout={({ route, children }) => <TabScene route={route.name}>{children}</TabScene>}
      tabBar={({ state }) => {
        const { name: route = destinations.tasks.route, params } = state.routes[state.index] ?? {};
        const viewId = route === "views/[id]" ? (params as { id?: string } | undefined)?.id : undefined;
        return wide ? <Sidebar route={route} viewId={viewId} /> : <TabBar route={route} />;
      }}
    />
  );
}

/** A screen that is out of sight keeps its state but runs no effects, so its queries cost nothing. */
function TabScene({ route, children }: { route: string; children: ReactNode }) {
  const wide = useWide();
  const covered = use(TabsCoveredContext);
  const current = useNavigationState((state) => state.routes[state.index]?.name === route);
  const onBack = wide || isTab(route) ? undefined : backToMore;
  return (
    <Activity mode={current && !covered ? "visible" : "hidden"}>
      <View role="main" style={styles.fill}>
        <PlacementContext value={{ aboveTabs: !wide, onBack }}>{children}</PlacementContext>
      </View>
    </Activity>
  );
}

function backToMore() {
  if (router.canGoBack()) router.back();
  else router.navigate(destinations.more.href);
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
