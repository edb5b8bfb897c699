import Import from "lucide-react-native/icons/import";
import { type ComponentType, useState } from "react";

import { type Picked, pickFiles } from "@/runtime/file-picker";
import { reportError } from "@/runtime/monitoring";
import { Button, useToast } from "@/ui";

import type { ImportSheetProps } from "./import-sheet";
import { loadImporters } from "./load-importers";

interface Opened {
  ImportSheet: ComponentType<ImportSheetProps>;
  picked: Picked;
}

/** The sheet and the readers are fetched while the person looks for their file. */
async function open(): Promise<Opened | null> {
  const [picked, { ImportSheet }] = await Promise.all([pickFiles(), loadImporters()]);
  return picked && { ImportSheet, picked };
}

export function ImportButton() {
  const toast = useToast();
  const [opened, setOpened] = useState<Opened | null>(null);

  function choose(): void {
    open().then(setOpened, (error: unknown) => {
      reportError(error, "import");
      toast.error("The file could not be opened. Please try again.");
    });
  }

  function close(): void {
    opened?.picked.release();
    setOpened(null);
  }

  return (
    <>
      <Button label="Import file" icon={Import} onPress={choose} />
      {opened && <opened.ImportSheet picked={opened.picked} onClose={close} />}
    </>
  );
}
