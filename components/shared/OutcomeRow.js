import { StyleSheet, View } from "react-native";
import { TONES } from "../../constants/palette";
import { GAP } from "../../constants/spacing";
import { STATUSES } from "../../constants/statuses";
import Glyph from "../../ui/Glyph";
import Lettering from "../../ui/Lettering";
import Stack from "../../ui/Stack";
import { formatDate } from "../../utils/format";
import { describeOutcome } from "./describeOutcome";

/** One dated outcome, on a dark ground. `whose` names its schedule in a list of several. */
export default function OutcomeRow({ outcome, whose }) {
  const { icon, label, tone } = STATUSES[outcome.result];
  const details = describeOutcome(outcome);
  return (
    <View accessible style={styles.row}>
      <Glyph name={icon} color={TONES[tone].accent} />
      <Stack gap="hair" style={styles.words}>
        <Lettering>{`${formatDate(outcome.date, "ddd D MMM")} · ${label}`}</Lettering>
        {whose && (
          <Lettering kind="cardNote" numberOfLines={2}>
            {whose}
          </Lettering>
        )}
        {details ? <Lettering kind="cardNote">{details}</Lettering> : null}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: GAP.gutter },
  words: { flex: 1 },
});
