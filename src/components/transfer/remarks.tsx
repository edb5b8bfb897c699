import { countOf } from "@/core/domain/text/wording";
import type { Preview, Warning } from "@/core/transfer/import";
import { Text } from "@/ui";

import { Part } from "./part";
import { ShowMore } from "./show-more";

/** The warnings, and each record that is left out. They name their file only if there are several. */
export function Remarks({ preview: { warnings, omissions, files } }: { preview: Preview }) {
  const line = ({ file, place }: Omit<Warning, "message">, message: string, key: number) => {
    const where = [files.length > 1 ? file : "", place].filter(Boolean).join(", ");
    return (
      <Text key={key} variant="label" weight="regular">
        <Text variant="inherit" weight="semibold">
          {where && `${where}: `}
        </Text>
        {message}
      </Text>
    );
  };
  return (
    <>
      {warnings.length > 0 && (
        <Part title={countOf(warnings.length, "warning")}>
          <ShowMore items={warnings} atFirst={10} noun="warning">
            {(shown) => shown.map((warning, index) => line(warning, warning.message, index))}
          </ShowMore>
        </Part>
      )}
      {omissions.length > 0 && (
        <Part title="Left out">
          <ShowMore items={omissions} atFirst={5} noun="record">
            {(shown) =>
              shown.map((omission, index) => line(omission, `${omission.kind} ${omission.text}`.trim(), index))
            }
          </ShowMore>
        </Part>
      )}
    </>
  );
}
