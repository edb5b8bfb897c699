import { useRef, useState, type CSSProperties, type MouseEvent, type PointerEvent } from "react";
import { SwipeBackdrop } from "./swipe-backdrop";
import { SWIPE_DISTANCE, type SwipeableProps } from "./swipeable.types";

const SLOP = 10;

export function Swipeable({ right, left, leaving, children }: SwipeableProps) {
  const start = useRef<{ x: number; y: number } | null>(null);
  /** Stays set through the click that a mouse sends after the swipe. */
  const swiped = useRef(false);
  const [slide, setSlide] = useState({ offset: 0, side: 0, held: false });

  const follow = (event: PointerEvent) => {
    if (!start.current) return;
    const [x, y] = [event.clientX - start.current.x, event.clientY - start.current.y];
    if (!swiped.current) {
      if (Math.max(Math.abs(x), Math.abs(y)) < SLOP && event.buttons !== 0) return;
      if (event.buttons === 0 || Math.abs(x) < Math.abs(y) || event.currentTarget.closest("[data-dragging]")) {
        start.current = null;
        return;
      }
      swiped.current = true;
      event.currentTarget.setPointerCapture(event.pointerId);
    }
    const offset = (x > 0 ? right : left) ? x : 0;
    setSlide({ offset, side: Math.sign(offset), held: true });
  };

  const release = (event: PointerEvent) => {
    const pulled = start.current && swiped.current ? event.clientX - start.current.x : 0;
    start.current = null;
    if (!swiped.current) return;
    setSlide(({ side }) => ({ offset: 0, side, held: false }));
    setTimeout(() => (swiped.current = false));
    if (event.type === "pointerup" && Math.abs(pulled) >= SWIPE_DISTANCE) (pulled > 0 ? right : left)?.onSwipe();
  };

  // Keeps a swipe from also opening the row, or from starting a drag when it drifts up or down.
  const swallow = (event: MouseEvent) => swiped.current && event.stopPropagation();

  const sliding = {
    transform: `translateX(${slide.offset}px)`,
    transition: slide.held ? "none" : "transform 180ms ease-out",
  };
  return (
    <div
      style={clipStyle}
      data-leaving={leaving || undefined}
      onPointerDown={({ button, clientX, clientY }) => {
        start.current = button === 0 ? { x: clientX, y: clientY } : null;
        swiped.current = false;
      }}
      onPointerMove={follow}
      onPointerUp={release}
      onPointerCancel={release}
      onMouseMove={swallow}
      onClickCapture={swallow}
    >
      <div style={slide.side === 0 ? undefined : sliding}>
        <SwipeBackdrop action={slide.side === 0 ? undefined : slide.side > 0 ? right : left} side={slide.side} />
        {children}
      </div>
    </div>
  );
}

const clipStyle: CSSProperties = {
  // Besides clipping, this lets the browser keep what it painted of a row while others come and go.
  contain: "content",
  touchAction: "pan-y pinch-zoom",
  userSelect: "none",
  WebkitUserSelect: "none",
};
