import Calendar from "lucide-react-native/icons/calendar";
import RepeatIcon from "lucide-react-native/icons/repeat";
import { View } from "react-native";
import { dayOf, parseDue } from "@/core/domain/dates/due";
import { repeatInWords } from "@/core/domain/dates/repeat/words";
import type { Due } from "@/core/domain/records/records";
import { useToday } from "@/runtime/use-workspace-state";
import { Chip, makeStyles, space, Text } from "@/ui";
import { fullDueWords, timeWords } from "@/core/domain/dates/words";
import type { Span } from "../task-row/token-text";
import { keepFocusInField } from "./use-token-completion";
import type { DateOffer } from "./use-typed-dates";

const UNSUPPORTED_REPEAT = "This kind of repeat is not supported, so the words stay in the title.";

/** How a typed phrase was read, with the other half of the day one tap away. */
export function TypedDateChip({ offer, note }: { offer: DateOffer; note?: string }) {
  const styles = useStyles();
  const today = useToday();
  const { date } = offer;
  const other = date?.otherHalf && otherHalfWords(date.otherHalf, date.dueAt, today);
  const starts = date?.repeat && `Starts ${fullDueWords(date.dueAt, today)}`;
  const caption = date ? [starts, note].filter(Boolean).join(" · ") : UNSUPPORTED_REPEAT;
  return (
    <View
      aria-live="polite"
      style={styles.row}
      {...(process.env.EXPO_OS === "web" && { onMouseDown: keepFocusInField })}
    >
      {date && (
        <View style={styles.chips}>
          <Chip
            icon={date.repeat ? RepeatIcon : Calendar}
            label={date.repeat ? repeatInWords(date.repeat) : fullDueWords(date.dueAt, today)}
            removeLabel="Keep as text"
            onRemove={offer.keepAsText}
          />
          {!!other && <Chip tone="neutral" label={`or ${other}`} onPress={offer.takeOtherHalf} />}
        </View>
      )}
      {caption !== "" && (
        <Text variant="caption" color="dim" numeric style={styles.note}>
          {caption}
        </Text>
      )}
    </View>
  );
}

function otherHalfWords(other: Due, chosen: Due, today: string): string {
  return dayOf(parseDue(other)) === dayOf(parseDue(chosen)) ? timeWords(parseDue(other)) : fullDueWords(other, today);
}

/** Highlights the phrases that were read. The field's `text` ends with the offer's line, and may start with a bullet. */
export function dateHighlights(text: string, offer: DateOffer | undefined): Span[] {
  if (!offer?.date) return [];
  const shift = text.trimEnd().length - offer.line.trimEnd().length;
  return offer.date.ranges.map(({ start, end }) => ({
    start: start + shift,
    end: end + shift,
    render: (phrase) => <Highlight key={`date-${start}`} phrase={phrase} />,
  }));
}

function Highlight({ phrase }: { phrase: string }) {
  return (
    <Text variant="inherit" color="accent" style={useStyles().phrase}>
      {phrase}
    </Text>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.sm,
    maxWidth: "100%",
  },
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm, maxWidth: "100%" },
  note: { flexShrink: 1, paddingVertical: space.sm },
  phrase: { borderRadius: 3, backgroundColor: colors.softAccent },
}));
