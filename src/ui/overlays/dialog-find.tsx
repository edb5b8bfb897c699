import Search from "lucide-react-native/icons/search";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { moveAmongChoices } from "./choice-keys";
import { Choices, type Options } from "./dialog-choose";
import type { Answering } from "./dialog-forms";
import { SheetFrame } from "./sheet-frame";
import { Text } from "../controls/text";
import { TextField } from "../fields/text-field";

export interface FindOptions<T> {
  title: string;
  /** The name of the field. */
  label: string;
  /** The few best choices for what is typed, which is nothing at first. If it throws, the message is shown. */
  find: (typed: string) => Promise<Options<T>>;
}

/** A choice among too many things to list. Enter takes the first. */
export function FindDialog<T>({ title, label, find, answer }: FindOptions<T> & Answering<T>) {
  const [typed, setTyped] = useState("");
  const [found, setFound] = useState<{ options: Options<T>; error?: string } | null>(null);
  // The sheet never shrinks, or the field would move under the typing.
  const [tallest, setTallest] = useState(180);

  useEffect(() => {
    let isCurrent = true;
    find(typed).then(
      (options) => isCurrent && setFound({ options }),
      ({ message }: Error) => isCurrent && setFound({ options: [], error: message }),
    );
    return () => void (isCurrent = false);
  }, [find, typed]);

  // Asked again, because what is on screen may be a keystroke behind.
  const takeFirst = () =>
    void find(typed).then(
      ([first]) => typeof first === "object" && answer(first.value),
      () => undefined,
    );

  return (
    <SheetFrame title={title} onClose={() => answer(null)}>
      <View {...(process.env.EXPO_OS === "web" && { onKeyDownCapture: moveAmongChoices })}>
        <TextField
          hideLabel
          autoFocus
          label={label}
          placeholder={label}
          icon={Search}
          autoCapitalize="none"
          autoCorrect={false}
          submitBehavior="submit"
          value={typed}
          error={found?.error}
          onChangeText={setTyped}
          onSubmitEditing={takeFirst}
        />
      </View>
      <View
        style={{ minHeight: tallest }}
        onLayout={({ nativeEvent }) => setTallest(Math.max(tallest, nativeEvent.layout.height))}
      >
        {found && <Choices options={found.options} answer={answer} />}
        {found?.options.length === 0 && !found.error && typed !== "" && <Text color="dim">Nothing matches.</Text>}
      </View>
    </SheetFrame>
  );
}
