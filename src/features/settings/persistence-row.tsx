import { useServices } from "@/runtime/provider";
import { useIsPersistent } from "@/runtime/use-backups";
import { Button, ListRow, useToast } from "@/ui";

const PROMISED = "This browser has promised to keep your tasks.";
const NOT_PROMISED = "This browser has not promised to keep your tasks. Install Updraft, or export often.";

export function PersistenceRow() {
  const toast = useToast();
  const { askToPersist } = useServices();
  const isGranted = useIsPersistent();

  async function ask() {
    if (!(await askToPersist())) toast.show("The browser said no. Most agree once the app is installed or bookmarked.");
  }

  return (
    <ListRow
      title="Browser storage"
      subtitle={isGranted === undefined ? undefined : isGranted ? PROMISED : NOT_PROMISED}
      trailing={
        isGranted === false && (
          <Button
            variant="plain"
            label="Ask"
            aria-label="Ask the browser to keep your tasks"
            onPress={() => void ask()}
          />
        )
      }
    />
  );
}
