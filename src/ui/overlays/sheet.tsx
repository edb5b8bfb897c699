import { DialogOutlet } from "./dialog";
import { SheetFrame, type SheetFrameProps } from "./sheet-frame";
import { ToastOutlet } from "./toast";

export interface SheetProps extends Omit<SheetFrameProps, "outlets"> {
  /** The content is mounted only while this holds. */
  visible?: boolean;
}

/** A bottom sheet in a narrow window, and a centred dialog in a wide one. */
export function Sheet({ visible = true, ...props }: SheetProps) {
  if (!visible) return null;
  // iOS presents a second modal only from inside the first, so dialogs open from here while the sheet is up.
  const outlets = (
    <>
      <ToastOutlet />
      <DialogOutlet />
    </>
  );
  return <SheetFrame {...props} outlets={outlets} />;
}
