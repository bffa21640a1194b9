import { View } from "react-native";
import { splitTitle } from "../rules/titleEnds";
import Lettering from "./Lettering";

/**
 * Text that keeps its end: a long one has its start on one line, and its end in full below.
 * With `partsAt`, everything from that index on is kept. It takes Lettering's other props.
 */
export default function LongTitle({ children, partsAt, style, ...lettering }) {
  const { start, end } = splitTitle(children, partsAt);
  if (!start) {
    return (
      <Lettering style={style} {...lettering}>
        {end}
      </Lettering>
    );
  }
  // Android can shorten the middle of a single line only, and a browser not at all.
  return (
    <View accessible role={lettering.kind === "heading" ? "heading" : undefined} style={style}>
      <Lettering {...lettering} role={undefined} numberOfLines={1}>
        {start}
      </Lettering>
      <Lettering {...lettering} role={undefined}>
        {end}
      </Lettering>
    </View>
  );
}
