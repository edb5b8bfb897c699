// While a page scrolls, Chromium lets every ordinary task go ahead of the next frame, so a render that React cuts into
// slices holds up frames as if it were one piece. React asks for each slice through `setImmediate`, if there is one.

/** A scroll is over when it has been still for this long. */
const SCROLL_REST_MS = 150;

if (typeof scheduler !== "undefined") {
  let scrolledAt = -Infinity;
  addEventListener("scroll", ({ timeStamp }) => (scrolledAt = timeStamp), { capture: true, passive: true });
  const setImmediate = (slice: () => void): void => {
    const isScrolling = performance.now() - scrolledAt < SCROLL_REST_MS;
    void scheduler.postTask(slice, { priority: isScrolling ? "background" : "user-visible" });
  };
  Object.assign(globalThis, { setImmediate });
}

export {};
