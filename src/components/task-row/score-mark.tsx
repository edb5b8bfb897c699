import { toPoints, type Millionths } from "@/core/domain/ranking/score";
import { Text } from "@/ui";

export function ScoreMark({ score }: { score: Millionths }) {
  return (
    <Text variant="caption" color="dim" numeric>
      {toPoints(score)
        .toFixed(1)
        .replace(/^-(0\.0)$/, "$1")
        .replace("-", "−")}
    </Text>
  );
}
