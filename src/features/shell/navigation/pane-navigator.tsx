import { Stack } from "expo-router";
import { Activity, type ComponentProps } from "react";
import { View } from "react-native";
import { goBack } from "@/components/navigation/go-back";
import { makeStyles, PlacementContext, useWide } from "@/ui";
import { Landmark } from "./landmark";
import { TabsCoveredContext } from "./tabs-layout";

const TABS = "(tabs)";
const PANES = ["task/[id]", "paywall", "keyword-order"];

/** The stack for windows that can be wide: there, the editor or the paywall opens beside the screen that it came from. */
export function PaneNavigator() {
  return <Stack initialRouteName={TABS} layout={(props) => <Panes {...props} />} />;
}

type PanesProps = Parameters<NonNullable<ComponentProps<typeof Stack>["layout"]>>[0];

function Panes({ state, descriptors }: PanesProps) {
  const styles = useStyles();
  const wide = useWide();
  const names = state.routes.map((route) => route.name);
  const split = wide && PANES.includes(names[state.index] ?? "");
  const behind = split ? names.lastIndexOf(TABS) : -1;

  return (
    <View style={styles.row}>
      {state.routes.map(({ key, name }, index) => {
        const shown = index === state.index || index === behind;
        const beside = behind >= 0 && index > behind;
        const screen = descriptors[key]?.render();
        // A navigator forgets its state when its effects are cleaned up, so the tabs hide their screens themselves.
        return name === TABS ? (
          <View key={key} style={shown ? styles.fill : styles.hidden}>
            <TabsCoveredContext value={!shown}>{screen}</TabsCoveredContext>
          </View>
        ) : (
          <Activity key={key} mode={shown ? "visible" : "hidden"}>
            <Landmark role={beside ? "complementary" : "main"} style={beside ? styles.pane : styles.fill}>
              <PlacementContext value={{ beside, onBack: goBack }}>{screen}</PlacementContext>
            </Landmark>
          </Activity>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flex: 1, flexDirection: "row", backgroundColor: colors.background },
  fill: { flex: 1 },
  hidden: { display: "none" },
  pane: { width: "32%", minWidth: 360, maxWidth: 480, borderLeftWidth: 1, borderColor: colors.line },
}));
