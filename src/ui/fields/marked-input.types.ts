import type { ReactNode } from "react";
import type { InputProps } from "./text-field";

export interface MarkedInputProps extends Omit<InputProps, "children" | "multiline" | "value"> {
  value: string;
  /** The same text as `value`, in spans that may differ in colour and background but not in width. */
  children: ReactNode;
}
