import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { withCommas } from "@/core/domain/text/wording";
import { Button } from "@/ui";

const AT_A_TIME = 100;

interface Props<Item> {
  items: readonly Item[];
  atFirst: number;
  /** What the button offers more of. */
  noun: string;
  children(shown: readonly Item[]): ReactNode;
}

/** The start of a list that may be very long, and a button for more. */
export function ShowMore<Item>({ items, atFirst, noun, children }: Props<Item>) {
  const [shown, setShown] = useState(items.length === atFirst + 1 ? items.length : atFirst);
  const more = Math.min(AT_A_TIME, items.length - shown);
  return (
    <>
      {children(items.slice(0, shown))}
      {more > 0 && (
        <Button
          variant="plain"
          label={`Show ${withCommas(more)} more ${noun}${more > 1 ? "s" : ""}`}
          onPress={() => setShown(shown + more)}
          style={styles.more}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ more: { alignSelf: "flex-start" } });
