import Ellipsis from "lucide-react-native/icons/ellipsis";
import { useRef } from "react";
import type { View } from "react-native";
import { IconButton, type IconButtonProps } from "../controls/button";
import { useDialog } from "./dialog";
import type { Choice } from "./dialog-choose";
import type { Anchor } from "./sheet-frame";

export interface MenuItem extends Choice {
  onPress: () => void;
}

/** Opens a menu without a button of its own, as for a right click or a key. */
export function useMenu(): (title: string, items: readonly MenuItem[], anchor?: Anchor) => Promise<void> {
  const dialog = useDialog();
  return async (title, items, anchor) => {
    const chosen = await dialog.choose({ title, anchor, options: items.map((item) => ({ ...item, value: item })) });
    chosen?.onPress();
  };
}

export interface MenuProps extends Omit<IconButtonProps, "icon" | "onPress" | "ref"> {
  icon?: IconButtonProps["icon"];
  /** The heading of the sheet in a narrow window; the button's label if left out. */
  title?: string;
  /** A function is called only when the menu opens, which suits a menu in every row. */
  items: readonly MenuItem[] | (() => readonly MenuItem[]);
}

/** A "…" button that opens a popover in a wide window and a sheet in a narrow one. */
export function Menu({ icon = Ellipsis, title, items, ...button }: MenuProps) {
  const openMenu = useMenu();
  const trigger = useRef<View>(null);
  const open = () => {
    const box = trigger.current?.getBoundingClientRect?.();
    const anchor = box && { x: box.right, y: box.bottom };
    void openMenu(title ?? button.label, typeof items === "function" ? items() : items, anchor);
  };
  return <IconButton {...button} ref={trigger} icon={icon} aria-haspopup="dialog" onPress={open} />;
}
