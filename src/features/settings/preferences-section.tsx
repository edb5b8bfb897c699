import { useCommand } from "@/components/commands/use-command";
import { WEEKDAYS, type Settings, type WeekStart } from "@/core/domain/records/settings";
import { useWorkspace } from "@/runtime/provider";
import { useSettings } from "@/runtime/use-live-query";
import { ListRow, ListSection, Segmented, useDialog, useToast } from "@/ui";
import { changeSettings } from "@/core";

import { SettingRow } from "./setting-row";

const RATES = [
  { value: "low", label: "Low" },
  { value: "normal", label: "Normal" },
  { value: "high", label: "High" },
] as const;

const RATE_NOTES: Record<Settings["learningRate"], string> = {
  low: "Each drag nudges your keywords a little.",
  normal: "A few drags teach it what matters.",
  high: "One drag moves your keywords a long way.",
};

const THEMES = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
] as const;

const MONDAY_FIRST: WeekStart[] = [1, 2, 3, 4, 5, 6, 0];

export function PreferencesSection() {
  const workspace = useWorkspace();
  const { learningRate, theme, weekStart } = useSettings();
  const dialog = useDialog();
  const toast = useToast();
  const { explain } = useCommand();

  const change = (chosen: Partial<Settings>) =>
    changeSettings(workspace, chosen).catch((error: unknown) => toast.error(explain(error)));

  async function chooseWeekStart() {
    const options = MONDAY_FIRST.map((day) => ({ value: day, label: WEEKDAYS[day], selected: day === weekStart }));
    const chosen = await dialog.choose({ title: "Week starts on", options });
    if (chosen !== null) await change({ weekStart: chosen });
  }

  return (
    <ListSection>
      <SettingRow title="Learning rate" note={RATE_NOTES[learningRate]}>
        <Segmented
          label="Learning rate"
          options={RATES}
          value={learningRate}
          onChange={(chosen) => void change({ learningRate: chosen })}
        />
      </SettingRow>
      <SettingRow title="Theme">
        <Segmented label="Theme" options={THEMES} value={theme} onChange={(chosen) => void change({ theme: chosen })} />
      </SettingRow>
      <ListRow title="Week starts on" value={WEEKDAYS[weekStart]} chevron onPress={() => void chooseWeekStart()} />
    </ListSection>
  );
}
