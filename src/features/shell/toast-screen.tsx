import { usePathname, useSegments } from "expo-router";
import { useState } from "react";
import { useToastScreen, useWide } from "@/ui";

/** Tells the toasts which screen they are on. Beside the editor, that is still the list. */
export function ToastScreen() {
  const pathname = usePathname();
  const wide = useWide();
  const isOverTabs = useSegments()[0] !== "(tabs)";
  const [lastTab, setLastTab] = useState("/");
  if (!isOverTabs && pathname !== lastTab) setLastTab(pathname);
  const coversTabs = isOverTabs && !wide;
  useToastScreen(coversTabs ? pathname : lastTab, coversTabs);
  return null;
}
