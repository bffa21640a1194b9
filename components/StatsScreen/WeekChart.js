import { View } from "react-native";
import Svg, { G, Rect, Text } from "react-native-svg";
import { PALETTE } from "../../constants/palette";
import { TYPE_SIZE } from "../../constants/typeSizes";
import { formatDate } from "../../utils/format";

const COLUMN = 44;
const BAR = 26;
const TALLEST = 96;
const TEXT_ROOM = 22;
const HEIGHT = TALLEST + 2 * TEXT_ROOM;
const TEXT = { textAnchor: "middle", fontSize: TYPE_SIZE.note, fontFamily: "sans-serif" };

export default function WeekChart({ days }) {
  const most = Math.max(1, ...days.map(({ minutes }) => minutes));
  const description = days
    .map(({ date, minutes }) => `${formatDate(date, "dddd")} ${minutes}`)
    .join(", ");
  return (
    <View accessible role="img" aria-label={`Minutes by day: ${description}`}>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${days.length * COLUMN} ${HEIGHT}`}>
        {days.map(({ date, minutes }, index) => {
          const middle = (index + 0.5) * COLUMN;
          const height = Math.max(2, (minutes / most) * TALLEST);
          const top = TEXT_ROOM + TALLEST - height;
          const fill = index === days.length - 1 ? PALETTE.text : PALETTE.accent;
          return (
            <G key={date}>
              <Text {...TEXT} x={middle} y={top - 6} fill={PALETTE.text}>
                {minutes}
              </Text>
              <Rect x={middle - BAR / 2} y={top} width={BAR} height={height} rx={4} fill={fill} />
              <Text {...TEXT} x={middle} y={HEIGHT - 4} fill={PALETTE.cardSoftText}>
                {formatDate(date, "ddd")}
              </Text>
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
