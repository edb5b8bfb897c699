import { Component, createRef, type CSSProperties, type ReactNode } from "react";

interface Props {
  count: number;
  rowKey: (index: number) => string | undefined;
  still: boolean;
  dragging: boolean;
  /** Called when rows have moved by themselves, before their new places are measured. */
  onResorted: () => void;
  children: ReactNode;
}

interface Before {
  tops: Map<string | undefined, number>;
  leaving: { row: HTMLElement; frame: DOMRect }[];
}

const TIMING: KeyframeAnimationOptions = { duration: 220, easing: "cubic-bezier(0.2, 0, 0, 1)" };
/** How long a row that has gone stays in sight, before the others close the gap. */
const LINGER_MS = 180;
/** A row that starts this far above the view is out of sight, and does not need to glide. */
const OFF_SCREEN = 150;
const NAMING = ["role", "aria-label", "data-task"];

/** Glides each `data-row` inside it from its old place to its new one. Only a class can measure just before an update. */
export class GlidingRows extends Component<Props> {
  private readonly box = createRef<HTMLDivElement>();
  private readonly running: Animation[] = [];

  override getSnapshotBeforeUpdate(previous: Props): Before | null {
    const { count, rowKey, still, dragging } = this.props;
    if (still || dragging) return null;
    const rows = this.rows();
    const hasMoved = (row: HTMLElement) => (rowKey(Number(row.dataset.index)) ?? row.dataset.row) !== row.dataset.row;
    if (count === previous.count && !previous.dragging && !rows.some(hasMoved)) return null;
    const leaving = [...(this.box.current?.querySelectorAll<HTMLElement>("[data-row] [data-leaving]") ?? [])];
    return {
      tops: new Map(rows.map((row) => [row.dataset.row, row.getBoundingClientRect().top])),
      leaving: leaving.map((row) => ({ row, frame: row.getBoundingClientRect() })),
    };
  }

  override componentDidUpdate(previous: Props, _state: unknown, before: Before | null): void {
    if (!before?.tops.size || !this.box.current) return;
    const rows = this.rows();
    for (const animation of this.running.splice(0)) animation.cancel();
    if (!previous.dragging) this.props.onResorted();
    const view = this.box.current.getBoundingClientRect();
    const tops = rows.map((row) => row.getBoundingClientRect().top);
    const gone = before.leaving.filter(({ row }) => !row.isConnected);
    for (const { row, frame } of gone) this.linger(row, frame);
    const glide: KeyframeAnimationOptions = { ...TIMING, delay: gone.length > 0 ? LINGER_MS : 0, fill: "backwards" };
    rows.forEach((row, index) => {
      const [from, to = 0] = [before.tops.get(row.dataset.row), tops[index]];
      if (![from ?? to, to].some((top) => top > view.top - OFF_SCREEN && top < view.bottom)) return;
      if (from === undefined) this.running.push(row.animate({ opacity: [0.3, 1] }, TIMING));
      else if (Math.abs(from - to) >= 1) {
        this.running.push(row.animate({ transform: [`translateY(${from - to}px)`, "none"] }, glide));
      }
    });
  }

  override render(): ReactNode {
    return (
      <div ref={this.box} data-dragging={this.props.dragging || undefined} style={boxStyle}>
        {this.props.children}
      </div>
    );
  }

  /** Only a picture of the row stays, so the change itself waits for nothing. */
  private linger(row: HTMLElement, { top, left, width }: DOMRect): void {
    const box = this.box.current;
    if (!box) return;
    const picture = row.cloneNode(true) as HTMLElement;
    for (const part of picture.querySelectorAll("*")) for (const name of NAMING) part.removeAttribute(name);
    const origin = box.getBoundingClientRect();
    const place = { top: `${top - origin.top}px`, left: `${left - origin.left}px`, width: `${width}px` };
    Object.assign(picture.style, { position: "absolute", ...place });
    picture.inert = true;
    box.append(picture);
    picture.animate({ opacity: [1, 1, 0] }, 1.5 * LINGER_MS).onfinish = () => picture.remove();
  }

  private rows(): HTMLElement[] {
    return [...(this.box.current?.querySelectorAll<HTMLElement>("[data-row]") ?? [])];
  }
}

const boxStyle: CSSProperties = {
  position: "relative",
  overflow: "clip",
  display: "flex",
  flexDirection: "column",
  flex: "1 1 auto",
  minHeight: 0,
};
