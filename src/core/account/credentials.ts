import { Refusal } from "@/core/domain/refusal";
import { characterCount } from "@/core/domain/records/task-input";
import { withCommas } from "@/core/domain/text/wording";

export const MIN_PASSWORD = 8;
const MAX_PASSWORD = 1000;

/** What a mailed link asks the app to do. */
export const LINK_ACTIONS = ["verify-account", "email-auth", "reset-password"] as const;
export type LinkAction = (typeof LINK_ACTIONS)[number];

export type MailRequest = "create-account" | "email-auth-request" | "reset-password-request";

export type Credentials =
  | { action: "login"; email: string; password: string }
  | { action: "email-auth"; key: string }
  | { action: "verify-account" | "reset-password"; key: string; password: string };

/** Catches slips before a request is made. The server has the last word. */
export function checkedEmail(typed: string): string {
  const email = typed.trim();
  if (!/^[^\s@]+@[^\s@]+$/.test(email))
    throw new Refusal("Enter your e-mail address, such as you@example.com.", "email");
  return email;
}

export function checkedCredentials(credentials: Credentials): Credentials {
  if (credentials.action === "email-auth") return credentials;
  if (characterCount(credentials.password) > MAX_PASSWORD)
    throw new Refusal(`A password has at most ${withCommas(MAX_PASSWORD)} characters.`, "password");
  if (credentials.action === "login") {
    const email = checkedEmail(credentials.email);
    if (credentials.password === "") throw new Refusal("Enter your password.", "password");
    return { ...credentials, email };
  }
  if (characterCount(credentials.password) >= MIN_PASSWORD) return credentials;
  throw new Refusal(`Choose a password of at least ${MIN_PASSWORD} characters.`, "password");
}
