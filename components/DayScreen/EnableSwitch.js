import { StyleSheet, View } from "react-native";
import { PALETTE } from "../../constants/palette";
import { GAP } from "../../constants/spacing";
import { EVERY_DAY } from "../../constants/time";
import { useEdit } from "../../hooks/shared/useEdit";
import { useStored } from "../../hooks/shared/useStored";
import { scheduleTitle } from "../../storage/queries";
import { setScheduleEnabled } from "../../storage/scheduleEdits";
import Lettering from "../../ui/Lettering";
import Toggle from "../../ui/Toggle";
import { formatWeekdays } from "../../utils/format";

/** It stands on one day's card, so it says that it is for all the schedule's days. */
export default function EnableSwitch({ schedule }) {
  const edit = useEdit();
  const title = scheduleTitle(useStored(), schedule);
  const { id, enabled, weekdays } = schedule;
  const days = weekdays === EVERY_DAY ? "" : ` it repeats (${formatWeekdays(weekdays)})`;
  return (
    <View style={styles.row}>
      <Lettering kind="cardNote" style={styles.words}>
        {`${enabled ? "On" : "Off"} for every day${days}`}
      </Lettering>
      <Toggle
        label={`Enable ${title}`}
        value={enabled}
        onChange={(next) => edit((app) => setScheduleEnabled(app, id, next))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: GAP.small,
    marginBottom: -GAP.gutter,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: PALETTE.divider,
  },
  words: { flex: 1 },
});
