import { useLocalSearchParams, useNavigation } from "expo-router";
import { StyleSheet, View } from "react-native";

import { LINK_ACTIONS, signedInQuery } from "@/core";
import { useLiveQuery } from "@/runtime/use-live-query";
import { Failed, Loading, Screen, space } from "@/ui";

import { MailedLink } from "./mailed-link";
import { MergePrompt } from "./merge-prompt";
import { SignInForm } from "./sign-in-form";
import { SignedInSections } from "./signed-in-sections";

type Params = { action?: string; key?: string };

export function AccountScreen() {
  const params = useLocalSearchParams<Params>();
  const navigation = useNavigation<{ setParams: (params: Params) => void }>();
  const { data: who, error, refetch } = useLiveQuery(signedInQuery);
  const action = LINK_ACTIONS.find((known) => known === params.action);

  function content() {
    if (error) return <Failed message={error.message} onRetry={() => void refetch()} />;
    if (who === undefined) return <Loading />;
    if (action && params.key) {
      const close = () => navigation.setParams({ action: undefined, key: undefined });
      return <MailedLink key={params.key} action={action} linkKey={String(params.key)} who={who} onDone={close} />;
    }
    if (who === null || who.expired) return <SignInForm expired={who} />;
    return who.approved ? <SignedInSections who={who} /> : <MergePrompt who={who} />;
  }

  return (
    <Screen title="Account" scroll>
      <View style={[styles.content, !(who?.approved && !who.expired && !action) && styles.form]}>{content()}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: space.lg }, form: { width: "100%", maxWidth: 440 } });
