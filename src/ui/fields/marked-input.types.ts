import type { ReactNode } from "react";
import type { InputProps } from "./text-field";

export interface MarkedInputProps extends Omit<InputProps, "children" | "multiline" | "value"> {
  value: string;
  /** In a browser. A phone's field takes its direction from its first letter. */
  dir?: "ltr" | "rtl" | "auto";
  /** The same text as `value`, in spans that may differ in colour and background but not in width. */
  children: ReactNode;
}
