import type { Filter } from "@/core/domain/records/records";
import type { Entry } from "@/core/domain/text/entry";
import { namesIn } from "@/core/domain/text/tokens";
import { countOf } from "@/core/domain/text/wording";
import { useWorkspace } from "@/runtime/provider";
import { useToast } from "@/ui";
import {
  type AddedTask,
  addOutline,
  addTask,
  type LocalValue,
  type Outcome,
  setLocalValue,
  type TaskDefaults,
  type TaskInput,
  type TaskOfLine,
} from "@/core";
import { useCommand } from "../commands/use-command";
import { useKeywordLimit } from "../commands/use-keyword-limit";

const TAG_HINT_SHOWN: LocalValue<boolean> = { key: "tagHintShown", initial: false };

export type Added = Outcome<AddedTask>;

export interface AddTasks {
  /** Both reject if nothing was added. */
  addOne(input: Omit<TaskInput, "parentId">): Promise<Added>;
  /** A list is announced here, and a single task is left to `onAdded`. */
  addEntry(entry: Entry, taskOf: TaskOfLine, onAdded?: (added: Added) => void): Promise<void>;
}

/** Adding, with what the person needs to hear about the keywords and tags that they used. */
export function useAddTasks(
  parentId: string | null,
  list?: { filter?: Filter },
  defaults: TaskDefaults = {},
): AddTasks {
  const workspace = useWorkspace();
  const toast = useToast();
  const { announce } = useCommand();
  const keywordLimit = useKeywordLimit();

  async function hintIfOnlyTagged(text: string): Promise<void> {
    const { keyword, tag } = namesIn(text);
    if (keyword.length > 0 || tag.length === 0 || (await workspace.read((db) => db.local(TAG_HINT_SHOWN)))) return;
    await setLocalValue(workspace, TAG_HINT_SHOWN, true);
    toast.show(`#${tag[0]} only labels a task. To rank it, write a keyword such as @${tag[0]}.`, {
      key: "offer",
      duration: 10_000,
    });
  }

  async function addOne(input: Omit<TaskInput, "parentId">): Promise<Added> {
    const added = await addTask(
      workspace,
      { ...defaults, ...input, dueAt: input.dueAt ?? defaults.dueAt, parentId },
      list,
    );
    keywordLimit.offer(added.untracked);
    // The task is saved, and the hint can wait for another.
    hintIfOnlyTagged(input.text).catch(() => undefined);
    return added;
  }

  return {
    addOne,
    async addEntry({ list: pasted, start, lines: [line] }, taskOf, onAdded) {
      if (pasted === null) return addOne(taskOf(line ?? "")).then(onAdded);
      const added = await addOutline(
        workspace,
        pasted,
        parentId,
        start,
        line === undefined ? undefined : taskOf,
        defaults,
      );
      keywordLimit.offer(added.untracked);
      announce(added, `${countOf(added.ids.length, "task")} added`);
    },
  };
}
