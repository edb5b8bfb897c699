import { View, type ViewProps } from "react-native";
import { Heading } from "../controls/text";
import { makeStyles, radius, space } from "../theme/theme";

export function Card({ title, children, style, ...props }: ViewProps & { title?: string }) {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.card, style]}>
      {!!title && <SectionTitle>{title}</SectionTitle>}
      {children}
    </View>
  );
}

export function SectionTitle({ children }: { children: string }) {
  return (
    <Heading variant="caption" weight="semibold" color="dim">
      {children}
    </Heading>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
