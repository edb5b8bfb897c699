import { useState } from "react";
import { StyleSheet } from "react-native";

import { countOf, withCommas } from "@/core/domain/text/wording";
import type { Warning } from "@/core/transfer/import";
import { Button, Text } from "@/ui";

import { Part } from "./part";

const AT_FIRST = 10;
const AT_A_TIME = 100;

/** A warning names its file unless that is `chosenName`, which the preview shows already. */
export function Warnings({ warnings, chosenName }: { warnings: readonly Warning[]; chosenName: string }) {
  const [shown, setShown] = useState(AT_FIRST);
  if (warnings.length === 0) return null;
  const more = Math.min(AT_A_TIME, warnings.length - shown);
  return (
    <Part title={countOf(warnings.length, "warning")}>
      {warnings.slice(0, shown).map(({ file, place, message }, index) => (
        <Text key={index} variant="label" weight="regular">
          <Text variant="inherit" weight="semibold">
            {`${[file === chosenName ? "" : file, place].filter(Boolean).join(", ")}: `}
          </Text>
          {message}
        </Text>
      ))}
      {more > 0 && (
        <Button
          variant="plain"
          label={`Show ${withCommas(more)} more`}
          onPress={() => setShown(shown + more)}
          style={styles.more}
        />
      )}
    </Part>
  );
}

const styles = StyleSheet.create({ more: { alignSelf: "flex-start" } });
