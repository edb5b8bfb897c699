import ClipboardCopy from "lucide-react-native/icons/clipboard-copy";
import Share from "lucide-react-native/icons/share";
import { isPlainDate, parseDue } from "@/core/domain/dates/due";
import type { Due } from "@/core/domain/records/records";
import { textSharing } from "@/runtime/device-files";
import { useWorkspace } from "@/runtime/provider";
import { MOST_SELECTABLE } from "@/runtime/use-paged";
import { useToast, type Glyph, type MenuItem } from "@/ui";
import { type Query, tasksAsText } from "@/core";
import type { Page, Range } from "@/core/domain/records/task-row";
import { formatter, timeWords } from "@/core/domain/dates/words";
import { useCommand } from "./use-command";

export interface Sharing {
  label: string;
  icon: Glyph;
  /** Resolves to whether it was done. */
  share(ids: readonly string[]): Promise<boolean>;
  /** For the menu of a whole list. */
  listItem(queryFor: (range: Range) => Query<Page<{ id: string }>>): MenuItem;
}

const WAYS = {
  share: { verb: "Share", icon: Share, success: null, failure: "The text could not be shared." },
  copy: { verb: "Copy", icon: ClipboardCopy, success: "Copied", failure: "The browser did not allow copying." },
};
/** How this platform's way to pass text on is put to people. */
export const SHARING = WAYS[textSharing.way];
const { verb, icon, success, failure } = SHARING;

const dateWords = formatter({ day: "numeric", month: "short", year: "numeric" });

/** Never "Tomorrow": the text may be read on any day. */
function absoluteDueWords(due: Due): string {
  const date = parseDue(due);
  return isPlainDate(due) ? dateWords(date) : `${dateWords(date)} ${timeWords(date)}`;
}

export function useShare(): Sharing {
  const workspace = useWorkspace();
  const toast = useToast();
  const { explain } = useCommand();

  async function send(ids: Promise<readonly string[]>): Promise<boolean> {
    const text = ids.then((known) => tasksAsText(workspace, known, absoluteDueWords));
    const [written, sent] = await Promise.allSettled([text, textSharing.send(text)]);
    if (written.status === "rejected") toast.error(explain(written.reason));
    else if (sent.status === "rejected") toast.error(failure);
    else if (success) toast.show(success);
    return sent.status === "fulfilled";
  }

  return {
    label: `${verb} as text`,
    icon,
    share: (ids) => send(Promise.resolve(ids)),
    listItem: (queryFor) => ({
      label: `${verb} list as text`,
      icon,
      onPress: () => {
        const page = workspace.read(queryFor({ offset: 0, limit: MOST_SELECTABLE }).run);
        void send(page.then(({ rows }) => rows.map(({ id }) => id)));
      },
    }),
  };
}
