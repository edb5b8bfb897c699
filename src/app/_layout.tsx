import { LastListMemory } from "@/features/shell/navigation/last-list-memory";
import { OutsideRequests } from "@/features/shell/outside-requests";
import { RootLayout } from "@/features/shell/root-layout";
import { ToastScreen } from "@/features/shell/toast-screen";
import { UnsavedEditOffer } from "@/features/task-editor/unsaved-edit-offer";
import { EarlyEntries } from "@/features/task-list/early-entries";

export default function Layout() {
  return (
    <RootLayout>
      <ToastScreen />
      <LastListMemory />
      <UnsavedEditOffer />
      <OutsideRequests />
      <EarlyEntries />
    </RootLayout>
  );
}

/** A link straight to a task or the paywall still has the list behind it. */
export const unstable_settings = { anchor: "(tabs)" };
