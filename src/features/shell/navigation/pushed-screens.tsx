import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ScreenStack, ScreenStackItem } from "react-native-screens";
import { makeStyles } from "@/ui";

interface PushedScreen {
  key: string;
  content: ReactNode;
  onDismissed?: () => void;
}

/** Lays screens over `children` on a native stack, which gives them the system's transitions and iOS's swipe back. */
export function PushedScreens({ screens, children }: { screens: PushedScreen[]; children: ReactNode }) {
  const styles = useStyles();
  const stack: PushedScreen[] = [{ key: "base", content: children }, ...screens];
  return (
    <ScreenStack style={styles.stack}>
      {stack.map(({ key, content, onDismissed }, depth) => (
        <ScreenStackItem
          // A native stack cannot reorder its screens, so one that changes depth is a new screen.
          key={`${depth} ${key}`}
          screenId={key}
          activityState={2}
          aria-hidden={depth < screens.length}
          headerConfig={{ hidden: true }}
          nativeBackButtonDismissalEnabled={false}
          onDismissed={onDismissed}
          style={StyleSheet.absoluteFill}
          contentStyle={styles.content}
        >
          {content}
        </ScreenStackItem>
      ))}
    </ScreenStack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stack: { flex: 1 },
  content: { backgroundColor: colors.background },
}));
