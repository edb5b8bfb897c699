import { useEffect, useEffectEvent, useRef, useState } from "react";

import type { Picked } from "@/runtime/file-picker";
import { useWorkspace } from "@/runtime/provider";
import {
  Cancelled,
  type Choices,
  type Correction,
  type Corrections,
  type Decision,
  type Decisions,
  type Differing,
  firstChoices,
  importedInWords,
  Job,
  type Preview,
  previewImport,
  runImport,
  withDecisions,
} from "@/core/transfer/import";
import { haptics } from "@/ui";

import { writesDayFirst } from "@/core/domain/dates/words";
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
  correct(file: number, correction: Correction): void;
  decide(records: readonly Differing[], decision: Decision): void;
  accept(): void;
  cancel(): void;
}

interface ReadOptions {
  dayFirst: boolean;
  corrections: Corrections;
}

export function useImport({ files }: Picked, onClose: () => void): Importing {
  const workspace = useWorkspace();
  const { announce, explain } = useCommand();
  const [preview, setPreview] = useState<Preview | null>(null);
  const [choices, setChoices] = useState<Choices | null>(null);
  const [options, setOptions] = useState<ReadOptions>(() => ({ dayFirst: writesDayFirst(), corrections: {} }));
  /** The last reading that succeeded. A correction that the file fails under is dropped by the next one. */
  const [read, setRead] = useState<{ preview: Preview; options: ReadOptions } | null>(null);
  const [decisions, setDecisions] = useState<Decisions>(new Map());
  const [work, setWork] = useState<Importing["work"]>("reading");
  const [done, setDone] = useState(0);
  const [error, setError] = useState<string | null>(null);
  const writing = useRef<Job | null>(null);
  // A correction can bring groups that nothing has been chosen for yet.
  const chosen = {
    kinds: { ...firstChoices(preview?.census ?? new Map()).kinds, ...choices?.kinds },
    tracked: choices?.tracked ?? null,
  };
  const inForce = work === null && read ? read.options : options;

  function fail(cause: unknown): void {
    if (cause instanceof Cancelled) return;
    setError(explain(cause));
    setWork(null);
  }
  const onReadFailed = useEffectEvent(fail);

  useEffect(() => {
    const job = steppedJob(setDone);
    previewImport(workspace, files, job, options.dayFirst, options.corrections)
      .then((result) => {
        job.throwIfCancelled();
        setRead({ preview: result, options });
      })
      .catch((cause: unknown) => onReadFailed(cause));
    return () => job.cancel();
  }, [workspace, files, options]);

  const onPlanned = useEffectEvent((planned: Preview) => {
    setPreview(planned);
    if (read?.options === options || error !== null) setWork(null);
  });
  useEffect(() => {
    if (!read) return;
    const job = new Job();
    Promise.resolve(decisions.size === 0 ? read.preview : withDecisions(read.preview, decisions, job))
      .then((planned) => {
        job.throwIfCancelled();
        onPlanned(planned);
      })
      .catch((cause: unknown) => onReadFailed(cause));
    return () => job.cancel();
  }, [read, decisions]);

  function readAgain(changed: Partial<ReadOptions>): void {
    setOptions({ ...inForce, ...changed });
    setWork("reading");
    setError(null);
  }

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
        announce(outcome, importedInWords(outcome.arrived, preview.counts.updated));
      },
      (cause: unknown) =>
        cause instanceof Cancelled ? announce(null, "Import cancelled. Nothing was changed.") : fail(cause),
    );
  }

  return {
    preview,
    choices: chosen,
    dayFirst: inForce.dayFirst,
    work,
    done,
    error,
    setChoices,
    setDayFirst: (dayFirst) => readAgain({ dayFirst }),
    correct(file, correction) {
      const { corrections } = inForce;
      setChoices(choices && { ...choices, tracked: null });
      readAgain({ corrections: { ...corrections, [file]: { ...corrections[file], ...correction } } });
    },
    decide(records, decision) {
      setDecisions(new Map([...decisions, ...records.map(({ record }) => [record.id, decision] as const)]));
      setWork("reading");
    },
    accept,
    cancel() {
      writing.current?.cancel();
      onClose();
    },
  };
}

const steppedJob = (onStep: (done: number) => void): Job => new Job((done) => onStep(Math.floor(done * STEPS) / STEPS));
