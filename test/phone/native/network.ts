import type { AppProcess } from "../app-process";
import type { Device } from "../system/device";
import { emitting, ignoring, type StandIns } from "./bridge";
import { SharedObject } from "./expo";

const LOOPBACK = ["localhost", "127.0.0.1"];

export const connectionOf = ({ online }: Device) => ({ type: online ? "wifi" : "none", isConnected: online });

/** Expo's `fetch`, which reaches real servers on this machine and no others, and netinfo. */
export function network({ device, bridge, loop }: AppProcess): StandIns {
  const replies = new WeakMap<object, { response: Response; body: Buffer }>();

  class NativeResponse extends SharedObject {
    get status() {
      return replies.get(this)?.response.status;
    }
    get statusText() {
      return replies.get(this)?.response.statusText;
    }
    get url() {
      return replies.get(this)?.response.url;
    }
    get redirected() {
      return false;
    }
    get _rawHeaders() {
      return [...(replies.get(this)?.response.headers ?? [])];
    }
    async text() {
      return replies.get(this)!.body.toString();
    }
    async arrayBuffer() {
      return new Uint8Array(replies.get(this)!.body).buffer;
    }
    async startStreaming() {
      return replies.get(this)!.body;
    }
    cancelStreaming() {}
  }

  async function send(url: string, { method, headers }: RequestInit, body: Uint8Array | null) {
    if (!device.online || !LOOPBACK.includes(new URL(url).hostname)) {
      throw new Error("The Internet connection appears to be offline.");
    }
    const response = await fetch(url, { method, headers, body: body && Buffer.from(body), redirect: "manual" });
    return { response, body: Buffer.from(await response.arrayBuffer()) };
  }

  class NativeRequest extends SharedObject {
    constructor(private readonly response: NativeResponse) {
      super();
    }
    async start(...request: Parameters<typeof send>) {
      replies.set(this.response, await loop.holdFor(send(...request)));
    }
    cancel() {}
  }

  return {
    ExpoFetchModule: {
      NativeRequest: bridge.exposeClass(NativeRequest),
      NativeResponse: bridge.exposeClass(NativeResponse),
    },
    RNCNetInfo: { ...emitting, ...ignoring("configure"), getCurrentState: async () => connectionOf(device) },
  };
}
