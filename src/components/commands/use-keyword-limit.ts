import { router } from "expo-router";
import { FREE_KEYWORD_LIMIT } from "@/core/domain/ranking/keywords";
import { countOf } from "@/core/domain/text/wording";
import { useWorkspace } from "@/runtime/provider";
import { useDialog, useToast } from "@/ui";
import { keywordRowsQuery, PARKING_NAMES, trackKeywords } from "@/core";
import { useCommand } from "./use-command";
import { useFollowOffer } from "./use-follow-offer";

export interface KeywordLimit {
  /** Says that these keywords found no slot, and offers a swap or Pro. Does nothing if there are none. */
  offer(untracked: readonly string[]): void;
  /** Asks which tracked keyword should give up its slot, unused ones first. */
  trackInstead(name: string): Promise<void>;
}

export function useKeywordLimit(): KeywordLimit {
  const workspace = useWorkspace();
  const toast = useToast();
  const dialog = useDialog();
  const { run } = useCommand();
  const withOffer = useFollowOffer();

  async function trackInstead(name: string): Promise<void> {
    const tracked = (await workspace.read(keywordRowsQuery.run)).filter((keyword) => keyword.tracked);
    const other = await dialog.choose({
      title: `Track @${name} instead of…`,
      message: "An untracked keyword stays in your tasks and keeps its elevation, but does not rank them.",
      options: tracked
        .sort((a, b) => a.open - b.open)
        .map(({ name: value, open }) => ({
          label: `@${value}`,
          detail: open === 0 ? "Unused" : countOf(open, "task"),
          value,
        })),
    });
    if (other === null) return;
    await run(trackKeywords(workspace, [name], other), withOffer(`Tracking @${name} instead of @${other}`));
  }

  return {
    trackInstead,
    offer(untracked) {
      // The Task List offers to park those, which takes no slot.
      const [first, ...others] = untracked.filter((name) => !PARKING_NAMES.includes(name));
      if (first === undefined) return;
      const subject =
        others.length === 0 ? `@${first} is` : `@${first} and ${countOf(others.length, "other keyword")} are`;
      toast.show(`${subject} not tracked. The free plan ranks by ${FREE_KEYWORD_LIMIT} keywords; Pro has no limit.`, {
        key: "offer",
        duration: 12_000,
        actions: [
          { label: "Track instead of…", onPress: () => void trackInstead(first) },
          { label: "Get Pro", onPress: () => router.push("/paywall") },
        ],
      });
    },
  };
}
