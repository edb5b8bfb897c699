import { Text } from "react-native";
import type { MarkedInputProps } from "./marked-input.types";
import { Input } from "./text-field";

/** A field that grows with its text and colours parts of it. Enter submits. */
export function MarkedInput({ value: _value, dir: _dir, children, ...props }: MarkedInputProps) {
  return (
    <Input multiline submitBehavior="submit" {...props}>
      <Text>{children}</Text>
    </Input>
  );
}
