import { LastListMemory } from "@/features/shell/last-list-memory";
import { OutsideRequests } from "@/features/shell/outside-requests";
import { RootLayout } from "@/features/shell/root-layout";
import { UnsavedEditOffer } from "@/features/task-editor/unsaved-edit-offer";

export default function Layout() {
  return (
    <RootLayout>
      <LastListMemory />
      <UnsavedEditOffer />
      <OutsideRequests />
    </RootLayout>
  );
}

/** A link straight to a task or the paywall still has the list behind it. */
export const unstable_settings = { anchor: "(tabs)" };
