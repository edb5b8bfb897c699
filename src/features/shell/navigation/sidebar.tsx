import { useGlobalSearchParams } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Keyboard from "lucide-react-native/icons/keyboard";
import ListTodo from "lucide-react-native/icons/list-todo";
import Wind from "lucide-react-native/icons/wind";
import { useDeferredValue, useState } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { goTo } from "@/components/navigation/go-to";
import { useLiveQuery } from "@/runtime/use-live-query";
import { DENSE_TARGET, Icon, makeStyles, radius, space, TARGET, Text, Touchable, useDense } from "@/ui";
import { topKeywordNamesQuery, viewsQuery } from "@/core";
import { destinations, type Destination } from "./destinations";
import { KeyList } from "../keys/key-list";
import { NavLink } from "./nav-link";
import { OpenCount, TodayCount } from "./sidebar-counts";

const { tasks, today, upcoming, search, completed, keywords, insights, views, deleted, account, settings, help } =
  destinations;
const upper = [{ ...tasks, icon: ListTodo }, today, upcoming, search, completed, keywords, insights];
const lower = [deleted, account, settings, help];
const TOP_KEYWORDS = 5;

const keywordLink = (name: string) => ({
  route: `@${name}`,
  href: `/?keyword=${encodeURIComponent(name)}`,
  label: name,
  spoken: `@${name}`,
  icon: keywords.icon,
});

/** `viewId` is the saved view that is open, if one is. */
export function Sidebar({ route, viewId }: { route: string; viewId?: string }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The tasks get the first frame to themselves.
  const isDrawn = useDeferredValue(true, false);
  const saved = (useLiveQuery(viewsQuery).data ?? []).map(({ id, name }) => ({
    route: `views/${id}`,
    href: `/views/${id}`,
    label: name,
    icon: views.icon,
  }));
  const topKeywords = useLiveQuery(topKeywordNamesQuery(TOP_KEYWORDS), { enabled: isDrawn }).data ?? [];
  const { keyword = "" } = useGlobalSearchParams<{ keyword?: string }>();
  const showsKeyword = route === tasks.route && topKeywords.includes(keyword);
  const currentRoute = viewId ? `views/${viewId}` : showsKeyword ? `@${keyword}` : route;
  const linkStyle = useLinkStyle();

  const link = ({ href, label, icon, spoken = label, ...destination }: Destination & { spoken?: string }) => {
    const current = destination.route === currentRoute;
    return (
      <NavLink
        key={href}
        href={href}
        aria-label={spoken}
        current={current}
        onFollow={goTo}
        feedback={current ? "fade" : "tint"}
        style={[linkStyle, current && styles.current]}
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
        {href === tasks.href && <OpenCount />}
        {href === today.href && <TodayCount />}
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
              onFollow={goTo}
              style={[linkStyle, styles.section, route === views.route && styles.current]}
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
          {topKeywords.length > 0 && (
            <Text variant="caption" weight="semibold" color="dim" style={styles.heading}>
              Top keywords
            </Text>
          )}
          {topKeywords.map(keywordLink).map(link)}
          <View style={styles.spacer} />
          {lower.map(link)}
          {process.env.EXPO_OS === "web" && <KeysButton />}
        </ScrollView>
      )}
    </View>
  );
}

function useLinkStyle() {
  const styles = useStyles();
  return [styles.link, useDense() && styles.denseLink];
}

function KeysButton() {
  const styles = useStyles();
  const linkStyle = useLinkStyle();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Touchable aria-haspopup="dialog" onPress={() => setOpen(true)} style={linkStyle}>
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
  denseLink: { minHeight: DENSE_TARGET, borderRadius: radius.sm },
  heading: { marginTop: space.lg, marginBottom: space.xs, paddingHorizontal: space.md },
  current: { backgroundColor: colors.softAccent },
  label: { flex: 1, minWidth: 0, fontSize: 15 },
  section: { marginTop: space.sm },
  fill: { flex: 1 },
  spacer: { flexGrow: 1, minHeight: space.lg },
}));
