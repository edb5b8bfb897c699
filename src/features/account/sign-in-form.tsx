import MailCheck from "lucide-react-native/icons/mail-check";
import UserX from "lucide-react-native/icons/user-x";
import { useRef, useState } from "react";
import { type TextInput, View } from "react-native";

import type { MailRequest, SignedIn, SyncClient } from "@/core";
import { Button, Card, Empty, FieldError, makeStyles, space, Text, TextField } from "@/ui";

import { PasswordField } from "./password-field";
import { ServerAddressField, useServerAddress } from "./server-address";
import { useAccountAction } from "./use-account-action";

const MAIL_PURPOSES: Record<MailRequest, string> = {
  "create-account": "to choose a password",
  "email-auth-request": "to sign in",
  "reset-password-request": "to choose a new password",
};

/** `expired` is the account whose session the server no longer accepts, if any. */
export function SignInForm({ expired }: { expired: SignedIn | null }) {
  const styles = useStyles();
  const action = useAccountAction();
  const address = useServerAddress();
  const passwordInput = useRef<TextInput>(null);
  const [email, setEmail] = useState(expired?.email ?? "");
  const [password, setPassword] = useState("");
  const [mailed, setMailed] = useState<MailRequest | null>(null);
  const { busy, errors } = action;

  const send = (name: string, work: (client: SyncClient) => Promise<unknown>) =>
    action.run(name, (client) => address.save(client).then(() => work(client)));
  const signIn = () => void send("login", (client) => client.signIn({ action: "login", email, password }));
  const mailing = (request: MailRequest) => ({
    busy: busy === request,
    onPress: () => void send(request, (client) => client.requestMail(request, email).then(() => setMailed(request))),
  });
  const typing = (set: (text: string) => void) => (text: string) => {
    set(text);
    action.clearErrors();
  };

  const signOut = () => void action.run("out", (client) => client.signOut());

  if (expired?.deleted) {
    return (
      <Card role="status">
        <Empty
          icon={UserX}
          title="Account deleted"
          message={`The account ${expired.email} has been deleted, so sync has stopped. Your tasks are safe here.`}
        >
          <Button variant="primary" label="Carry on without an account" onPress={signOut} />
        </Empty>
      </Card>
    );
  }

  if (mailed) {
    return (
      <Card role="status">
        <Empty
          icon={MailCheck}
          title="Check your e-mail"
          message={`We sent a link to ${email.trim()}. Open it on this device ${MAIL_PURPOSES[mailed]}.`}
        >
          <Button variant="plain" label="Back to sign-in" onPress={() => setMailed(null)} />
        </Empty>
      </Card>
    );
  }

  return (
    <>
      <Text color="dim">
        {expired
          ? "You have been signed out, so sync has stopped. Your tasks are safe here. Sign in again to carry on."
          : "With Pro+Sync, an account keeps your tasks the same on all your devices. Everything else works without one."}
      </Text>
      <TextField
        label="E-mail"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        value={email}
        error={errors.email}
        onChangeText={typing(setEmail)}
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <PasswordField
        ref={passwordInput}
        label="Password"
        autoComplete="current-password"
        value={password}
        error={errors.password}
        onChangeText={typing(setPassword)}
        onSubmitEditing={signIn}
      />
      {!!errors.form && <FieldError>{errors.form}</FieldError>}
      <View style={styles.buttons}>
        <Button variant="primary" label="Sign in" busy={busy === "login"} onPress={signIn} />
        <Button label="E-mail me a sign-in link" {...mailing("email-auth-request")} />
        <View style={styles.links}>
          <Button variant="plain" label="Create account" {...mailing("create-account")} />
          <Button variant="plain" label="Forgot password?" {...mailing("reset-password-request")} />
        </View>
      </View>
      <View style={styles.server}>
        <ServerAddressField address={address} action={action} />
      </View>
      {expired && <Button variant="quiet" label="Stay signed out" onPress={signOut} />}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  buttons: { gap: space.sm },
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
  server: { paddingTop: space.lg, borderTopWidth: 1, borderColor: colors.line },
}));
