import { router } from "expo-router";
import Compass from "lucide-react-native/icons/compass";
import { Button, Empty, Screen } from "@/ui";

export function NotFoundScreen() {
  return (
    <Screen title="Not found">
      <Empty icon={Compass} message="There is nothing at this address.">
        <Button label="Go to Tasks" onPress={() => router.dismissTo("/")} />
      </Empty>
    </Screen>
  );
}
