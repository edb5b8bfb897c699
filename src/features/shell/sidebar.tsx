import { router, useSegments } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Keyboard from "lucide-react-native/icons/keyboard";
import ListTodo from "lucide-react-native/icons/list-todo";
import Wind from "lucide-react-native/icons/wind";
import { useDeferredValue, useEffect, useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLiveQuery } from "@/runtime/use-live-query";
import { Icon, makeStyles, radius, space, TARGET, Text, Touchable } from "@/ui";
import { viewsQuery } from "@/core";
import { destinations, type Destination } from "./destinations";
import { KeyList } from "./key-list";
import { NavLink } from "./nav-link";

const { tasks, today, upcoming, search, completed, keywords, insights, views, deleted, account, settings } =
  destinations;
const upper = [{ ...tasks, icon: ListTodo }, today, upcoming, search, completed, keywords, insights];
const lower = [deleted, account, settings];

/** `viewId` is the saved view that is open, if one is. */
export function Sidebar({ route, viewId }: { route: string; viewId?: string }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const follow = useFollowAfterClosingPane();
  // The tasks get the first frame to themselves.
  const isDrawn = useDeferredValue(true, false);
  const saved = (useLiveQuery(viewsQuery).data ?? []).map(({ id, name }) => ({
    route: `views/${id}`,
    href: `/views/${id}`,
    label: name,
    icon: views.icon,
  }));

  const link = ({ href, label, icon, ...destination }: Destination) => {
    const current = destination.route === (viewId ? `views/${viewId}` : route);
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
        <Text
          weight={current ? "semibold" : "regular"}
          color={current ? "accent" : "text"}
          numberOfLines={2}
          style={styles.label}
        >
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
      {isDrawn && (
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.brand}>
            <Icon icon={Wind} size={22} color="accent" strokeWidth={2.2} />
            <Text variant="heading" color="accent">
              Updraft
            </Text>
          </View>
          {upper.map(link)}
          {saved.length === 0 ? (
            link(views)
          ) : (
            <NavLink
              href={views.href}
              current={route === views.route}
              onFollow={follow}
              style={[styles.link, styles.section, route === views.route && styles.current]}
            >
              <Text
                variant="caption"
                weight="semibold"
                color={route === views.route ? "accent" : "dim"}
                style={styles.fill}
              >
                {views.label}
              </Text>
              <Icon icon={ChevronRight} size={14} />
            </NavLink>
          )}
          {saved.map(link)}
          <View style={styles.spacer} />
          {lower.map(link)}
          {process.env.EXPO_OS === "web" && <KeysButton />}
        </ScrollView>
      )}
    </View>
  );
}

function KeysButton() {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Touchable aria-haspopup="dialog" onPress={() => setOpen(true)} style={styles.link}>
        <Icon icon={Keyboard} size={18} />
        <Text style={styles.label}>Shortcuts</Text>
        <Text aria-hidden variant="caption" weight="medium" color="dim">
          ?
        </Text>
      </Touchable>
      {isOpen && <KeyList onClose={() => setOpen(false)} />}
    </>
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
  section: { marginTop: space.sm },
  fill: { flex: 1 },
  spacer: { flexGrow: 1, minHeight: space.lg },
}));
