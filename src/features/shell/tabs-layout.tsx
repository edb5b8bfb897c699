import { Navigator, router, TabRouter } from "expo-router";
import { Activity, createContext, use, useState } from "react";
import { View } from "react-native";
import { makeStyles, PlacementContext, useWide } from "@/ui";
import { destinations, isTab } from "./destinations";
import { NavigatorContent } from "./navigator-content";
import { Sidebar } from "./sidebar";
import { TabBar } from "./tab-bar";

/** Whether another screen fills the window in front of the tabs. */
export const TabsCoveredContext = createContext(false);

// A browser retraces every step. Android's Back would then need as many presses to leave the app.
const ROUTER_OPTIONS = { backBehavior: process.env.EXPO_OS === "web" ? "fullHistory" : "history" } as const;

/** Expo's `Tabs` has the same router, with headers, animations and a bar that this app has no use for. */
export function TabsLayout() {
  return (
    <Navigator router={TabRouter} routerOptions={ROUTER_OPTIONS}>
      <NavigatorContent>
        <Tabs />
      </NavigatorContent>
    </Navigator>
  );
}

/** A screen that is out of sight keeps its state but runs no effects, so its queries cost nothing. */
function Tabs() {
  const styles = useStyles();
  const wide = useWide();
  const covered = use(TabsCoveredContext);
  const { state, descriptors } = Navigator.useContext();
  const { name: route = destinations.tasks.route, params } = state.routes[state.index] ?? {};
  const viewId = route === "views/[id]" ? (params as { id?: string } | undefined)?.id : undefined;
  const [visited, setVisited] = useState([route]);
  if (!visited.includes(route)) setVisited([...visited, route]);

  const screens = state.routes
    .filter(({ name }) => visited.includes(name))
    .map(({ key, name }) => {
      const shown = name === route && !covered;
      return (
        <View key={key} role="main" style={shown ? styles.screen : styles.hidden}>
          <Activity mode={shown ? "visible" : "hidden"}>
            <PlacementContext value={wide ? BESIDE_SIDEBAR : isTab(name) ? A_TAB : UNDER_MORE}>
              {descriptors[key]?.render()}
            </PlacementContext>
          </Activity>
        </View>
      );
    });
  return (
    <View style={[styles.tabs, wide && styles.wide]}>
      {wide && <Sidebar route={route} viewId={viewId} />}
      {screens}
      {!wide && <TabBar route={route} />}
    </View>
  );
}

function backToMore() {
  if (router.canGoBack()) router.back();
  else router.navigate(destinations.more.href);
}

const BESIDE_SIDEBAR = {};
const A_TAB = { aboveTabs: true };
const UNDER_MORE = { aboveTabs: true, onBack: backToMore };

const useStyles = makeStyles(({ colors }) => ({
  tabs: { flex: 1, backgroundColor: colors.background },
  wide: { flexDirection: "row" },
  screen: { flex: 1, overflow: "hidden" },
  hidden: { display: "none" },
}));
