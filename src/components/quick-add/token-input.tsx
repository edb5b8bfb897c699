import { MAX_TEXT } from "@/core/domain/records/task-input";
import { directionOf } from "@/core/domain/text/direction";
import { findTokens } from "@/core/domain/text/tokens";
import { MarkedInput, type MarkedInputProps } from "@/ui";
import { TokenSpan, withSpans, type Span } from "../task-row/token-text";

/** Past this much text, as in a long paste, tokens are left plain so that typing stays quick. */
const MOST_COLOURED = 4 * MAX_TEXT;

/** A field for a task's text, which colours keywords and tags as they are typed. `spans` marks more. */
export function TokenInput({ spans = [], ...props }: Omit<MarkedInputProps, "children"> & { spans?: readonly Span[] }) {
  const tokens = findTokens(props.value.slice(0, MOST_COLOURED)).map((token) => ({
    ...token,
    render: (part: string) => (
      <TokenSpan key={token.start} token={token}>
        {part}
      </TokenSpan>
    ),
  }));
  return (
    <MarkedInput dir={directionOf(props.value.slice(0, MAX_TEXT))} {...props}>
      {withSpans(props.value, [...tokens, ...spans])}
    </MarkedInput>
  );
}
