import type { ErrorSource } from "./monitor.types";

const MOST_FRAMES = 30;
const ERROR_NAME = /^[A-Za-z]{0,40}(Error|Exception)$/;
/** A call in one of our scripts, as V8, Hermes, Firefox and Safari write it: function, script, line and column. */
const FRAME =
  /^\s*(?:at )?(?:async |new )?(?:([\w$.<>/]*)(?: \[as \w+\])?(?: \(|@))?(?:address at )?([^\s?#]+\.(?:js|jsbundle|bundle))(?:[?#]\S*?)?(:\d+:\d+)\)?$/;

function framesOf({ stack = "", message }: Error): string[] {
  // The stack may open with the message, and a line of that could be made to look like a frame.
  const opening = message === "" ? -1 : stack.indexOf(`: ${message}`);
  return stack
    .slice(opening < 0 ? 0 : opening + message.length + 2)
    .split("\n", MOST_FRAMES)
    .flatMap((line) => {
      const [, name, script, position] = FRAME.exec(line) ?? [];
      return script ? `    at ${name || "anonymous"} (${script}${position})` : [];
    });
}

/** Any message may quote a task or an address, so only the kind of error and its place in our code are kept. */
export function scrubError(thrown: unknown, source: ErrorSource): Error {
  const scrubbed = new Error(source);
  const isError = thrown instanceof Error;
  if (isError && ERROR_NAME.test(thrown.name)) scrubbed.name = thrown.name;
  scrubbed.stack = [`${scrubbed.name}: ${source}`, ...(isError ? framesOf(thrown) : [])].join("\n");
  return scrubbed;
}
