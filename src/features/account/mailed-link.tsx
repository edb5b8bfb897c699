import { useEffect, useEffectEvent, useRef, useState } from "react";

import { type LinkAction, MIN_PASSWORD, type SignedIn } from "@/core";
import { Button, FieldError, Heading, Text, useDialog } from "@/ui";

import { PasswordField } from "./password-field";
import { ServerAddressField, useServerAddress } from "./server-address";
import { useAccountAction } from "./use-account-action";

const WORDS: Record<LinkAction, { heading: string; button: string }> = {
  "verify-account": { heading: "Choose a password", button: "Create account" },
  "reset-password": { heading: "Choose a new password", button: "Save password" },
  "email-auth": { heading: "Sign in with your link", button: "Sign in" },
};

interface MailedLinkProps {
  action: LinkAction;
  linkKey: string;
  who: SignedIn | null;
  onDone: () => void;
}

/** Spends a mailed key with the server that the app is set to. A link never names the server. */
export function MailedLink({ action: kind, linkKey: key, who, onDone }: MailedLinkProps) {
  const action = useAccountAction();
  const dialog = useDialog();
  const address = useServerAddress();
  const [password, setPassword] = useState("");
  const [replaces] = useState(who?.expired ? null : who);
  const { busy, errors } = action;
  // A link that fails may belong to another server. Once offered, the field stays while it is typed in.
  const [offersAddress, setOffersAddress] = useState(false);
  if ((errors.form || errors.address) && !offersAddress) setOffersAddress(true);

  const confirmAccount = (email: string) =>
    dialog.confirm({
      title: "Is this your account?",
      message: `This link signs in as ${email}, and this device did not ask for it. Whoever owns that account will see the tasks that you add.`,
      confirmLabel: "Yes, sign in",
    });

  function spend(): void {
    const credentials = kind === "email-auth" ? { action: kind, key } : { action: kind, key, password };
    void action
      .run("spend", (client) => address.save(client).then(() => client.signIn(credentials, confirmAccount)))
      .then((worked) => worked && onDone());
  }

  // The server names a link's account only as its key is used up. If somebody is signed in, that waits for the button.
  const hasTried = useRef(kind !== "email-auth" || replaces !== null);
  const spendAtOnce = useEffectEvent(spend);
  useEffect(() => {
    if (!hasTried.current) spendAtOnce();
    hasTried.current = true;
  }, []);

  return (
    <>
      <Heading>{WORDS[kind].heading}</Heading>
      {replaces && (
        <Text color="dim">You are signed in as {replaces.email}. Going on signs you in to the link's account.</Text>
      )}
      {kind === "reset-password" && (
        <Text color="dim">This signs out your other devices, and turns off your calendar address if you have one.</Text>
      )}
      {kind !== "email-auth" && (
        <PasswordField
          autoFocus
          label="Password"
          hint={`At least ${MIN_PASSWORD} characters.`}
          autoComplete="new-password"
          value={password}
          error={errors.password}
          onChangeText={(text) => {
            setPassword(text);
            action.clearErrors();
          }}
          onSubmitEditing={spend}
        />
      )}
      {!!errors.form && <FieldError>{errors.form}</FieldError>}
      <Button variant="primary" label={WORDS[kind].button} busy={busy === "spend"} onPress={spend} />
      <Button variant="quiet" label="Cancel" onPress={onDone} />
      {offersAddress && <ServerAddressField address={address} action={action} />}
    </>
  );
}
