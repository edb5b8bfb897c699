import type { LocalValue } from "@/core/db/engine/local-values";

/** Who is signed in on this device. Tokens are kept apart, among the platform's secrets. */
export interface SignedIn {
  address: string;
  userId: string;
  email: string;
  proSync: boolean;
  /** It lacks Pro+Sync, and the server takes no purchases: only its operator can help. */
  needsGrant?: boolean;
  /** Whether the person has agreed to sync this device's workspace with the account. Until then no row is sent. */
  approved: boolean;
  /** The server no longer accepts this device's session. */
  expired: boolean;
  /** The session has expired because the account is gone, so signing in again cannot help. */
  deleted?: boolean;
}

export const SIGNED_IN: LocalValue<SignedIn | null> = { key: "account", initial: null };

/** Whether a server has yet to hear of a sign-out. Asking this needs no keychain. */
export const HAS_SESSIONS_TO_END: LocalValue<boolean> = { key: "hasSessionsToEnd", initial: false };

/** Null stands for the app's default. */
export const CHOSEN_ADDRESS: LocalValue<string | null> = { key: "serverAddress", initial: null };

/** Tokens and sync state belong to one account on one server. */
export const ownerOf = ({ address, userId }: Pick<SignedIn, "address" | "userId">): string => `${address} ${userId}`;
