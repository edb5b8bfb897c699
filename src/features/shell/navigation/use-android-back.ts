import { router, useNavigation } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";
import { destinations, isTab } from "./destinations";

/** On a tab, Android's Back leads to the whole Task List, and from there out of the app, whichever tabs came before. */
export function useAndroidBack(route: string, isFiltered: boolean): void {
  const rootStack = useNavigation();
  const back = useEffectEvent(() => {
    if (!rootStack.isFocused() || !isTab(route)) return false;
    // A link inside a task opens the tabs again, above that task.
    if (rootStack.canGoBack()) rootStack.goBack();
    else if (route !== destinations.tasks.route || isFiltered) router.navigate(destinations.tasks.href);
    else BackHandler.exitApp();
    return true;
  });
  useEffect(() => {
    if (process.env.EXPO_OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => back());
    return () => subscription.remove();
  }, []);
}
