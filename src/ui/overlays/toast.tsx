import X from "lucide-react-native/icons/x";
import { createContext, use, useEffect, useState, type ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import { IconButton } from "../controls/button";
import { OutletStore, useOutlet } from "./outlet";
import { PlainView } from "../controls/plain";
import { Text } from "../controls/text";
import { makeStyles, radius, space, TARGET } from "../theme/theme";
import { Touchable } from "../controls/touchable";

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface ToastOptions {
  /** A smaller second line. */
  detail?: string;
  actions?: readonly ToastAction[];
  /** A toast replaces the one with the same key. Give a key to one that should stay beside the usual one. */
  key?: string;
  /** Milliseconds on screen, or Infinity. */
  duration?: number;
  /** It stays until it is dismissed, and no other toast pushes it out. */
  pinned?: boolean;
  /** For a tap on the message. */
  onPress?: () => void;
}

export interface Toaster {
  show(message: string, options?: ToastOptions): void;
  error(message: string, options?: ToastOptions): void;
  /** Removes the toast with this key, or all that are not pinned. */
  dismiss(key?: string): void;
}

interface Toast extends Required<Omit<ToastOptions, "onPress">>, Pick<ToastOptions, "onPress"> {
  id: number;
  message: string;
  isError: boolean;
  shownAt: number;
}

const MOST_AT_ONCE = 2;
/** Further pinned toasts wait their turn. */
const MOST_PINNED = 3;
/** The least time that a toast has left once the pointer or the focus leaves it. */
const PARTING_MS = 2000;

function createToasts() {
  const store = new OutletStore<readonly Toast[]>([]);
  let lastId = 0;

  function add(message: string, isError: boolean, { actions = [], detail = "", ...options }: ToastOptions = {}) {
    const key = options.key ?? (isError ? "error" : "status");
    const { pinned = false, onPress } = options;
    const duration = pinned ? Infinity : (options.duration ?? (isError ? 12_000 : actions.length > 0 ? 8000 : 4000));
    const others = store.value.filter((toast) => toast.key !== key);
    const toast = { id: ++lastId, message, detail, isError, actions, key, duration, pinned, onPress };
    const all = [...others, { ...toast, shownAt: performance.now() }];
    store.set([...all.filter((each) => each.pinned), ...all.filter((each) => !each.pinned).slice(-MOST_AT_ONCE)]);
    // Android and browsers read live regions out by themselves.
    if (process.env.EXPO_OS === "ios") AccessibilityInfo.announceForAccessibility(`${message}\n${detail}`.trim());
  }

  const toaster: Toaster = {
    show: (message, options) => add(message, false, options),
    error: (message, options) => add(message, true, options),
    dismiss: (key) => store.set(store.value.filter((toast) => (key === undefined ? toast.pinned : toast.key !== key))),
  };
  return { store, toaster };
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

/** Where toasts appear. They take room in the layout instead of floating, so they never cover a control. */
export function ToastOutlet() {
  const toasts = useOutlet(useToasts().store);
  if (!toasts) return null;
  const shown = toasts.filter(({ pinned }, index) => !pinned || index < MOST_PINNED);
  const bars = (errors: boolean) =>
    shown.filter((toast) => toast.isError === errors).map((toast) => <ToastBar key={toast.id} toast={toast} />);
  return (
    <>
      {bars(true)}
      <View role={process.env.EXPO_OS === "web" ? "status" : undefined} aria-live="polite">
        {bars(false)}
      </View>
    </>
  );
}

function ToastBar({ toast }: { toast: Toast }) {
  const styles = useStyles();
  const toaster = useToast();
  const [held, setHeld] = useState<boolean>();
  const { key, duration, isError, shownAt, onPress } = toast;
  const ink = isError ? "danger" : "background";

  useEffect(() => {
    if (held || duration === Infinity) return;
    // Each screen draws the toast afresh, which must not start its time again.
    const left = Math.max(shownAt + duration - performance.now(), held === false ? PARTING_MS : 0);
    const timer = setTimeout(() => toaster.dismiss(key), left);
    return () => clearTimeout(timer);
  }, [toaster, key, duration, shownAt, held]);

  // A browser needs the status role on the lasting region above; a phone needs it on the text that it focuses.
  const statusRole = process.env.EXPO_OS === "web" ? undefined : "status";
  const messageStyle = [
    styles.message,
    toast.detail !== "" ? styles.fullWidth : toast.message.length < 20 && styles.brief,
  ];
  const message = (
    <Text
      role={isError ? "alert" : statusRole}
      aria-live={isError ? "assertive" : undefined}
      variant="label"
      numberOfLines={onPress && 2}
      weight={toast.detail === "" ? "regular" : "semibold"}
      color={ink}
      style={!onPress && messageStyle}
    >
      {toast.message}
      {toast.detail !== "" && (
        <Text variant="caption" color={ink} numeric style={styles.detail}>
          {`\n${toast.detail}`}
        </Text>
      )}
    </Text>
  );

  function choose(act: () => void): void {
    toaster.dismiss(key);
    act();
  }

  return (
    <PlainView
      style={[styles.bar, isError && styles.errorBar]}
      onPointerEnter={() => setHeld(true)}
      onPointerLeave={() => setHeld(false)}
      onFocus={() => setHeld(true)}
      onBlur={() => setHeld(false)}
    >
      {onPress ? (
        <Touchable feedback="fade" style={[messageStyle, styles.pressable]} onPress={() => choose(onPress)}>
          {message}
        </Touchable>
      ) : (
        message
      )}
      <PlainView style={[styles.actions, toast.detail !== "" && styles.belowDetail]}>
        {toast.actions.map((action) => (
          <Touchable key={action.label} feedback="fade" style={styles.action} onPress={() => choose(action.onPress)}>
            <Text variant="label" weight="bold" color={ink}>
              {action.label}
            </Text>
          </Touchable>
        ))}
        {(isError || duration === Infinity) && (
          <IconButton label="Dismiss" icon={X} size={16} color={ink} onPress={() => toaster.dismiss(key)} />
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
    borderRadius: radius.md,
    backgroundColor: colors.text,
  },
  errorBar: { backgroundColor: colors.softDanger },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 180, paddingVertical: space.md, paddingRight: 10 },
  pressable: { flexBasis: 120, minHeight: TARGET, justifyContent: "center", borderRadius: radius.sm },
  brief: { flexBasis: "auto" },
  fullWidth: { flexBasis: "100%" },
  detail: { opacity: 0.85 },
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", marginLeft: "auto", maxWidth: "100%" },
  belowDetail: { marginTop: -space.md },
  action: { minHeight: TARGET, justifyContent: "center", paddingHorizontal: 10, borderRadius: radius.sm },
}));
