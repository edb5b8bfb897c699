import { router } from "expo-router";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, makeStyles, radius, Text } from "@/ui";
import { destinations, isTab, tabs } from "./destinations";
import { NavLink } from "./nav-link";

export function TabBar({ route }: { route: string }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const currentTab = isTab(route) ? route : destinations.more.route;
  return (
    <View
      role={process.env.EXPO_OS === "web" ? "navigation" : "tablist"}
      aria-label="Main"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {tabs.map((tab) => {
        const current = tab.route === currentTab;
        const color = current ? "accent" : "dim";
        return (
          <NavLink
            key={tab.route}
            href={tab.href}
            current={current}
            onFollow={(href) => router.navigate(href)}
            feedback="fade"
            style={styles.tab}
          >
            <Icon icon={tab.icon} size={23} color={color} />
            <Text
              variant="tiny"
              color={color}
              weight={current ? "semibold" : "medium"}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {tab.label}
            </Text>
          </NavLink>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { flexDirection: "row", borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.background },
  tab: { flex: 1, minHeight: 56, alignItems: "center", justifyContent: "center", gap: 3, borderRadius: radius.md },
}));
