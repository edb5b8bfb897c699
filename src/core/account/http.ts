import ky from "ky";
import * as v from "valibot";

const TIMEOUT_MS = 10_000;

export interface Call<Answer> {
  method?: "get" | "post" | "put";
  path: string;
  query?: Record<string, string | number | undefined>;
  json?: object;
  /** JSON that is gzipped already. */
  gzipped?: Uint8Array<ArrayBuffer>;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  timeoutMs?: number;
  answer: v.GenericSchema<unknown, Answer>;
}

const Problem = v.object({
  error: v.string(),
  code: v.string(),
  field: v.nullish(v.string()),
  index: v.optional(v.number()),
  schema: v.optional(v.string()),
  retryAfter: v.optional(v.number()),
  accountDeleted: v.optional(v.boolean()),
});

/** The server understood the request and said no. The message is the server's, and is written for people. */
export class Rejection extends Error {
  override readonly name = "Rejection";

  constructor(
    readonly status: number,
    readonly problem: v.InferOutput<typeof Problem>,
  ) {
    super(problem.error);
  }
}

/** No usable answer came. The request may or may not have been carried out. */
export class Unreachable extends Error {
  override readonly name = "Unreachable";

  /** `tooMuch` means that a smaller request or answer might get through. */
  constructor(readonly tooMuch = false) {
    super("The server cannot be reached.");
  }
}

export const isRejection = (error: unknown, ...codes: string[]): error is Rejection =>
  error instanceof Rejection && codes.includes(error.problem.code);

export type Http = <Answer>(address: string, call: Call<Answer>) => Promise<Answer>;

/** Too slow or too large, as a proxy or the server says it. */
const TOO_MUCH = [408, 413, 504];

export function createHttp(fetch: typeof globalThis.fetch, usualTimeoutMs = TIMEOUT_MS): Http {
  return async (address, { method = "get", path, query, json, gzipped, headers, signal, timeoutMs, answer }) => {
    // ky's own timeout ends at the headers, and its signal handling needs more than React Native has.
    const deadline = new AbortController();
    const abort = (): void => deadline.abort();
    const timer = setTimeout(abort, timeoutMs ?? usualTimeoutMs);
    signal?.addEventListener("abort", abort);
    if (signal?.aborted) abort();
    let status = 0;
    let body: unknown;
    try {
      const response = await ky(`${address}${path}`, {
        method,
        searchParams: query,
        json,
        body: gzipped,
        headers: gzipped ? { ...headers, "Content-Type": "application/json", "Content-Encoding": "gzip" } : headers,
        credentials: "omit",
        retry: 0,
        timeout: false,
        throwHttpErrors: false,
        fetch: (request) => fetch(request, { signal: deadline.signal }),
      });
      status = response.status;
      body = await response.json();
    } catch {
      throw new Unreachable(TOO_MUCH.includes(status) || (deadline.signal.aborted && !signal?.aborted));
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener("abort", abort);
    }
    const parsed = v.safeParse(answer, body);
    if (status === 200 && parsed.success) return parsed.output;
    // Anything else that is not the server's own refusal comes from something in between, such as a captive portal.
    if (TOO_MUCH.includes(status) || !v.is(Problem, body)) throw new Unreachable(TOO_MUCH.includes(status));
    throw new Rejection(status, body);
  };
}
