import { router } from "expo-router";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";
import { useCommand } from "@/components/commands/use-command";
import { useWorkspace } from "@/runtime/provider";
import { useLiveQuery } from "@/runtime/use-live-query";
import { useWorkspaceState } from "@/runtime/use-workspace-state";
import { Button, IconButton, makeStyles, radius, space, Text, useToast } from "@/ui";
import { isReadyForQuickStart, localValueQuery, QUICK_START_OFFERED, setLocalValue } from "@/core";

/** Stays above the list until it is answered, once, either way. */
export function QuickStartOffer() {
  const styles = useStyles();
  const workspace = useWorkspace();
  const toast = useToast();
  const { explain } = useCommand();
  const isReady = useWorkspaceState(({ database }) => isReadyForQuickStart(database.keywords));
  const { data: wasOffered = true } = useLiveQuery(localValueQuery(QUICK_START_OFFERED), { enabled: isReady });
  if (!isReady || wasOffered) return null;

  const close = () =>
    void setLocalValue(workspace, QUICK_START_OFFERED, true).catch((error) => toast.error(explain(error)));
  const start = () => {
    close();
    router.push("/keyword-order");
  };
  return (
    <View style={styles.offer}>
      <Text variant="label" weight="regular" style={styles.words}>
        Which keywords matter most?
      </Text>
      <Button variant="plain" label="Put in order" onPress={start} style={styles.start} />
      <IconButton label="No thanks" icon={X} size={16} onPress={close} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  offer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    marginHorizontal: space.lg,
    marginBottom: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 120, paddingVertical: space.sm, paddingLeft: space.md },
  start: { paddingHorizontal: space.sm },
}));
