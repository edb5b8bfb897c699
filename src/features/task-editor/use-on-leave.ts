import { useNavigation } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

/** Calls back when the screen is closed or covered, and when the app or its tab goes out of sight. */
export function useOnLeave(onLeave: () => void): void {
  const navigation = useNavigation();
  const leave = useEffectEvent(onLeave);
  useEffect(() => navigation.addListener("blur", () => leave()), [navigation]);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => state === "background" && leave());
    return () => {
      subscription?.remove();
      leave();
    };
  }, []);
}
