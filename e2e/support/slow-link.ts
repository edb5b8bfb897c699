// A browser's own throttling leaves out its workers, which fetch SQLite and the offline copy.
import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";

const TICK_MS = 5;
const PACKET_BYTES = 1460;
/** A slow mobile link: 1.6 Mbit/s. */
const BYTES_PER_MS = 200;
const ROUND_TRIP_MS = 150;

/** Stands between a browser and a server on loopback, and shares one slow link evenly among their connections. */
export class SlowLink {
  /** Bytes that have reached the browser, headers included. */
  delivered = 0;
  /** The link stalls when it has delivered this many. */
  allowance = Infinity;
  bytesPerMs = BYTES_PER_MS;
  private readonly connections = new Set<{ browser: Socket; server: Socket; waiting: Buffer }>();
  private readonly listener = createServer({ noDelay: true }, (browser) => this.join(browser));
  private readonly timer = setInterval(() => this.deliver(), TICK_MS);
  private lastTick = performance.now();

  private constructor(private readonly serverPort: number) {}

  static async to(serverUrl: string): Promise<SlowLink> {
    const link = new SlowLink(Number(new URL(serverUrl).port));
    await once(link.listener.listen(0, "127.0.0.1"), "listening");
    return link;
  }

  get url(): string {
    return `http://localhost:${(this.listener.address() as AddressInfo).port}`;
  }

  close(): void {
    clearInterval(this.timer);
    for (const { browser } of this.connections) browser.destroy();
    this.listener.close();
  }

  private join(browser: Socket): void {
    const server = connect(this.serverPort, "127.0.0.1");
    const connection = { browser, server, waiting: Buffer.alloc(0) };
    this.connections.add(connection);
    browser.on("data", (request) => setTimeout(() => server.write(request), ROUND_TRIP_MS));
    server.on("data", (answer) => (connection.waiting = Buffer.concat([connection.waiting, answer])));
    for (const socket of [browser, server]) socket.on("error", () => browser.destroy());
    browser.on("close", () => {
      server.destroy();
      this.connections.delete(connection);
    });
  }

  private deliver(): void {
    const elapsed = performance.now() - this.lastTick;
    this.lastTick += elapsed;
    const limit = Math.min(this.delivered + Math.round(elapsed * this.bytesPerMs), this.allowance);
    // A connection that has sent a packet goes to the back of the set, where this loop meets it again.
    for (const connection of this.connections) {
      const { browser, server, waiting } = connection;
      if (waiting.length === 0 && server.readableEnded) browser.end();
      const packet = waiting.subarray(0, Math.min(PACKET_BYTES, limit - this.delivered));
      if (packet.length === 0) continue;
      browser.write(packet);
      this.delivered += packet.length;
      connection.waiting = waiting.subarray(packet.length);
      this.connections.delete(connection);
      this.connections.add(connection);
    }
  }
}
