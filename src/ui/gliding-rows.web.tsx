import { Component, createRef, type CSSProperties, type ReactNode } from "react";

interface Props {
  /** Rows are measured only when this changes. */
  order: string;
  still: boolean;
  dragging: boolean;
  children: ReactNode;
}

type Tops = Map<string | undefined, number>;

const TIMING: KeyframeAnimationOptions = { duration: 220, easing: "cubic-bezier(0.2, 0, 0, 1)" };

/** Glides each `data-row` inside it from its old place to its new one. Only a class can measure just before an update. */
export class GlidingRows extends Component<Props> {
  private readonly box = createRef<HTMLDivElement>();

  override getSnapshotBeforeUpdate(previous: Props): Tops | null {
    const { order, still, dragging } = this.props;
    if (order === previous.order || still || dragging) return null;
    return new Map(this.rows().map((row) => [row.dataset.row, row.getBoundingClientRect().top]));
  }

  override componentDidUpdate(_props: Props, _state: unknown, before: Tops | null): void {
    if (!before?.size) return;
    const rows = this.rows();
    for (const row of rows) for (const animation of row.getAnimations()) animation.cancel();
    const tops = rows.map((row) => row.getBoundingClientRect().top);
    rows.forEach((row, index) => {
      const [from, to = 0] = [before.get(row.dataset.row), tops[index]];
      if (from === undefined) row.animate({ opacity: [0.3, 1] }, TIMING);
      else if (Math.abs(from - to) >= 1) row.animate({ transform: [`translateY(${from - to}px)`, "none"] }, TIMING);
    });
  }

  override render(): ReactNode {
    return (
      <div ref={this.box} data-dragging={this.props.dragging || undefined} style={boxStyle}>
        {this.props.children}
      </div>
    );
  }

  private rows(): HTMLElement[] {
    return [...(this.box.current?.querySelectorAll<HTMLElement>("[data-row]") ?? [])];
  }
}

const boxStyle: CSSProperties = { display: "flex", flexDirection: "column", flex: "1 1 auto", minHeight: 0 };
