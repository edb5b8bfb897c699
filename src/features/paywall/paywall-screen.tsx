import { Screen } from "@/ui";

export function PaywallScreen() {
  return <Screen title="Updraft Pro" />;
}
