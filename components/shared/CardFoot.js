import { StyleSheet, View } from "react-native";
import { PALETTE } from "../../constants/palette";
import { GAP } from "../../constants/spacing";
import { useStored } from "../../hooks/shared/useStored";
import { scheduleTitle } from "../../storage/queries";
import ActionButton from "../../ui/ActionButton";
import MoreMenu from "../../ui/MoreMenu";
import PastDays from "./PastDays";

/** A schedule card's last row: its past days, its main action, and the others behind three dots. */
export default function CardFoot({ schedule, actions: [main, ...others] }) {
  const title = scheduleTitle(useStored(), schedule);
  return (
    <View style={styles.foot}>
      <PastDays schedule={schedule} />
      <View style={styles.actions}>
        <ActionButton style={styles.main} onPress={main.onPress}>
          {main.title}
        </ActionButton>
        <MoreMenu label={`More for ${title}`} items={others} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  foot: { flexDirection: "row", flexWrap: "wrap", columnGap: GAP.tight, marginRight: -GAP.gutter },
  actions: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
  },
  // Translucent, to suit every tint of the card.
  main: { flexShrink: 1, paddingHorizontal: GAP.gutter, backgroundColor: PALETTE.well },
});
