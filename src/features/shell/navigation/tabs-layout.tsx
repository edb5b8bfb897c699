import { router } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import { Activity, createContext, use, useState, type ComponentProps } from "react";
import { View } from "react-native";
import { goBackOr } from "@/components/navigation/go-back";
import { makeStyles, PlacementContext, useWide } from "@/ui";
import { destinations, isTab } from "./destinations";
import { Landmark } from "./landmark";
import { PushedScreens } from "./pushed-screens";
import { Sidebar } from "./sidebar";
import { TabBar } from "./tab-bar";
import { type ListParams, withListsInHistory } from "./tab-history";
import { useAndroidBack } from "./use-android-back";

/** Whether another screen fills the window in front of the tabs. */
export const TabsCoveredContext = createContext(false);

const IS_WEB = process.env.EXPO_OS === "web";

type FrameProps = Parameters<NonNullable<ComponentProps<typeof Tabs>["layout"]>>[0];
type Route = FrameProps["state"]["routes"][number];

export function TabsLayout() {
  // A browser retraces every step. A phone's history holds each screen once, as a stack needs.
  return (
    <Tabs
      backBehavior={IS_WEB ? "fullHistory" : "history"}
      UNSTABLE_router={IS_WEB ? withListsInHistory : undefined}
      layout={(props) => <Frame {...props} />}
    />
  );
}

/** The tab that was open last, followed by the screens opened since. */
function stackOf({ routes, history, index }: FrameProps["state"]): Route[] {
  const more = routes.filter(({ name }) => name === destinations.more.route);
  const earlier = history.flatMap((entry) => routes.filter(({ key }, place) => key === entry.key && place !== index));
  // After a `replace`, the history may lack the screen that is open.
  const opened = [...more, ...earlier, ...routes.slice(index, index + 1)];
  return opened.slice(opened.map(({ name }) => isTab(name)).lastIndexOf(true));
}

/** A screen that is out of sight keeps its state but runs no effects, so its queries cost nothing. */
function Frame({ state, descriptors }: FrameProps) {
  const styles = useStyles();
  const wide = useWide();
  const covered = use(TabsCoveredContext);
  const { name: route = destinations.tasks.route, params } = state.routes[state.index] ?? {};
  const { id, keyword, tag }: ListParams = params ?? {};
  useAndroidBack(route, !!(keyword ?? tag));

  const isStacked = !IS_WEB && !wide;
  const stack = isStacked ? stackOf(state) : [];
  const base = stack[0]?.name ?? route;
  const [visited, setVisited] = useState([base]);
  if (!visited.includes(base)) setVisited([...visited, base]);

  const screen = ({ key, name }: Route, shown: boolean) => (
    <Landmark key={key} role="main" style={shown ? styles.screen : styles.hidden}>
      <Activity mode={shown ? "visible" : "hidden"}>
        <PlacementContext value={wide ? BESIDE_SIDEBAR : isTab(name) ? A_TAB : UNDER_MORE}>
          {descriptors[key]?.render()}
        </PlacementContext>
      </Activity>
    </Landmark>
  );
  const screens = state.routes
    .filter(({ name }) => visited.includes(name) && (!isStacked || isTab(name)))
    .map((each) => screen(each, each.name === base && !covered));
  const pushed = stack.slice(1).map((each) => ({
    key: each.key,
    content: screen(each, !covered),
    // The native stack also reports a screen that the app itself has closed.
    onDismissed: () => descriptors[each.key]?.navigation.isFocused() && backToMore(),
  }));

  return (
    <View style={[styles.tabs, wide && styles.wide]}>
      {wide && <Sidebar route={route} viewId={route === "views/[id]" ? id : undefined} />}
      {IS_WEB ? screens : <PushedScreens screens={pushed}>{screens}</PushedScreens>}
      {!wide && <TabBar route={route} />}
    </View>
  );
}

function backToMore() {
  goBackOr(() => router.navigate(destinations.more.href));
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
