import { StyleSheet, View } from "react-native";
import { GAP } from "../../constants/spacing";
import { useApp } from "../../context/AppContext";
import { useStored } from "../../hooks/shared/useStored";
import { dateAt, minuteAt } from "../../rules/calendar";
import Glyph from "../../ui/Glyph";
import Lettering from "../../ui/Lettering";
import Tappable from "../../ui/Tappable";
import { formatDate, formatTimeOfDay } from "../../utils/format";
import { describeSpot } from "../shared/describeSpot";

const KINDS = { start: "Listening began here", jump: "Left by a jump" };

export default function EarlierPlace({ spot, onPress }) {
  const { offsetAt, uses24Hours } = useApp().device.clock;
  const where = describeSpot(useStored(), spot);
  const at = Date.parse(spot.at);
  const day = formatDate(dateAt(at, offsetAt), "ddd D MMM");
  const when = `${day}, ${formatTimeOfDay(minuteAt(at, offsetAt), uses24Hours())} · ${KINDS[spot.kind]}`;

  return (
    <Tappable aria-label={`Back to ${where}, ${when}`} style={styles.row} onPress={onPress}>
      <Glyph name="arrow-undo-outline" />
      <View style={styles.words}>
        <Lettering>{where}</Lettering>
        <Lettering kind="cardNote">{when}</Lettering>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: GAP.gutter },
  words: { flex: 1, gap: GAP.hair },
});
