import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useCommand } from "@/components/commands/use-command";
import { useFollowOffer } from "@/components/commands/use-follow-offer";
import { checkedElevation, type LiveKeyword } from "@/core/domain/ranking/keywords";
import { describeChange } from "@/core/domain/learning/lesson";
import { useWorkspace } from "@/runtime/provider";
import { useReadsOnScreen } from "@/runtime/use-live-query";
import { Input, makeStyles, radius, space, TARGET, Text } from "@/ui";
import { setElevation } from "@/core";

interface ElevationForm {
  value: string;
  error: string | null;
  isChanged: boolean;
  /** Null goes back to the stored elevation. */
  change: (typed: string | null) => void;
  save: () => void;
}

export function useElevationForm({ name, elevation }: LiveKeyword): ElevationForm {
  const workspace = useWorkspace();
  const readsOnScreen = useReadsOnScreen();
  const { announce, explain } = useCommand();
  const withOffer = useFollowOffer();
  const [typed, setTyped] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);

  async function save(text: string): Promise<void> {
    const outcome = await setElevation(workspace, name, text);
    // Until the keyword has been read again, the field would go back to its old value.
    await readsOnScreen();
    setTyped((current) => (current === text ? null : current));
    setError(null);
    const report = withOffer(describeChange({ name, before: elevation, after: checkedElevation(text) }));
    if (outcome.entry) announce(outcome, report(outcome));
  }

  return {
    value: typed ?? (Number.isInteger(elevation) ? elevation.toFixed(1) : String(elevation)),
    error,
    isChanged: typed !== null,
    change: (text) => {
      setTyped(text);
      setError(null);
    },
    save: () => void (typed !== null && save(typed).catch((thrown) => setError(explain(thrown)))),
  };
}

/** The field holds the exact elevation. At rest a rounded figure covers it, to keep the list calm. */
export function ElevationField({ keyword, form }: { keyword: LiveKeyword; form: ElevationForm }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [focused, setFocused] = useState(false);
  const isOpen = focused || form.isChanged;
  return (
    <View style={{ width: (isOpen ? 100 : 52) * fontScale }}>
      <Input
        label={`Elevation of ${keyword.name}`}
        aria-invalid={!!form.error}
        inputMode="decimal"
        // On iOS this puts a Done button above the keypad, which has no Enter of its own.
        returnKeyType="done"
        selectTextOnFocus
        value={form.value}
        onChangeText={form.change}
        onSubmitEditing={form.save}
        onKeyPress={({ nativeEvent }) => nativeEvent.key === "Escape" && form.change(null)}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          if (form.value.trim() === "") form.change(null);
          else form.save();
        }}
        style={styles.input}
      />
      <View aria-hidden style={[styles.frame, isOpen ? styles.open : styles.cover, !!form.error && styles.invalid]}>
        {!isOpen && (
          <Text weight="bold" numeric color={keyword.tracked ? "text" : "dim"}>
            {keyword.elevation.toFixed(1)}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  input: {
    width: "100%",
    minHeight: TARGET,
    paddingHorizontal: space.sm,
    fontWeight: "700",
    fontVariant: ["tabular-nums"],
    textAlign: "right",
  },
  frame: {
    position: "absolute",
    top: 6,
    bottom: 6,
    left: 0,
    right: 0,
    alignItems: "flex-end",
    justifyContent: "center",
    paddingRight: space.sm,
    borderRadius: radius.sm,
    pointerEvents: "none",
  },
  cover: { backgroundColor: colors.background },
  open: { borderWidth: 2, borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
