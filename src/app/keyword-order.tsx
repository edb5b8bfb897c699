import { lazyScreen } from "@/features/shell/lazy-screen";

export default lazyScreen(
  async () => (await import("@/features/keyword-order/keyword-order-screen")).KeywordOrderScreen,
);
