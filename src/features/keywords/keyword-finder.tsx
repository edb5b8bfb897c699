import Search from "lucide-react-native/icons/search";
import { StyleSheet } from "react-native";
import { searchable } from "@/core/domain/records/filter";
import { space, TextField } from "@/ui";

/** A list this short is quicker to read than to search. */
export const MOST_WITHOUT_FINDER = 15;

export function matching<Row extends { name: string }>(keywords: Row[], query: string): Row[] {
  const wanted = searchable(query.trim().replace(/^@/, ""));
  return wanted === "" ? keywords : keywords.filter(({ name }) => searchable(name).includes(wanted));
}

interface KeywordFinderProps {
  query: string;
  onChange: (query: string) => void;
  found: number;
}

export function KeywordFinder({ query, onChange, found }: KeywordFinderProps) {
  return (
    <TextField
      hideLabel
      label="Find a keyword"
      placeholder="Find a keyword"
      icon={Search}
      autoCapitalize="none"
      autoCorrect={false}
      value={query}
      onChangeText={onChange}
      hint={found === 0 ? "No keyword has that in its name." : undefined}
      containerStyle={styles.finder}
    />
  );
}

const styles = StyleSheet.create({ finder: { paddingHorizontal: space.gutter, paddingVertical: space.sm } });
