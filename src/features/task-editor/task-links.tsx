import ExternalLink from "lucide-react-native/icons/external-link";
import Mail from "lucide-react-native/icons/mail";
import { StyleSheet, View } from "react-native";
import { openLink } from "@/components/task-row/token-text";
import { shownLinks } from "@/core/domain/text/shown-links";
import { Chip, space } from "@/ui";

const MOST = 20;

/** The links in a task's title. Inside a field a tap has to place the caret, so they open from here. */
export function TaskLinks({ text }: { text: string }) {
  const links = [...new Map(shownLinks(text).map(({ url, label }) => [url, label]))].slice(0, MOST);
  if (links.length === 0) return null;
  return (
    <View style={styles.links}>
      {links.map(([url, label]) => {
        const icon = /^mailto:/i.test(url) ? Mail : ExternalLink;
        return (
          <Chip
            key={url}
            tone="neutral"
            icon={icon}
            label={label}
            aria-label={`Open ${label}`}
            onPress={() => openLink(url)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ links: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm } });
