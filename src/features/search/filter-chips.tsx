import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { DUE_LABELS, exclusionWords, STATUS_LABELS } from "@/components/filter-words";
import { keepFocusInField } from "@/components/quick-add/use-token-completion";
import { dueRanges, excludedTokens, withDueRanges, withToken, withTypedTokens } from "@/core/domain/records/filter";
import type { Filter, StatusChip } from "@/core/domain/records/records";
import { SIGILS, type TokenKind } from "@/core/domain/text/tokens";
import { Chip, makeStyles, space, useWide } from "@/ui";
import { finished, withoutName, type HalfTyped, type KnownNames } from "./typed-filter";

/** How many names a row has at first, and after More. The rest are reached by typing their first letters. */
const NAMES = { wide: 6, narrow: 12, more: 60 };
const STATUSES = Object.keys(STATUS_LABELS) as StatusChip[];
const DUE_RANGES = Object.keys(DUE_LABELS) as (keyof typeof DUE_LABELS)[];

interface FilterChipsProps {
  filter: Filter;
  known: KnownNames;
  half: HalfTyped | undefined;
  onChange: (filter: Filter) => void;
}

function toggled<Value>(all: readonly Value[], chosen: readonly Value[], value: Value): Value[] {
  return all.filter((other) => chosen.includes(other) !== (other === value));
}

export function FilterChips(props: FilterChipsProps) {
  const styles = useStyles();
  const { filter, onChange } = props;
  const ranges = dueRanges(filter);
  return (
    <View style={styles.chips}>
      <NameChips kind="keyword" {...props} />
      <NameChips kind="tag" {...props} />
      <ChipRow label="Status and due date">
        {STATUSES.map((chip) => (
          <Chip
            key={chip}
            label={STATUS_LABELS[chip]}
            selected={filter.status.includes(chip)}
            onPress={() => onChange({ ...filter, status: toggled(STATUSES, filter.status, chip) })}
          />
        ))}
        <View style={styles.divider} />
        {DUE_RANGES.map((due) => (
          <Chip
            key={due}
            label={DUE_LABELS[due]}
            selected={ranges.includes(due)}
            onPress={() => onChange(withDueRanges(filter, toggled(DUE_RANGES, ranges, due)))}
          />
        ))}
      </ChipRow>
    </View>
  );
}

function NameChips({ kind, filter, known, half, onChange }: FilterChipsProps & { kind: TokenKind }) {
  const wide = useWide();
  const [showsMore, setShowsMore] = useState(false);
  const atFirst = wide ? NAMES.wide : NAMES.narrow;
  if (half?.token.kind === kind) {
    return (
      <ChipRow key="suggestions" label="Suggestions" keepsFocus>
        {half.names.map((name) => (
          <Chip
            key={name}
            label={SIGILS[kind] + name}
            tone={name === half.likeliest ? "accent" : "neutral"}
            onPress={() => onChange(finished(filter, half, name))}
          />
        ))}
      </ChipRow>
    );
  }
  const chosen = withTypedTokens(filter)[kind === "keyword" ? "keywordIds" : "tagIds"];
  const excluded = excludedTokens(withTypedTokens(filter)).flatMap((token) => (token.kind === kind ? token.name : []));
  const offered = known[kind].slice(0, showsMore ? NAMES.more : atFirst).filter((name) => !excluded.includes(name));
  const names = [...new Set([...chosen, ...offered])];
  if (names.length + excluded.length === 0) return null;
  // Chosen names lead, and the key scrolls the row back to them, so no filter is at work out of sight.
  return (
    <ChipRow scrollKey={[...excluded, ...chosen].join()} label={kind === "keyword" ? "Keywords" : "Tags"}>
      {excluded.map((name) => (
        <Chip
          key={name}
          label={exclusionWords({ kind, name })}
          selected
          onPress={() => onChange(withoutName(filter, kind, name))}
        />
      ))}
      {names.map((name) => (
        <Chip
          key={name}
          label={SIGILS[kind] + name}
          selected={chosen.includes(name)}
          onPress={() => onChange((chosen.includes(name) ? withoutName : withToken)(filter, kind, name))}
        />
      ))}
      <Chip
        label="Not…"
        aria-label={`Not a ${kind}`}
        tone="neutral"
        onPress={() => onChange({ ...filter, query: `${filter.query} -${SIGILS[kind]}`.trimStart() })}
      />
      {known[kind].length > atFirst && (
        <Chip
          label={showsMore ? "Fewer" : "More"}
          aria-label={`${showsMore ? "Fewer" : "More"} ${kind}s`}
          icon={showsMore ? Minus : Plus}
          tone="neutral"
          onPress={() => setShowsMore(!showsMore)}
        />
      )}
    </ChipRow>
  );
}

interface ChipRowProps {
  label: string;
  /** A press leaves the caret in the search box. */
  keepsFocus?: boolean;
  scrollKey?: string;
  children: ReactNode;
}

/** One line that scrolls under a thumb; a mouse gets as many lines as it takes. */
function ChipRow({ label, keepsFocus, scrollKey, children }: ChipRowProps) {
  const styles = useStyles();
  const wide = useWide();
  const group = {
    role: "group",
    "aria-label": label,
    ...(keepsFocus && process.env.EXPO_OS === "web" && { onMouseDown: keepFocusInField }),
  } as const;
  if (wide) {
    return (
      <View {...group} style={[styles.row, styles.wrapping]}>
        {children}
      </View>
    );
  }
  return (
    <ScrollView
      key={scrollKey}
      {...group}
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chips: { paddingBottom: space.sm, borderBottomWidth: 1, borderColor: colors.line },
  row: { flexDirection: "row", alignItems: "center", columnGap: 6, paddingHorizontal: space.gutter },
  wrapping: { flexWrap: "wrap" },
  divider: { width: 1, height: 20, marginHorizontal: space.xs, backgroundColor: colors.line },
}));
