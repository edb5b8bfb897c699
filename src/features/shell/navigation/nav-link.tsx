import type { GestureResponderEvent } from "react-native";
import { Touchable, type TouchableProps } from "@/ui";

interface NavLinkProps extends Omit<TouchableProps, "onPress"> {
  href: string;
  current: boolean;
  onFollow: (href: string) => void;
}

/** A tab on a phone, and a real link in a browser. */
export function NavLink({ href, current, onFollow, ...props }: NavLinkProps) {
  const follow = (event?: GestureResponderEvent) => {
    // With a modifier key held, the browser opens the link its own way.
    const { ctrlKey, metaKey, shiftKey } = (event?.nativeEvent ?? {}) as Partial<MouseEvent>;
    if (ctrlKey || metaKey || shiftKey) return;
    event?.preventDefault();
    onFollow(href);
  };
  const semantics =
    process.env.EXPO_OS === "web"
      ? ({ role: "link", href, "aria-current": current ? "page" : undefined } as const)
      : ({ role: "tab", "aria-selected": current } as const);
  return <Touchable {...semantics} {...props} onPress={follow} />;
}
