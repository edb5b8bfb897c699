import { useState } from "react";
import { StyleSheet } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { FadeOut, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { haptics } from "../theme/haptics";
import { SwipeBackdrop } from "./swipe-backdrop";
import { SWIPE_DISTANCE, type SwipeableProps } from "./swipeable.types";

const linger = FadeOut.duration(200);

export function Swipeable({ right, left, leaving, children }: SwipeableProps) {
  const offset = useSharedValue(0);
  const [side, setSide] = useState(0);
  const [least, most] = [left ? -Infinity : 0, right ? Infinity : 0];
  const act = (pulled: number) => (pulled > 0 ? right : left)?.onSwipe();
  const tick = haptics.tick;

  const pan = Gesture.Pan()
    .activeOffsetX([-14, 14])
    .failOffsetY([-12, 12])
    .onUpdate(({ translationX }) => {
      "worklet";
      const [before, pulled] = [offset.get(), Math.min(most, Math.max(least, translationX))];
      offset.set(pulled);
      if (Math.sign(before) !== Math.sign(pulled)) scheduleOnRN(setSide, Math.sign(pulled));
      if (Math.abs(before) < SWIPE_DISTANCE && Math.abs(pulled) >= SWIPE_DISTANCE) scheduleOnRN(tick);
    })
    .onEnd(({ translationX }, completed) => {
      "worklet";
      if (completed && Math.abs(translationX) >= SWIPE_DISTANCE) scheduleOnRN(act, translationX);
      offset.set(withTiming(0, { duration: 180 }, (settled) => settled && scheduleOnRN(setSide, 0)));
    });

  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return (
    <GestureDetector gesture={pan}>
      <Animated.View style={styles.clip} exiting={leaving ? linger : undefined}>
        <Animated.View style={sliding}>
          {side !== 0 && <SwipeBackdrop action={side > 0 ? right : left} side={side} />}
          {children}
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ clip: { overflow: "hidden" } });
