import { ScrollView, StyleSheet, View, type ScrollViewProps } from "react-native";
import { useStore } from "@/use-store";
import type { ListViewport } from "./list-viewport";

/** Below the end of a list of 100,000 rows, and still exact to the point in the 32-bit floats of layout. */
const MARKER_TOP = 15_000_000;
const FOLLOW_FIRST_CHILD = { minIndexForVisible: 0 };

interface SteadyScrollViewProps extends ScrollViewProps {
  viewport: ListViewport;
  onViewChange: (cause: "scroll" | "layout") => void;
}

/**
 * Applies the viewport's corrections. `scrollTo` would be a frame late and end a fling. The system's own
 * `maintainVisibleContentPosition` does neither, but would follow a row that is re-ranked, so it gets a marker to follow.
 */
export function SteadyScrollView({ viewport, onViewChange, children, ...props }: SteadyScrollViewProps) {
  return (
    <ScrollView
      {...props}
      removeClippedSubviews={false}
      maintainVisibleContentPosition={FOLLOW_FIRST_CHILD}
      onLayout={(event) => {
        viewport.resized(event.nativeEvent.layout.height);
        onViewChange("layout");
        props.onLayout?.(event);
      }}
      onScroll={(event) => {
        viewport.scrolled(event.nativeEvent.contentOffset.y);
        onViewChange("scroll");
        props.onScroll?.(event);
      }}
    >
      <Marker viewport={viewport} />
      {children}
    </ScrollView>
  );
}

function Marker({ viewport }: { viewport: ListViewport }) {
  const correction = useStore(viewport.subscribe, viewport.correction);
  return <View collapsable={false} style={[styles.marker, { top: MARKER_TOP + correction }]} />;
}

const styles = StyleSheet.create({ marker: { position: "absolute", width: 0, height: 0 } });
