import type { AppProcess } from "../app-process";
import type { Point, View } from "../views/view";

const POINTS_PER_FRAME = 12;
const FRAME_MS = 16;

/** One touch, which both the views and the gesture recognisers hear until a recogniser takes it. */
export class Finger {
  private isTaken = false;

  constructor(
    private readonly app: AppProcess,
    private readonly view: View,
    public point: Point,
  ) {
    app.gestures.begin(view, point, () => {
      this.send("TouchCancel");
      this.isTaken = true;
    });
    this.send("TouchStart");
  }

  /** Moves at a steady pace. It does not scroll: `phone.scroll` does. */
  async moveBy({ x = 0, y = 0 }: Partial<Point>): Promise<void> {
    const steps = Math.ceil(Math.hypot(x, y) / POINTS_PER_FRAME);
    for (let step = 0; step < steps; step++) {
      this.point = { x: this.point.x + x / steps, y: this.point.y + y / steps };
      this.app.gestures.move(this.point);
      this.send("TouchMove");
      await this.app.loop.run(FRAME_MS);
    }
  }

  lift(): void {
    this.app.gestures.end();
    this.send("TouchEnd");
  }

  private send(name: string): void {
    if (this.isTaken) return;
    const { app, view, point } = this;
    const { x, y } = view.rect;
    const place = { pageX: point.x, pageY: point.y, locationX: point.x - x, locationY: point.y - y };
    const touch = { ...place, identifier: 0, target: view.tag, timestamp: app.loop.uptime };
    const touches = name === "TouchStart" || name === "TouchMove" ? [touch] : [];
    app.tree.send(view, name, { ...touch, changedTouches: [touch], touches }, { discrete: name !== "TouchMove" });
  }
}
