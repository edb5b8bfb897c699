import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { freeSlots } from "@/core/domain/ranking/keywords";
import type { TokenKind } from "@/core/domain/text/tokens";
import { countOf, withCommas } from "@/core/domain/text/wording";
import { useWorkspaceState } from "@/runtime/use-workspace-state";
import { type Arriving, type Choices, groupsIn, namesFrom, newKeywords, trackedNames } from "@/core/transfer/import";
import { Button, Chip, Segmented, space, Text } from "@/ui";

import { Part } from "./part";

const NAMED_EXAMPLES = 3;
const CHIPS_AT_A_TIME = 24;
const KINDS: { value: TokenKind; label: string }[] = [
  { value: "keyword", label: "@keywords" },
  { value: "tag", label: "#tags" },
];

interface Props {
  preview: Arriving;
  choices: Choices;
  onChange(choices: Choices): void;
}

export function NameChoices({ preview, choices, onChange }: Props) {
  const { census } = preview;
  const groups = groupsIn(census);
  return (
    <>
      {groups.length > 0 && (
        <Part title="Keywords and tags" note="Keywords rank your list. Tags only label it.">
          {groups.map((group) => (
            <View key={group} style={styles.group}>
              <View style={styles.words}>
                <Text>{group}</Text>
                <Text variant="caption" color="dim" numberOfLines={2}>
                  {examples(namesFrom(census, [group]))}
                </Text>
              </View>
              <View style={styles.control}>
                <Segmented
                  label={`${group} become`}
                  options={KINDS}
                  value={choices.kinds[group] ?? "tag"}
                  onChange={(kind) => onChange({ kinds: { ...choices.kinds, [group]: kind }, tracked: null })}
                />
              </View>
            </View>
          ))}
        </Part>
      )}
      <TrackedChoice preview={preview} choices={choices} onChange={onChange} />
    </>
  );
}

function examples(names: readonly string[]): string {
  const more = names.length - NAMED_EXAMPLES;
  return names.slice(0, NAMED_EXAMPLES).join(", ") + (more > 0 ? ` and ${withCommas(more)} more` : "");
}

/** Shown only if the free plan has no room for all the new keywords. */
function TrackedChoice({ preview, choices, onChange }: Props) {
  const keywords = useWorkspaceState(({ database }) => database.keywords);
  const [shown, setShown] = useState(CHIPS_AT_A_TIME);
  const names = newKeywords(preview, choices, keywords);
  const slots = freeSlots(keywords);
  if (names.length <= slots) return null;

  const tracked = trackedNames(preview, choices, keywords);
  const isFull = tracked.length >= slots;
  const limit = `The free plan ranks by ${countOf(keywords.limit ?? 0, "keyword")}`;
  const cost = "A task with no tracked keyword goes to the bottom of the list.";
  const note =
    slots === 0
      ? `${limit}, and you track that many already. The new ones come untracked, and you can swap them in Keywords. ${cost}`
      : `${limit}, and this file brings ${withCommas(names.length)}. ${cost}${isFull ? " Choosing one more replaces the last." : ""}`;
  const toggle = (name: string): void =>
    onChange({
      ...choices,
      tracked: tracked.includes(name)
        ? tracked.filter((other) => other !== name)
        : [name, ...tracked.slice(0, slots - 1)],
    });

  return (
    <Part title={slots === 0 ? "Tracked keywords" : `Tracked keywords: ${tracked.length} of ${slots}`} note={note}>
      {slots > 0 && (
        <View style={styles.chips}>
          {names.slice(0, shown).map((name) => (
            <Chip key={name} label={`@${name}`} selected={tracked.includes(name)} onPress={() => toggle(name)} />
          ))}
          {names.length > shown && <Button variant="plain" label="More keywords" onPress={() => setShown(shown * 2)} />}
        </View>
      )}
    </Part>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.md,
    rowGap: space.xs,
    marginTop: space.xs,
  },
  words: { flexGrow: 1000, flexShrink: 1, flexBasis: 120 },
  control: { flexGrow: 1, maxWidth: "100%" },
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
});
