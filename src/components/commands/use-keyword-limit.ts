import { router } from "expo-router";
import { countOf } from "@/core/domain/text/wording";
import { useWorkspace } from "@/runtime/provider";
import { useDialog, useToast } from "@/ui";
import { keywordRowsQuery, trackKeywords, untrackedInWords } from "@/core";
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
      const words = untrackedInWords(untracked);
      if (!words) return;
      toast.show(words.message, {
        key: "offer",
        duration: 12_000,
        actions: [
          { label: "Track instead of…", onPress: () => void trackInstead(words.first) },
          { label: "Get Pro", onPress: () => router.push("/paywall") },
        ],
      });
    },
  };
}
