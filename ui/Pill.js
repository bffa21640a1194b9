import { StyleSheet } from "react-native";
import { CORNER } from "../constants/corners";
import { PALETTE, TONES } from "../constants/palette";
import { GAP } from "../constants/spacing";
import { TYPE_WEIGHT } from "../constants/typeWeights";
import Lettering from "./Lettering";

export default function Pill({ tone = "plain", children }) {
  return (
    <Lettering kind="note" centred style={[styles.pill, { color: TONES[tone].accent }]}>
      {children}
    </Lettering>
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: GAP.small,
    paddingVertical: GAP.hair,
    borderRadius: CORNER.box,
    overflow: "hidden",
    backgroundColor: PALETTE.well,
    fontWeight: TYPE_WEIGHT.firm,
  },
});
