import X from "lucide-react-native/icons/x";
import { createContext, use, useEffect, useLayoutEffect, useState, type ReactNode } from "react";
import { AccessibilityInfo, useWindowDimensions, View } from "react-native";
import { IconButton } from "../controls/button";
import { OutletStore, useOutlet } from "./outlet";
import { PlainView } from "../controls/plain";
import { Text } from "../controls/text";
import { fillsLine, makeStyles, radius, space, TARGET } from "../theme/theme";
import { Touchable } from "../controls/touchable";
import { ToastQueue, type ShownToast, type Toast, type ToastOptions } from "./toast-queue";

export interface Toaster {
  show(message: string, options?: ToastOptions): void;
  error(message: string, options?: ToastOptions): void;
  /** Removes the toast with this key, or all that are not pinned. */
  dismiss(key?: string): void;
}

function createToasts() {
  const store = new OutletStore<ShownToast | null>(null);
  const queue = new ToastQueue((shown) => {
    // Android and browsers read live regions out by themselves.
    if (process.env.EXPO_OS === "ios" && shown && shown.toast !== store.value?.toast)
      AccessibilityInfo.announceForAccessibility([shown.toast.message, shown.toast.detail].join("\n").trim());
    store.set(shown);
  });
  const toaster: Toaster = {
    show: (message, options) => queue.add(message, false, options),
    error: (message, options) => queue.add(message, true, options),
    dismiss: (key) => queue.dismiss(key),
  };
  return { store, queue, toaster };
}

const ToastContext = createContext<ReturnType<typeof createToasts> | null>(null);

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toasts] = useState(createToasts);
  return <ToastContext value={toasts}>{children}</ToastContext>;
}

function useToasts() {
  const toasts = use(ToastContext);
  if (!toasts) throw new Error("Toasts need a UiProvider");
  return toasts;
}

export function useToast(): Toaster {
  return useToasts().toaster;
}

/** Names the screen that new toasts are about. A passing screen hands its toasts on to the next. */
export function useToastScreen(name: string, isPassing: boolean): void {
  const { queue } = useToasts();
  useLayoutEffect(() => queue.enterScreen(name, isPassing), [queue, name, isPassing]);
}

/** Where the toast appears. It takes room in the layout instead of floating, so it never covers a control. */
export function ToastOutlet() {
  const shown = useOutlet(useToasts().store);
  if (shown === undefined) return null;
  const bar = shown && <ToastBar key={shown.toast.id} {...shown} />;
  return (
    <>
      {shown?.toast.isError && bar}
      <View role={process.env.EXPO_OS === "web" ? "status" : undefined} aria-live="polite">
        {!shown?.toast.isError && bar}
      </View>
    </>
  );
}

/** With less room than this beside its buttons, a message takes a line of its own. */
function leastWidthOf({ message, detail, onPress }: Toast): number {
  if (onPress) return 120;
  if (detail) return 160;
  return message.length < 22 ? 84 : 180;
}

function ToastBar({ toast, waiting }: ShownToast) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { queue } = useToasts();
  const { key, detail, duration, isError, onPress } = toast;
  const ink = isError ? "danger" : "onToast";
  const actionInk = isError ? "danger" : "toastAccent";
  const hold = () => queue.hold(true);
  const release = () => queue.hold(false);
  // A bar that goes with its sheet or screen gets no word that the pointer has left.
  useEffect(() => () => queue.hold(false), [queue]);

  // A browser needs the status role on the lasting region above; a phone needs it on the text that it focuses.
  const statusRole = process.env.EXPO_OS === "web" ? undefined : "status";
  const messageStyle = [styles.message, !!detail && styles.withDetail, { flexBasis: leastWidthOf(toast) * fontScale }];
  const message = (
    <Text
      role={isError ? "alert" : statusRole}
      aria-live={isError ? "assertive" : undefined}
      variant="label"
      numberOfLines={onPress && 2}
      weight={detail ? "semibold" : "regular"}
      color={ink}
      style={!onPress && messageStyle}
    >
      {toast.message}
      {!!detail && (
        <Text variant="caption" color={ink} numeric style={styles.detail}>
          {`\n${detail}`}
        </Text>
      )}
    </Text>
  );

  function choose(act: () => void): void {
    queue.dismiss(key);
    act();
  }

  return (
    <PlainView
      style={[styles.bar, isError && styles.errorBar]}
      onPointerEnter={hold}
      onPointerLeave={release}
      onFocus={hold}
      onBlur={release}
    >
      {onPress ? (
        <Touchable feedback="fade" style={[messageStyle, styles.pressable]} onPress={() => choose(onPress)}>
          {message}
        </Touchable>
      ) : (
        message
      )}
      <PlainView style={styles.actions}>
        {toast.actions.map((action) => (
          <Touchable key={action.label} feedback="fade" style={styles.action} onPress={() => choose(action.onPress)}>
            <Text variant="label" weight="semibold" color={actionInk}>
              {action.label}
            </Text>
          </Touchable>
        ))}
        {waiting > 0 && (
          <Touchable
            aria-label={`Next message, ${waiting} waiting`}
            feedback="fade"
            style={styles.action}
            onPress={() => queue.showNext()}
          >
            <Text variant="caption" weight="medium" color={ink} numeric center style={styles.waiting}>
              +{waiting}
            </Text>
          </Touchable>
        )}
        {(isError || duration === Infinity) && (
          <IconButton label="Dismiss" icon={X} size={16} color={ink} onPress={() => queue.dismiss(key)} />
        )}
      </PlainView>
    </PlainView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    marginHorizontal: space.md,
    marginVertical: space.xs,
    paddingLeft: space.lg,
    paddingRight: 6,
    borderRadius: radius.md + 2,
    backgroundColor: colors.toast,
  },
  errorBar: { backgroundColor: colors.softDanger },
  message: { ...fillsLine, paddingVertical: space.md, paddingRight: 10 },
  pressable: { minHeight: TARGET, justifyContent: "center", borderRadius: radius.sm },
  withDetail: { paddingVertical: space.sm },
  detail: { opacity: 0.85 },
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", marginLeft: "auto", maxWidth: "100%" },
  action: { minHeight: TARGET, justifyContent: "center", paddingHorizontal: 10, borderRadius: radius.sm },
  waiting: {
    minWidth: 28,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
}));
