import { useEffect, useState } from "react";

import { persistence } from "@/runtime/device-files";
import { Button, ListRow, useToast } from "@/ui";

const PROMISED = "This browser has promised to keep your tasks.";
const NOT_PROMISED = "This browser has not promised to keep your tasks. Install Updraft, or export often.";

export function PersistenceRow() {
  const toast = useToast();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);
  useEffect(() => void persistence.isGranted().then(setIsGranted, () => setIsGranted(false)), []);

  async function ask() {
    const answer = await persistence.request().catch(() => false);
    setIsGranted(answer);
    if (!answer) toast.show("The browser said no. Most agree once the app is installed or bookmarked.");
  }

  return (
    <ListRow
      title="Browser storage"
      subtitle={isGranted === null ? undefined : isGranted ? PROMISED : NOT_PROMISED}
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
