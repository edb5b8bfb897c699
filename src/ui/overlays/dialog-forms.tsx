import { useState } from "react";
import type { TextInputProps } from "react-native";
import { Button } from "../controls/button";
import { SheetFrame } from "./sheet-frame";
import { Text } from "../controls/text";
import { TextField } from "../fields/text-field";

export interface Question {
  title: string;
  message?: string;
}

export interface Answering<T> {
  answer: (value: T | null) => void;
}

export interface Validated {
  /** Returns (or throws) why the value won't do, which keeps the dialog open with what was typed. It may also save. */
  validate?: (value: string) => string | null | undefined | void | Promise<string | null | undefined | void>;
}

/** Answers with a value once `validate` accepts it. */
export function useSubmit({ validate, answer }: Validated & Answering<string>) {
  const [error, setError] = useState<string | null>(null);
  const [busy, setBusy] = useState(false);
  const submit = async (value: string) => {
    if (busy) return;
    setBusy(true);
    const problem = await (async () => validate?.(value))().catch((thrown: Error) => thrown.message);
    setBusy(false);
    if (problem) setError(problem);
    else answer(value);
  };
  return { error, setError, busy, submit };
}

export interface ConfirmOptions extends Question {
  /** A verb, such as "Delete". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export function ConfirmDialog({ title, message, answer, ...options }: ConfirmOptions & Answering<true>) {
  const footer = (
    <>
      <Button variant="quiet" label={options.cancelLabel ?? "Cancel"} onPress={() => answer(null)} />
      <Button
        variant={options.destructive ? "danger" : "primary"}
        label={options.confirmLabel}
        onPress={() => answer(true)}
      />
    </>
  );
  return (
    <SheetFrame title={title} onClose={() => answer(null)} footer={footer}>
      {!!message && <Text color="dim">{message}</Text>}
    </SheetFrame>
  );
}

export interface PromptOptions extends Question, Validated {
  label: string;
  initialValue?: string;
  confirmLabel?: string;
  input?: Pick<TextInputProps, "placeholder" | "inputMode" | "autoCapitalize" | "autoCorrect" | "secureTextEntry">;
}

export function PromptDialog({ title, message, answer, ...options }: PromptOptions & Answering<string>) {
  const [text, setText] = useState(options.initialValue ?? "");
  const { error, setError, busy, submit } = useSubmit({ validate: options.validate, answer });
  const footer = (
    <>
      <Button variant="quiet" label="Cancel" onPress={() => answer(null)} />
      <Button variant="primary" label={options.confirmLabel ?? "Save"} busy={busy} onPress={() => submit(text)} />
    </>
  );
  return (
    <SheetFrame title={title} onClose={() => answer(null)} footer={footer}>
      {!!message && <Text color="dim">{message}</Text>}
      <TextField
        autoFocus
        selectTextOnFocus
        submitBehavior="submit"
        blurOnSubmit={false}
        {...options.input}
        label={options.label}
        value={text}
        error={error}
        onChangeText={(typed) => {
          setText(typed);
          setError(null);
        }}
        onSubmitEditing={() => submit(text)}
      />
    </SheetFrame>
  );
}
