import { lazyScreen } from "@/features/shell/lazy-screen";

export default lazyScreen(async () => (await import("@/features/paywall/subscription-screen")).SubscriptionScreen);
