import { Screen } from "@/ui";

export function DeletedScreen() {
  return <Screen title="Recently deleted" />;
}
