import { ScrollView, useWindowDimensions, View } from "react-native";
import type { Due, Filter } from "@/core/domain/records/records";
import { namesIn } from "@/core/domain/text/tokens";
import { countOf, ordinal } from "@/core/domain/text/wording";
import { deadlineOf } from "@/core/domain/dates/due";
import { startsLater } from "@/core/domain/dates/repeat/wake-up";
import { useToday } from "@/runtime/use-workspace-state";
import { useLiveQuery } from "@/runtime/use-live-query";
import { makeStyles, space, TARGET, Text } from "@/ui";
import { landingQuery } from "@/core";
import { MAX_DATED_LINES } from "@/core/domain/text/entry";
import { TypedDateChip } from "./typed-date-chip";
import type { DateOffer } from "./use-typed-dates";

interface LineDateProps {
  offer: DateOffer;
  parentId: string | null;
  filter?: Filter;
  /** False where the list on screen is not the ranked one. */
  showsLanding: boolean;
}

/** The date of quick-add's one line, and where its task will land. */
export function LineDate(props: LineDateProps) {
  const styles = useStyles();
  const { offer } = props;
  return (
    <View style={styles.single}>
      {offer.date && props.showsLanding ? (
        <ChipWithLanding {...props} dueAt={offer.date.dueAt} />
      ) : (
        <TypedDateChip offer={offer} />
      )}
    </View>
  );
}

function ChipWithLanding({ offer, parentId, filter, dueAt }: LineDateProps & { dueAt: Due }) {
  const unsaved = { parentId, keywords: namesIn(offer.task.text).keyword, dueAt };
  const position = useLiveQuery(landingQuery(unsaved, filter), { keepPrevious: true }).data;
  const today = useToday();
  if (startsLater(offer.task, deadlineOf(today))) return <TypedDateChip offer={offer} note="waits in Upcoming" />;
  return <TypedDateChip offer={offer} note={position ? `lands ${ordinal(position)}` : undefined} />;
}

/** About how much of a phone's height the keyboard, the header and the rest of quick-add take. */
const KEYBOARD_AND_FIELD = 520;

/** The dates in a pasted list, each beside the title that its line will get. */
export function ListDates({ offers, lineCount }: { offers: DateOffer[]; lineCount: number }) {
  const styles = useStyles();
  const room = useWindowDimensions().height - KEYBOARD_AND_FIELD;
  // Half a row shows that there are more.
  const maxHeight = Math.min(Math.max(room, 1.5 * TARGET), 4.6 * TARGET);
  return (
    <ScrollView style={[styles.list, { maxHeight }]} keyboardShouldPersistTaps="always" nestedScrollEnabled>
      {lineCount > MAX_DATED_LINES && (
        <Text variant="caption" color="dim">
          Dates stay as words in a list of over {countOf(MAX_DATED_LINES, "line")}.
        </Text>
      )}
      {offers.map((offer) => (
        <View key={offer.line} role="group" aria-label={`Date for ${offer.task.text}`} style={styles.item}>
          <Text variant="label" numberOfLines={1} style={styles.title}>
            {offer.task.text}
          </Text>
          <TypedDateChip offer={offer} />
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  single: { marginTop: -space.xs, paddingHorizontal: space.md },
  list: { flexGrow: 0, paddingHorizontal: space.md },
  item: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  title: { flexShrink: 1, paddingVertical: space.xs },
}));
