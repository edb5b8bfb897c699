import { lazyScreen } from "@/features/shell/navigation/lazy-screen";

export default lazyScreen(async () => (await import("@/features/views/views-screen")).ViewsScreen);
