import { useEffect, useMemo, useState, type ReactNode } from "react";
import { View } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import { LONG_PRESS_MS } from "./sortable-list.types";

const GRIP_SLOP = 4;

/** The gesture that drags a lifted row, and a wrapper for the parts of the list that it must leave alone. */
export function useDragPan(hasGrips = false) {
  // Until the long press, a vertical pan scrolls and a horizontal one swipes the row.
  // The pan covers the whole list and cancels every touch under it, so it would take a text field's own long press.
  const [isOffRows, setOffRows] = useState(false);
  const pan = useMemo(() => {
    const gesture = Gesture.Pan().enabled(!isOffRows);
    return hasGrips
      ? gesture.activeOffsetY([-GRIP_SLOP, GRIP_SLOP])
      : gesture.activateAfterLongPress(LONG_PRESS_MS + 20);
  }, [isOffRows, hasGrips]);
  const offRows = (part: ReactNode) => <View onTouchStart={() => setOffRows(true)}>{part}</View>;
  useEffect(() => {
    if (!isOffRows) return;
    // Once switched off, a gesture stays out of the touch that is under way.
    const timer = setTimeout(() => setOffRows(false), LONG_PRESS_MS);
    return () => clearTimeout(timer);
  }, [isOffRows]);
  return { pan, offRows };
}
