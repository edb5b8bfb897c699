import { useRef, useState } from "react";
import { Animated, type GestureResponderEvent, type ViewProps } from "react-native";

/** A sheet that is let go this far down closes. */
const CLOSING_DISTANCE = 72;

/** Lets a bottom sheet follow a finger on its `grip`, and close when it is pulled down. */
export function usePullDown(onClose: () => void): { pulled: Animated.Value; grip: ViewProps } {
  const [pulled] = useState(() => new Animated.Value(0));
  const startY = useRef(0);
  const distanceOf = ({ nativeEvent }: GestureResponderEvent) => Math.max(0, nativeEvent.pageY - startY.current);
  const settle = () =>
    Animated.timing(pulled, { toValue: 0, duration: 150, useNativeDriver: process.env.EXPO_OS !== "web" }).start();
  return {
    pulled,
    grip: {
      onStartShouldSetResponder: () => true,
      onResponderGrant: ({ nativeEvent }) => {
        startY.current = nativeEvent.pageY;
      },
      onResponderMove: (event) => pulled.setValue(distanceOf(event)),
      onResponderRelease: (event) => {
        // A sheet that is busy may decline to close, so it settles either way.
        settle();
        if (distanceOf(event) >= CLOSING_DISTANCE) onClose();
      },
      onResponderTerminate: settle,
    },
  };
}
