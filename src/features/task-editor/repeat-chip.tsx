import CircleStop from "lucide-react-native/icons/circle-stop";
import RepeatIcon from "lucide-react-native/icons/repeat";
import SkipForward from "lucide-react-native/icons/skip-forward";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useState } from "react";
import { useCommand } from "@/components/commands/use-command";
import { useTaskActions } from "@/components/commands/use-task-actions";
import { dayOf, parseDue } from "@/core/domain/dates/due";
import type { Repeat, Task } from "@/core/domain/records/records";
import { commonRepeats } from "@/core/domain/dates/repeat/form";
import { repeatInWords } from "@/core/domain/dates/repeat/words";
import { useWorkspace } from "@/runtime/provider";
import { useToday } from "@/runtime/use-workspace-state";
import { Chip, type MenuItem, useMenu } from "@/ui";
import { setRepeat } from "@/core";
import { RepeatSheet } from "./repeat-sheet";

export function RepeatChip({ task: { id, dueAt, repeat } }: { task: Task }) {
  const workspace = useWorkspace();
  const today = useToday();
  const openMenu = useMenu();
  const { run } = useCommand();
  const { skip } = useTaskActions();
  const [isCustomising, setCustomising] = useState(false);
  const day = dueAt === null ? today : dayOf(parseDue(dueAt));
  const words = repeat && repeatInWords(repeat);

  const save = (next: Repeat | null) =>
    run(setRepeat(workspace, id, next), next ? `Repeats e${repeatInWords(next).slice(1)}` : "No longer repeats");

  function choose(): void {
    const common = commonRepeats(day).map((each): MenuItem => {
      const label = repeatInWords(each);
      return { label, icon: RepeatIcon, selected: label === words, onPress: () => void save(each) };
    });
    const custom: MenuItem = {
      label: "Custom…",
      icon: SlidersHorizontal,
      selected: repeat !== null && !common.some(({ selected }) => selected),
      onPress: () => setCustomising(true),
    };
    const endings: MenuItem[] = [
      { label: "Skip this one", icon: SkipForward, onPress: () => void skip(id) },
      { label: "Stop repeating", icon: CircleStop, destructive: true, onPress: () => void save(null) },
    ];
    void openMenu("Repeat", [...common, custom, ...(repeat ? endings : [])]);
  }

  return (
    <>
      <Chip
        icon={RepeatIcon}
        label={words ?? "Repeat"}
        aria-label={words ? `Repeats: ${words}` : undefined}
        tone={words ? "accent" : "neutral"}
        onPress={choose}
      />
      {isCustomising && (
        <RepeatSheet
          repeat={repeat}
          day={day}
          isDated={dueAt !== null}
          onClose={() => setCustomising(false)}
          onSave={(next) => void save(next).then((saved) => setCustomising(!saved))}
        />
      )}
    </>
  );
}
