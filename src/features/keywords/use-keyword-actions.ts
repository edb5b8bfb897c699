import ChartLine from "lucide-react-native/icons/chart-line";
import CircleParking from "lucide-react-native/icons/circle-parking";
import CircleParkingOff from "lucide-react-native/icons/circle-parking-off";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import Merge from "lucide-react-native/icons/merge";
import Pencil from "lucide-react-native/icons/pencil";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Sparkles from "lucide-react-native/icons/sparkles";
import Replace from "lucide-react-native/icons/replace";
import Trash from "lucide-react-native/icons/trash";
import { router } from "expo-router";
import { useCommand } from "@/components/commands/use-command";
import { useFollowOffer } from "@/components/commands/use-follow-offer";
import { useKeywordLimit } from "@/components/commands/use-keyword-limit";
import { useParking } from "@/components/commands/use-parking";
import { FREE_KEYWORD_LIMIT, freeSlots } from "@/core/domain/ranking/keywords";
import { checkedName } from "@/core/domain/text/tokens";
import { countOf } from "@/core/domain/text/wording";
import { useWorkspace } from "@/runtime/provider";
import { type Glyph, type MenuItem, useDialog } from "@/ui";
import { deleteKeyword, type KeywordRow, renameKeyword, resetBiasesOf, trackKeywords, untrackKeyword } from "@/core";
import { matching } from "./keyword-finder";
import { describeUse } from "./keyword-row";

const TARGETS_SHOWN = 20;

/** Gives a keyword's menu. */
export function useKeywordActions(
  rows: KeywordRow[],
  showHistory: (name: string) => void,
): (keyword: KeywordRow) => MenuItem[] {
  const workspace = useWorkspace();
  const dialog = useDialog();
  const limit = useKeywordLimit();
  const { run, announce, explain } = useCommand();
  const { park, unpark } = useParking();
  const withOffer = useFollowOffer();
  const keywords = () => workspace.database.keywords;

  async function track({ name }: KeywordRow): Promise<unknown> {
    if (freeSlots(keywords()) > 0) return run(trackKeywords(workspace, [name]), withOffer(`Tracking @${name}`));
    const way = await dialog.choose({
      title: `All ${FREE_KEYWORD_LIMIT} slots are taken`,
      message: `The free plan ranks by ${FREE_KEYWORD_LIMIT} keywords. Pro has no limit.`,
      options: [
        { label: "Track instead of…", icon: Replace, value: "swap" },
        { label: "Get Pro", icon: Sparkles, value: "pro" },
      ],
    });
    if (way === "pro") router.push("/paywall");
    return way === "swap" && limit.trackInstead(name);
  }

  async function merge({ name, live }: KeywordRow, target: string): Promise<void> {
    const rewrite = live === 0 ? "" : `@${name} becomes @${target} in ${countOf(live, "task")}. `;
    const confirmed = await dialog.confirm({
      title: `Merge @${name} into @${target}?`,
      message: `${rewrite}Only @${target} remains, and it keeps its own elevation.`,
      confirmLabel: "Merge",
    });
    if (confirmed) await run(renameKeyword(workspace, name, target), `Merged @${name} into @${target}`);
  }

  async function chooseMergeTarget(source: KeywordRow): Promise<void> {
    const others = rows.filter(({ name }) => name !== source.name);
    const target = await dialog.find({
      title: `Merge @${source.name} into…`,
      label: "Find a keyword",
      find: async (typed) =>
        matching(others, typed)
          // The name itself must be among those shown, however many others contain it.
          .sort((a, b) => (typed === "" ? 0 : a.name.length - b.name.length))
          .slice(0, TARGETS_SHOWN)
          .map((row) => ({ label: `@${row.name}`, detail: describeUse(row), value: row.name })),
    });
    if (target !== null) await merge(source, target);
  }

  async function rename(keyword: KeywordRow): Promise<void> {
    const from = keyword.name;
    let taken: string | undefined;
    // Saving inside the dialog keeps the typed name there if it fails.
    const save = async (typed: string) => {
      const name = checkedName(typed, "keyword");
      if (name === from) return;
      if (keywords().byName.has(name)) taken = name;
      else announce(await renameKeyword(workspace, from, name), `Renamed @${from} to @${name}`);
    };
    await dialog.prompt({
      title: `Rename @${from}`,
      message: keyword.live > 0 ? `This rewrites ${countOf(keyword.live, "task")}.` : undefined,
      label: "Name",
      initialValue: from,
      confirmLabel: "Rename",
      input: { autoCapitalize: "none", autoCorrect: false },
      validate: (typed) => save(typed).catch(explain),
    });
    if (taken !== undefined) await merge(keyword, taken);
  }

  async function remove(keyword: KeywordRow): Promise<unknown> {
    const { name, open, live, tracked } = keyword;
    if (live === 0) return run(deleteKeyword(workspace, name), `Deleted @${name}`);
    const carriers = open > 0 ? countOf(live, "task") : countOf(live, "completed task");
    const other = await dialog.choose({
      title: `@${name} is still in use`,
      message: `It is written in ${carriers}. It can be deleted once no task carries it, open or completed.`,
      options: [
        ...(tracked ? [item("Untrack instead", EyeOff, () => untrack(keyword))] : []),
        item("Keep it", Eye, () => undefined),
      ].map((choice) => ({ ...choice, value: choice })),
    });
    return other?.onPress();
  }

  const untrack = ({ name }: KeywordRow) =>
    run(untrackKeyword(workspace, name), withOffer(`@${name} no longer ranks its tasks`));

  const resetBiases = ({ name }: KeywordRow) =>
    run(resetBiasesOf(workspace, name), ({ count }) => `Reset your adjustments to ${countOf(count, `@${name} task`)}`);

  return (keyword) => [
    keyword.tracked ? item("Untrack", EyeOff, () => untrack(keyword)) : item("Track", Eye, () => track(keyword)),
    keyword.parks
      ? item("Unpark its tasks", CircleParkingOff, () => unpark(keyword.name))
      : item("Park its tasks", CircleParking, () => park(keyword.name)),
    item("History", ChartLine, () => showHistory(keyword.name)),
    item("Rename", Pencil, () => rename(keyword)),
    ...(keywords().byName.size > 1 ? [item("Merge into…", Merge, () => chooseMergeTarget(keyword))] : []),
    ...(keyword.biased > 0 ? [item("Reset adjustments", RotateCcw, () => resetBiases(keyword))] : []),
    { ...item("Delete", Trash, () => remove(keyword)), destructive: true },
  ];
}

function item(label: string, icon: Glyph, act: () => unknown): MenuItem {
  return { label, icon, onPress: () => void act() };
}
