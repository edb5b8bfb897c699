import AppWindow from "lucide-react-native/icons/app-window";
import { useEffect } from "react";
import { ScrollView, View } from "react-native";
import { loadImporters } from "@/components/transfer/load-importers";
import { watchForUpdates, type Startup } from "@/runtime/use-startup";
import { Button, Empty, Failed, Loading, makeStyles, space, Text } from "@/ui";
import { lazyScreen } from "./navigation/lazy-screen";

const RepairScreen = lazyScreen(async () => (await loadImporters()).RepairScreen);

/** What shows until the workspace is open. */
export function StartupScreen({ startup, typedEarly }: { startup: Startup; typedEarly: string }) {
  const styles = useStyles();
  const failed = startup.stage === "failed";
  // A new version may be the cure, and there is no work to interrupt.
  useEffect(() => (failed ? watchForUpdates((apply) => apply()) : undefined), [failed]);
  if (startup.stage === "damaged") return <RepairScreen onClose={startup.retry} />;

  return (
    <ScrollView role="main" style={styles.screen} contentContainerStyle={styles.content}>
      {startup.stage === "opening" && <Loading label="Opening your tasks" />}
      {startup.stage === "elsewhere" && (
        <Empty
          icon={AppWindow}
          title="Updraft is open in another tab"
          message="It works in one tab at a time. Everything comes along, even a half-typed task."
        >
          <Button variant="primary" label="Use here" onPress={startup.takeOver} />
        </Empty>
      )}
      {startup.stage === "taking-over" && (
        <Empty
          icon={AppWindow}
          title="Updraft is open in another tab"
          message="Waiting for that tab to finish saving. If it doesn't answer, close it."
        >
          <Button variant="primary" label="Use here" busy />
        </Empty>
      )}
      {failed && (
        <Failed
          title={startup.isTooOld ? "Updraft needs an update" : "Your tasks could not be opened"}
          message={startup.message}
          onRetry={startup.retry}
        >
          {typedEarly !== "" && (
            <View style={styles.typed}>
              <Text color="dim" center>
                What you typed is not saved yet. It is kept for the next try in this window:
              </Text>
              <Text selectable center>
                {typedEarly}
              </Text>
            </View>
          )}
        </Failed>
      )}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  typed: { width: "100%", gap: space.sm, marginTop: space.lg },
}));
