import { useEffect } from "react";
import { View } from "react-native";
import { isSecondTap } from "../controls/double-tap";
import type * as native from "./keyboard";

// The browser makes room for its keyboard by itself (`interactive-widget` in index.html).

function swallowSecondClick(event: MouseEvent): void {
  if ((event.target as Element).closest("textarea, input:not([type=checkbox])") || !isSecondTap(event)) return;
  event.preventDefault();
  event.stopPropagation();
}

export const InputRoot: typeof native.InputRoot = ({ children }) => {
  useEffect(() => {
    addEventListener("click", swallowSecondClick, true);
    return () => removeEventListener("click", swallowSecondClick, true);
  }, []);
  return <>{children}</>;
};

export const AboveKeyboard: typeof native.AboveKeyboard = ({ homeBar, ...props }) => <View {...props} />;

export const useCramped: typeof native.useCramped = () => false;

const leaveToBrowser = () => undefined;
export const useFieldInView: typeof native.useFieldInView = () => leaveToBrowser;
