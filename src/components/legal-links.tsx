import { Linking, StyleSheet, View } from "react-native";
import { Button, space, useToast } from "@/ui";

const LINKS = [
  { label: "Privacy policy", url: process.env.EXPO_PUBLIC_PRIVACY_URL },
  { label: "Terms of use", url: process.env.EXPO_PUBLIC_TERMS_URL },
].flatMap(({ label, url }) => (url ? { label, url } : []));

/** The pages that the stores require, as far as this build names them. */
export function LegalLinks() {
  const toast = useToast();
  if (LINKS.length === 0) return null;
  return (
    <View style={styles.links}>
      {LINKS.map(({ label, url }) => (
        <Button
          key={label}
          variant="plain"
          label={label}
          onPress={() => void Linking.openURL(url).catch(() => toast.error(`${url} could not be opened.`))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: space.sm },
});
