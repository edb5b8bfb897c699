import type { Point, View } from "../views/view";
import type { ViewTree } from "../views/view-tree";
import { type Bridge, ignoring } from "./bridge";

const State = { undetermined: 0, failed: 1, began: 2, cancelled: 3, active: 4, end: 5 };
const TO_WORKLET = 1;
const DEFAULT_SLOP = 10;

type Limit = `${"active" | "fail"}Offset${"X" | "Y"}${"Start" | "End"}`;
type PanConfig = { enabled?: boolean; activateAfterLongPress?: number; minDist?: number } & { [_ in Limit]?: number };

interface Pan {
  tag: number;
  config: PanConfig;
  state: number;
  viewTag?: number;
  actionType?: number;
}

/** react-native-gesture-handler's native side, which recognises pans. */
export class Gestures {
  private readonly pans = new Map<number, Pan>();
  private following: Pan[] = [];
  private start: Point = { x: 0, y: 0 };
  private point = this.start;
  private velocity = this.start;
  private onActive = (): void => {};

  constructor(
    private readonly tree: ViewTree,
    private readonly bridge: Bridge,
  ) {}

  readonly module = {
    ...ignoring("flushOperations", "handleSetJSResponder", "handleClearJSResponder"),
    install: () => true,
    createGestureHandler: (kind: string, tag: number, config: PanConfig) => {
      if (kind === "PanGestureHandler") this.pans.set(tag, { tag, config, state: State.undetermined });
      else if (kind !== "NativeViewGestureHandler") this.bridge.lacks(kind);
    },
    attachGestureHandler: (tag: number, viewTag: number, actionType: number) =>
      void Object.assign(this.pans.get(tag) ?? {}, { viewTag, actionType }),
    updateGestureHandler: (tag: number, config: PanConfig) => {
      const pan = this.pans.get(tag);
      if (pan) pan.config = config;
      if (pan && config.enabled === false) this.bridge.loop.post(() => this.finish(pan, State.cancelled));
    },
    dropGestureHandler: (tag: number) => void this.pans.delete(tag),
  };

  /** `onActive` is called when a pan takes the touch away from the views. */
  begin(touched: View, point: Point, onActive: () => void): void {
    Object.assign(this, { start: point, point, velocity: { x: 0, y: 0 }, onActive });
    const enabled = [...this.pans.values()].filter(({ config }) => config.enabled !== false);
    this.following = touched.lineage.flatMap(({ tag }) => enabled.filter(({ viewTag }) => viewTag === tag));
    for (const pan of this.following) {
      this.setState(pan, State.began);
      const { activateAfterLongPress: delay } = pan.config;
      const isStillHeld = () => this.start === point && pan.state === State.began;
      if (delay) this.bridge.loop.post(() => isStillHeld() && this.activate(pan), delay);
    }
  }

  move(point: Point): void {
    this.velocity = { x: (point.x - this.point.x) * 60, y: (point.y - this.point.y) * 60 };
    this.point = point;
    for (const pan of this.following) {
      if (pan.state === State.began) this.judge(pan);
      if (pan.state === State.active) this.send(pan, "GestureHandlerEvent");
    }
  }

  end(): void {
    for (const pan of this.following) this.finish(pan, pan.state === State.active ? State.end : State.failed);
  }

  private judge(pan: Pan): void {
    const { config } = pan;
    const moved = { X: this.point.x - this.start.x, Y: this.point.y - this.start.y };
    const passes = (kind: "active" | "fail") =>
      (["X", "Y"] as const).some(
        (axis) =>
          moved[axis] < (config[`${kind}Offset${axis}Start`] ?? -Infinity) ||
          moved[axis] > (config[`${kind}Offset${axis}End`] ?? Infinity),
      );
    const isFar = Math.hypot(moved.X, moved.Y) > (config.minDist ?? DEFAULT_SLOP);
    const hasOwnRule = Object.keys(config).some((key) => key.startsWith("activeOffset"));
    if (passes("fail") || (config.activateAfterLongPress && isFar)) this.finish(pan, State.failed);
    else if (hasOwnRule ? passes("active") : isFar) this.activate(pan);
  }

  private activate(pan: Pan): void {
    for (const other of this.following) if (other !== pan) this.finish(other, State.cancelled);
    this.setState(pan, State.active);
    this.onActive();
  }

  private finish(pan: Pan, state: number): void {
    if (!this.following.includes(pan)) return;
    this.following = this.following.filter((other) => other !== pan);
    this.setState(pan, state);
    pan.state = State.undetermined;
  }

  private setState(pan: Pan, state: number): void {
    const oldState = pan.state;
    pan.state = state;
    this.send(pan, "GestureHandlerStateChange", { oldState });
  }

  private send({ tag, state, viewTag = -1, actionType }: Pan, name: string, more = {}): void {
    const view = this.tree.mounted.get(viewTag)?.view;
    if (!view) return;
    const { point, start, velocity } = this;
    const event = {
      ...more,
      handlerTag: tag,
      state,
      numberOfPointers: 1,
      x: point.x - view.rect.x,
      y: point.y - view.rect.y,
      absoluteX: point.x,
      absoluteY: point.y,
      translationX: point.x - start.x,
      translationY: point.y - start.y,
      velocityX: velocity.x,
      velocityY: velocity.y,
    };
    if (actionType === TO_WORKLET) this.tree.emit("event", view, name, event);
    else this.bridge.emit(`on${name}`, event);
  }
}
