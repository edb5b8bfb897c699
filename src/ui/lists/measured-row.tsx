import { useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";
import type { ListViewport } from "./list-viewport";

interface MeasuredRowProps extends ViewProps {
  viewport: ListViewport;
  index: number;
}

export function MeasuredRow({ viewport, index, ...props }: MeasuredRowProps) {
  const row = useRef<View>(null);
  // `onLayout` comes after the frame has been shown, and not at all for a row that only changes its index.
  useLayoutEffect(() => {
    row.current?.measure((_x, _y, _width, height) => viewport.rowMeasured(index, height));
    return viewport.rowDrawn(index);
  }, [viewport, index]);
  return (
    <View
      ref={row}
      role="listitem"
      onLayout={({ nativeEvent }) => viewport.rowMeasured(index, nativeEvent.layout.height)}
      {...props}
    />
  );
}
