import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { type ComponentProps, useState } from "react";

import { IconButton, TextField } from "@/ui";

export function PasswordField(props: ComponentProps<typeof TextField>) {
  const [isShown, setIsShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={
        <IconButton
          label={isShown ? "Hide" : "Show"}
          icon={isShown ? EyeOff : Eye}
          size={18}
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...props}
    />
  );
}
