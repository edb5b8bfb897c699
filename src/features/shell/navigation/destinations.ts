import AtSign from "lucide-react-native/icons/at-sign";
import Bookmark from "lucide-react-native/icons/bookmark";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import ChartColumn from "lucide-react-native/icons/chart-column";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleUser from "lucide-react-native/icons/circle-user";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import Menu from "lucide-react-native/icons/menu";
import Search from "lucide-react-native/icons/search";
import Settings from "lucide-react-native/icons/settings";
import Star from "lucide-react-native/icons/star";
import Trash from "lucide-react-native/icons/trash";
import Wind from "lucide-react-native/icons/wind";
import type { Glyph } from "@/ui";

export interface Destination {
  /** The route's name inside `app/(tabs)`. */
  route: string;
  href: string;
  label: string;
  icon: Glyph;
}

const at = (name: string, label: string, icon: Glyph): Destination => ({ route: name, href: `/${name}`, label, icon });

export const destinations = {
  tasks: { route: "index", href: "/", label: "Tasks", icon: Wind },
  today: at("today", "Today", Star),
  upcoming: at("upcoming", "Upcoming", CalendarDays),
  search: at("search", "Search", Search),
  keywords: at("keywords", "Keywords", AtSign),
  more: at("more", "More", Menu),
  views: { route: "views/index", href: "/views", label: "Saved views", icon: Bookmark },
  completed: at("completed", "Completed", CircleCheck),
  insights: at("insights", "Insights", ChartColumn),
  deleted: at("deleted", "Recently deleted", Trash),
  account: at("account", "Account", CircleUser),
  settings: at("settings", "Settings", Settings),
  help: at("help", "Help", LifeBuoy),
} satisfies Record<string, Destination>;

const { tasks, today, upcoming, keywords, more } = destinations;

export const tabs: readonly Destination[] = [tasks, today, upcoming, keywords, more];

export const isTab = (route: string): boolean => tabs.some((tab) => tab.route === route);
