import { useEffect, useEffectEvent, useRef, useState } from "react";

import { countOf } from "@/core/domain/text/wording";
import type { Picked } from "@/runtime/file-picker";
import { useWorkspace } from "@/runtime/provider";
import {
  Cancelled,
  type Choices,
  firstChoices,
  Job,
  type Preview,
  previewImport,
  runImport,
} from "@/core/transfer/import";
import { haptics } from "@/ui";

import { writesDayFirst } from "../date-words";
import { useCommand } from "../commands/use-command";

/** Each step of the bar costs a render, which the import waits for. */
const STEPS = 25;

export interface Importing {
  /** Null until the files have been read, and if they are refused. */
  preview: Preview | null;
  choices: Choices;
  dayFirst: boolean;
  work: "reading" | "writing" | null;
  /** Of the work, from 0 to 1. */
  done: number;
  error: string | null;
  setChoices(choices: Choices): void;
  setDayFirst(dayFirst: boolean): void;
  accept(): void;
  cancel(): void;
}

export function useImport({ files }: Picked, onClose: () => void): Importing {
  const workspace = useWorkspace();
  const { announce, explain } = useCommand();
  const [preview, setPreview] = useState<Preview | null>(null);
  const [choices, setChoices] = useState<Choices | null>(null);
  const [dayFirst, setDayFirst] = useState(writesDayFirst);
  const [work, setWork] = useState<Importing["work"]>("reading");
  const [done, setDone] = useState(0);
  const [error, setError] = useState<string | null>(null);
  const writing = useRef<Job | null>(null);
  const chosen = choices ?? firstChoices(preview?.census ?? new Map());

  function fail(cause: unknown): void {
    if (cause instanceof Cancelled) return;
    setError(explain(cause));
    setWork(null);
  }
  const onReadFailed = useEffectEvent(fail);

  useEffect(() => {
    const job = steppedJob(setDone);
    previewImport(workspace, files, job, dayFirst)
      .then((read) => {
        job.throwIfCancelled();
        setPreview(read);
        setWork(null);
      })
      .catch((cause: unknown) => onReadFailed(cause));
    return () => job.cancel();
  }, [workspace, files, dayFirst]);

  function accept(): void {
    if (!preview || work) return;
    writing.current = steppedJob(setDone);
    setWork("writing");
    setDone(0);
    setError(null);
    runImport(workspace, preview, chosen, writing.current).then(
      (outcome) => {
        onClose();
        haptics.success();
        announce(outcome, `Imported ${countOf(outcome.arrived, "task")}`);
      },
      (cause: unknown) =>
        cause instanceof Cancelled ? announce(null, "Import cancelled. Nothing was changed.") : fail(cause),
    );
  }

  return {
    preview,
    choices: chosen,
    dayFirst,
    work,
    done,
    error,
    setChoices,
    setDayFirst(isFirst) {
      if (isFirst !== dayFirst) setWork("reading");
      setDayFirst(isFirst);
    },
    accept,
    cancel() {
      writing.current?.cancel();
      onClose();
    },
  };
}

const steppedJob = (onStep: (done: number) => void): Job => new Job((done) => onStep(Math.floor(done * STEPS) / STEPS));
