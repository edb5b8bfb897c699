import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useEffect, useState, type ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";
import { Button } from "../controls/button";
import { Icon, type Glyph } from "../controls/icon";
import { Text } from "../controls/text";
import { makeStyles, radius, space, useTheme } from "../theme/theme";
import { useCramped } from "./keyboard";

interface EmptyProps {
  icon?: Glyph;
  title?: string;
  /** What to do next. */
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

export function Empty({ icon, title, message, children }: EmptyProps) {
  const styles = useStyles();
  const isCramped = useCramped();
  return (
    <View style={[styles.state, isCramped && styles.cramped]}>
      {icon && !isCramped && (
        <View style={styles.badge}>
          <Icon icon={icon} size={28} color="accent" />
        </View>
      )}
      {!!title && (
        <Text variant="heading" center>
          {title}
        </Text>
      )}
      <Text color="dim" center style={styles.message}>
        {message}
      </Text>
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const SPINNER_DELAY_MS = 300;

/** Blank at first, so that a quick load never flashes a spinner. */
export function Loading({ label = "Loading" }: { label?: string }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return <View style={styles.state}>{slow && <ActivityIndicator aria-label={label} color={colors.accent} />}</View>;
}

interface FailedProps {
  title?: string;
  message: string;
  onRetry?: () => void;
  children?: ReactNode;
}

export function Failed({ title = "Something went wrong", message, onRetry, children }: FailedProps) {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.fill}>
      <Empty icon={CircleAlert} title={title} message={message}>
        {onRetry && <Button label="Try again" onPress={onRetry} />}
        {children}
      </Empty>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flexGrow: 1 },
  state: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.sm, padding: space.xxl },
  cramped: { paddingVertical: space.sm },
  badge: { padding: space.lg, marginBottom: space.sm, borderRadius: radius.pill, backgroundColor: colors.softAccent },
  message: { maxWidth: 340 },
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: space.sm, marginTop: space.md },
}));
