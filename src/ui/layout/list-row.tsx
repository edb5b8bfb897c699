import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Children, type ReactNode } from "react";
import { View } from "react-native";
import { SectionTitle } from "./card";
import { Icon, type Glyph } from "../controls/icon";
import { Text } from "../controls/text";
import { makeStyles, radius, space } from "../theme/theme";
import { Touchable, type TouchableProps } from "../controls/touchable";

export interface ListRowProps extends Omit<TouchableProps, "children"> {
  title: string;
  subtitle?: string;
  /** Dim text at the far edge, such as the current choice. */
  value?: string;
  icon?: Glyph;
  /** A control at the far edge. It lies outside the row's own press area. */
  trailing?: ReactNode;
  /** Says that pressing leads to another screen. */
  chevron?: boolean;
  destructive?: boolean;
}

export function ListRow({ title, subtitle, value, icon, trailing, chevron, destructive, ...press }: ListRowProps) {
  const styles = useStyles();
  const body = (
    <>
      {icon && <Icon icon={icon} color={destructive ? "danger" : "accent"} />}
      <View style={styles.words}>
        <Text color={destructive ? "danger" : "text"}>{title}</Text>
        {!!subtitle && (
          <Text variant="caption" color="dim">
            {subtitle}
          </Text>
        )}
      </View>
      {!!value && (
        <Text variant="label" weight="regular" color="dim" style={styles.value}>
          {value}
        </Text>
      )}
      {chevron && <Icon icon={ChevronRight} size={18} />}
    </>
  );
  return (
    <View style={styles.row}>
      {press.onPress ? (
        <Touchable {...press} style={[styles.body, press.style]}>
          {body}
        </Touchable>
      ) : (
        <View style={[styles.body, press.style]}>{body}</View>
      )}
      {!!trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

/** Rows in one card, with a line between each. */
export function ListSection({ title, note, children }: { title?: string; note?: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {!!title && <SectionTitle>{title}</SectionTitle>}
      <View style={styles.group}>
        <View style={styles.hideFirstLine}>
          {Children.map(children, (child) => child && <View style={styles.divided}>{child}</View>)}
        </View>
      </View>
      {!!note && (
        <Text variant="caption" color="dim">
          {note}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: "row", alignItems: "center" },
  body: {
    flex: 1,
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  words: { flex: 1 },
  value: { maxWidth: "50%", textAlign: "right" },
  trailing: { flexDirection: "row", alignItems: "center", paddingRight: space.md },
  section: { gap: space.sm },
  group: {
    overflow: "hidden",
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  hideFirstLine: { marginTop: -1 },
  divided: { borderTopWidth: 1, borderColor: colors.line },
}));
