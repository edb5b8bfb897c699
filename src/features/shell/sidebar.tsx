import { router, useSegments } from "expo-router";
import ListTodo from "lucide-react-native/icons/list-todo";
import Wind from "lucide-react-native/icons/wind";
import { useEffect, useRef } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, makeStyles, radius, space, TARGET, Text } from "@/ui";
import { destinations, type Destination } from "./destinations";
import { NavLink } from "./nav-link";

const { tasks, upcoming, search, completed, keywords, insights, views, deleted, account, settings } = destinations;
const upper = [{ ...tasks, icon: ListTodo }, upcoming, search, completed, keywords, insights, views];
const lower = [deleted, account, settings];

export function Sidebar({ route }: { route: string }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const follow = useFollowAfterClosingPane();

  const link = ({ href, label, icon, ...destination }: Destination) => {
    const current = destination.route === route;
    return (
      <NavLink
        key={href}
        href={href}
        current={current}
        onFollow={follow}
        feedback={current ? "fade" : "tint"}
        style={[styles.link, current && styles.current]}
      >
        <Icon icon={icon} size={18} color={current ? "accent" : "dim"} />
        <Text weight={current ? "semibold" : "regular"} color={current ? "accent" : "text"} style={styles.label}>
          {label}
        </Text>
      </NavLink>
    );
  };

  return (
    <View
      role="navigation"
      aria-label="Main"
      style={[styles.sidebar, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <Icon icon={Wind} size={22} color="accent" strokeWidth={2.2} />
          <Text variant="heading" color="accent">
            Updraft
          </Text>
        </View>
        {upper.map(link)}
        <View style={styles.spacer} />
        {lower.map(link)}
      </ScrollView>
    </View>
  );
}

/** Closing the pane and changing screen in one step would drop the screen that is left from the browser's history. */
function useFollowAfterClosingPane(): (href: string) => void {
  const paneOpen = useSegments()[0] !== "(tabs)";
  const waiting = useRef<string>(null);
  useEffect(() => {
    const href = waiting.current;
    if (paneOpen || !href) return;
    waiting.current = null;
    setTimeout(() => router.navigate(href));
  }, [paneOpen]);
  return (href) => {
    if (!paneOpen) return router.navigate(href);
    waiting.current = href;
    router.dismissAll();
  };
}

const useStyles = makeStyles(({ colors }) => ({
  sidebar: { width: 224, borderRightWidth: 1, borderColor: colors.line, backgroundColor: colors.background },
  content: { flexGrow: 1, padding: space.md, paddingTop: space.gutter },
  brand: {
    minHeight: TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: 10,
    marginBottom: space.sm,
  },
  link: {
    minHeight: TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  current: { backgroundColor: colors.softAccent },
  label: { flex: 1, fontSize: 15 },
  spacer: { flexGrow: 1, minHeight: space.lg },
}));
