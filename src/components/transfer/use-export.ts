import { useState } from "react";

import { isDamage } from "@/core";
import { files } from "@/runtime/device-files";
import { reportError } from "@/runtime/monitoring";
import { useWorkspace } from "@/runtime/provider";
import { type ExportFormat, exportWorkspace } from "@/core/transfer/export";
import { useToast } from "@/ui";

export interface Exporter {
  /** True once the file has been handed over. A failure is shown to the person here. */
  save(format: ExportFormat): Promise<boolean>;
  /** The export that is under way, with how much is done, from 0 to 1. */
  progress: { format: ExportFormat; done: number } | null;
}

/** Each step of the bar costs a render, which the export waits for. */
const STEPS = 25;
const NOT_SAVED = "The export could not be saved. Check that this device has free space, and try again.";

export function useExport(): Exporter {
  const workspace = useWorkspace();
  const toast = useToast();
  const [running, setRunning] = useState<ExportFormat | null>(null);
  const [step, setStep] = useState(0);

  async function save(format: ExportFormat): Promise<boolean> {
    setRunning(format);
    setStep(0);
    const name = await exportWorkspace(workspace, files, format, (done) => setStep(Math.floor(done * STEPS))).catch(
      (error: unknown) => {
        reportError(error, "export");
        toast.error(isDamage(error) ? (error as Error).message : NOT_SAVED);
        return null;
      },
    );
    setRunning(null);
    if (name) toast.show(`Exported ${name}`);
    return name !== null;
  }

  return { save, progress: running && { format: running, done: step / STEPS } };
}
