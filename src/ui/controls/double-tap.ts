import type { GestureResponderEvent } from "react-native";

const DOUBLE_TAP_MS = 500;
/** About half of a touch target, so that a quick tap on the next control still counts. */
const SAME_SPOT = 24;

/** What a phone's touch and a browser's click tell of themselves. A key or a screen reader presses at no place. */
interface Press {
  pageX?: number;
  pageY?: number;
  timestamp?: number;
  timeStamp?: number;
  pointerType?: string;
  detail?: number;
}

let lastTap = { x: 0, y: 0, at: -Infinity };

/** Call it once for each press. */
export function isSecondTap({ pageX: x, pageY: y, timestamp, timeStamp, pointerType, detail }: Press): boolean {
  if (!x || !y || detail === 0) return false;
  // The event's own time, since a busy app may hear of it late.
  const at = timestamp ?? timeStamp ?? 0;
  // The system counts a mouse's clicks itself, so two separate clicks are never taken for one, however quick.
  const isRepeated = pointerType === "mouse" ? detail !== 1 : Math.hypot(x - lastTap.x, y - lastTap.y) < SAME_SPOT;
  if (isRepeated && at - lastTap.at < DOUBLE_TAP_MS) return true;
  lastTap = { x, y, at };
  return false;
}

/** Makes a double tap act once. Its second half would land on whatever the first has brought under the finger. */
export function ignoringSecondTap(onPress: (event: GestureResponderEvent) => void) {
  return (event: GestureResponderEvent): void => {
    if (!isSecondTap(event.nativeEvent)) onPress(event);
  };
}
