export { RootLayout as default } from "@/features/shell/root-layout";

/** A link straight to a task or the paywall still has the list behind it. */
export const unstable_settings = { anchor: "(tabs)" };
