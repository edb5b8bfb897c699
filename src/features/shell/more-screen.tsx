import { router } from "expo-router";
import Sparkles from "lucide-react-native/icons/sparkles";
import { ListRow, ListSection, Screen } from "@/ui";
import { destinations, type Destination } from "./navigation/destinations";

const { search, views, completed, insights, deleted, account, settings, help } = destinations;
const paywall = { href: "/paywall", label: "Updraft Pro", icon: Sparkles };

const row = ({ href, label, icon }: Omit<Destination, "route">) => (
  <ListRow key={href} title={label} icon={icon} chevron onPress={() => router.navigate(href)} />
);

export function MoreScreen() {
  return (
    <Screen title="More" scroll>
      <ListSection>{[search, views, completed, insights, deleted].map(row)}</ListSection>
      <ListSection>{[paywall, account, settings, help].map(row)}</ListSection>
    </Screen>
  );
}
