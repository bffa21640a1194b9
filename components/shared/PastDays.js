import { useRecyclingState } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";
import { TONES } from "../../constants/palette";
import { GAP } from "../../constants/spacing";
import { STATUSES } from "../../constants/statuses";
import { useNowPlaying } from "../../hooks/shared/usePlayback";
import { useStored } from "../../hooks/shared/useStored";
import { useToday } from "../../hooks/shared/useToday";
import { recentOutcomes } from "../../rules/cardStatus";
import { scheduleTitle } from "../../storage/queries";
import ActionButton from "../../ui/ActionButton";
import DarkDialog from "../../ui/DarkDialog";
import Glyph from "../../ui/Glyph";
import Lettering from "../../ui/Lettering";
import Tappable from "../../ui/Tappable";
import { formatDate } from "../../utils/format";
import OutcomeRow from "./OutcomeRow";

/** A schedule's last outcomes as marks, oldest first. A tap opens them as a list. */
export default function PastDays({ schedule }) {
  const [state, nowPlaying, today] = [useStored(), useNowPlaying(), useToday()];
  const [isOpen, setIsOpen] = useRecyclingState(false, [schedule.id]);
  const outcomes = recentOutcomes(schedule.id, state.outcomes, nowPlaying, today);
  if (outcomes.length === 0) return null;

  const title = `Past days of ${scheduleTitle(state, schedule)}`;
  const marks = [...outcomes].reverse().map((row) => ({ ...row, ...STATUSES[row.result] }));
  // The button's name is made of its marks' names, so the first says whose they are.
  const nameOf = ({ date, label }, index) =>
    `${index === 0 ? `${title}: ` : ""}${formatDate(date, "dddd")} ${label}.`;
  const close = () => setIsOpen(false);
  return (
    <>
      <Tappable style={styles.marks} onPress={() => setIsOpen(true)}>
        {marks.map((mark, index) => (
          <View key={mark.id} role="img" aria-label={nameOf(mark, index)} style={styles.mark}>
            <Glyph name={mark.icon} size={16} color={TONES[mark.tone].accent} />
            <Lettering kind="cardNote" maxFontSizeMultiplier={1.2}>
              {formatDate(mark.date, "dd")[0]}
            </Lettering>
          </View>
        ))}
      </Tappable>
      {isOpen && (
        <DarkDialog
          title={title}
          onDismiss={close}
          buttons={<ActionButton onPress={close}>Close</ActionButton>}
        >
          {outcomes.map((outcome) => (
            <OutcomeRow key={outcome.id} outcome={outcome} />
          ))}
        </DarkDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: "row", alignItems: "center", gap: GAP.hair },
  mark: { alignItems: "center" },
});
