import { StyleSheet } from "react-native";
import { CORNER } from "../../constants/corners";
import { PALETTE } from "../../constants/palette";
import { GAP } from "../../constants/spacing";
import { TYPE_WEIGHT } from "../../constants/typeWeights";
import { weekdayBit } from "../../rules/calendar";
import Cell from "../../ui/Cell";
import Lettering from "../../ui/Lettering";
import Strip from "../../ui/Strip";
import { formatCount, formatDate } from "../../utils/format";

export default function WeekStrip({ dates, chosen, schedules, onChange }) {
  return (
    <Strip role="tablist">
      {dates.map((date) => {
        const bit = weekdayBit(date);
        const count = schedules.filter(({ enabled, weekdays }) => enabled && weekdays & bit).length;
        return (
          <Cell
            key={date}
            role="tab"
            aria-selected={date === chosen}
            aria-label={`${formatDate(date, "ddd")} ${formatCount(count, "schedule")}`}
            text={formatDate(date, "ddd")}
            chosen={date === chosen}
            onPress={() => onChange(date)}
          >
            <Lettering kind="note" centred maxFontSizeMultiplier={1.2} style={styles.badge}>
              {count}
            </Lettering>
          </Cell>
        );
      })}
    </Strip>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 24,
    paddingHorizontal: GAP.tight,
    paddingVertical: GAP.hair,
    borderRadius: CORNER.box,
    overflow: "hidden",
    backgroundColor: PALETTE.card,
    fontWeight: TYPE_WEIGHT.heavy,
  },
});
