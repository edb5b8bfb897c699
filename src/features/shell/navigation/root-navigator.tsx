import { Stack } from "expo-router";
import { useState } from "react";
import { Dimensions } from "react-native";
import { goBack } from "@/components/navigation/go-back";
import { PlacementContext, useTheme } from "@/ui";
import { PaneNavigator } from "./pane-navigator";

function isTablet(): boolean {
  const { width, height } = Dimensions.get("screen");
  return Math.min(width, height) >= 600;
}

/** Chosen once, because changing navigator when the device turns would close whatever is open. */
export function RootNavigator() {
  const [tablet] = useState(isTablet);
  return tablet ? <PaneNavigator /> : <PhoneStack />;
}

function PhoneStack() {
  const { colors } = useTheme();
  return (
    <PlacementContext value={{ onBack: goBack }}>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="paywall" options={{ animation: "slide_from_bottom" }} />
      </Stack>
    </PlacementContext>
  );
}
