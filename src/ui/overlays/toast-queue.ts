export interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface ToastOptions {
  /** A smaller second line. */
  detail?: string;
  actions?: readonly ToastAction[];
  /** A toast replaces the one with the same key. Give a key to one that the next command's report must not replace. */
  key?: string;
  /** Milliseconds on screen, or Infinity. */
  duration?: number;
  /** It stays until it is dismissed by its key. */
  pinned?: boolean;
  /** For a tap on the message. */
  onPress?: () => void;
}

export interface Toast extends ToastOptions {
  id: number;
  key: string;
  message: string;
  isError: boolean;
  actions: readonly ToastAction[];
  duration: number;
}

/** The one toast on screen, and how many wait behind it. */
export interface ShownToast {
  toast: Toast;
  waiting: number;
}

interface Entry extends Toast {
  screen: string;
  addedAt: number;
  /** How much of its duration has run. */
  spent: number;
}

const REPORT_KEY = "status";
/** What happens within this time comes of one tap. */
const ONE_ACT_MS = 500;
/** After this long on screen, a toast has been read. */
const READ_MS = 3000;
/** The least time that a toast has left when it comes back, or when the pointer or the focus leaves it. */
const PARTING_MS = 3000;

const lasts = (toast: Toast): boolean => toast.duration === Infinity;

/** An error outweighs an offer, and an offer the report of a command. */
function weightOf({ isError, key, pinned }: Toast): number {
  if (isError) return 2;
  return key === REPORT_KEY || pinned ? 0 : 1;
}

/** The newest toast goes in front, but for these. */
function waitsBehind(added: Entry, other: Entry): boolean {
  // Nobody asked for it, so it must not take a button from under the finger.
  if (lasts(added) && !added.isError)
    return other.isError || !!other.pinned || (!lasts(other) && other.actions.length > 0);
  return added.addedAt - other.addedAt < ONE_ACT_MS && weightOf(other) > weightOf(added);
}

/** Shows one toast at a time. One that is covered keeps its time, so no Undo or error runs out unseen. */
export class ToastQueue {
  private entries: Entry[] = [];
  private screen = { name: "", isPassing: true };
  private isHeld = false;
  private lastId = 0;
  private changedAt = 0;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly onChange: (shown: ShownToast | null) => void) {}

  add(message: string, isError: boolean, { actions = [], ...options }: ToastOptions = {}): void {
    const key = options.key ?? (isError ? "error" : REPORT_KEY);
    const usual = isError ? 12_000 : actions.length > 0 ? 8000 : 4000;
    const duration = options.pinned ? Infinity : (options.duration ?? usual);
    const toast = { ...options, id: ++this.lastId, key, message, isError, actions, duration };
    this.change((now) => {
      const added = { ...toast, screen: this.screen.name, addedAt: now, spent: 0 };
      const isNeeded = (other: Entry) => other.actions.length > 0 || lasts(other) || other.spent < READ_MS;
      const others = this.entries.filter((other) => other.key !== key && isNeeded(other));
      const ahead = others.filter((other) => waitsBehind(added, other));
      this.entries = [...ahead, added, ...others.filter((other) => !ahead.includes(other))];
    });
  }

  dismiss(key?: string): void {
    this.change(() => {
      this.entries = this.entries.filter((entry) => (key === undefined ? entry.pinned : entry.key !== key));
    });
  }

  /** Sends the toast on screen to the back. */
  showNext(): void {
    this.change(() => {
      const shown = this.forThisScreen().slice(0, 1);
      this.entries = [...this.entries.filter((entry) => !shown.includes(entry)), ...shown];
    });
  }

  /** Stops the clock of the toast on screen, while the pointer or the focus is on it. */
  hold(isHeld: boolean): void {
    this.change(() => (this.isHeld = isHeld));
  }

  /**
   * A toast stays with its screen, where its time runs on. It comes along only if its command led here, or from a
   * passing screen, such as the editor, which has nothing to go back to.
   */
  enterScreen(name: string, isPassing: boolean): void {
    this.change((now) => {
      for (const entry of this.forThisScreen())
        if (this.screen.isPassing || now - entry.addedAt < ONE_ACT_MS) entry.screen = name;
      this.screen = { name, isPassing };
    });
  }

  private forThisScreen(): Entry[] {
    return this.entries.filter((entry) => entry.screen === this.screen.name || entry.isError || lasts(entry));
  }

  private runClocks(elapsed: number): void {
    const here = this.forThisScreen();
    const paused = this.isHeld ? here : here.slice(1);
    for (const entry of this.entries)
      entry.spent = paused.includes(entry) ? Math.min(entry.spent, entry.duration - PARTING_MS) : entry.spent + elapsed;
    this.entries = this.entries.filter(({ spent, duration }) => spent < duration);
  }

  private change(apply?: (now: number) => void): void {
    const now = performance.now();
    const [before] = this.forThisScreen();
    this.runClocks(now - this.changedAt);
    this.changedAt = now;
    apply?.(now);

    const [shown, ...waiting] = this.forThisScreen();
    if (shown !== before) this.isHeld = false;
    clearTimeout(this.timer);
    if (shown && !lasts(shown) && !this.isHeld)
      this.timer = setTimeout(() => this.change(), Math.ceil(shown.duration - shown.spent));
    this.onChange(shown ? { toast: shown, waiting: waiting.length } : null);
  }
}
