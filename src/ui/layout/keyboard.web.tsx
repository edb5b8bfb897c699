import { View } from "react-native";
import type * as native from "./keyboard";

// The browser makes room for its keyboard by itself (`interactive-widget` in index.html).

export const InputRoot: typeof native.InputRoot = ({ children }) => <>{children}</>;

export const AboveKeyboard: typeof native.AboveKeyboard = (props) => <View {...props} />;

export function useFieldInView(): void {}
