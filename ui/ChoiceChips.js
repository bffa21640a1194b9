import { ScrollView, StyleSheet, View } from "react-native";
import { CORNER } from "../constants/corners";
import { PALETTE } from "../constants/palette";
import { GAP } from "../constants/spacing";
import Glyph from "./Glyph";
import Label from "./Label";
import Tappable from "./Tappable";

/** Picks one of `choices`, each `{ value, label, colour }`. They wrap, unless `scrolls`. */
export default function ChoiceChips({ label, choices, value, onChange, scrolls }) {
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.row, !scrolls && styles.wrapping]}>
      {choices.map((choice) => {
        const chosen = choice.value === value;
        return (
          <Tappable
            key={choice.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(choice.value)}
            style={[styles.chip, chosen && styles.chosen]}
          >
            {choice.colour && <View style={[styles.dot, { backgroundColor: choice.colour }]} />}
            <Label kind="title" style={[styles.label, chosen && styles.chosenLabel]}>
              {choice.label}
            </Label>
            {chosen && <Glyph name="checkmark" size={18} color={PALETTE.ink} />}
          </Tappable>
        );
      })}
    </View>
  );
  return scrolls ? (
    <ScrollView horizontal showsHorizontalScrollIndicator={false}>
      {chips}
    </ScrollView>
  ) : (
    chips
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: GAP.small },
  wrapping: { flexWrap: "wrap" },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: GAP.small,
    maxWidth: "100%",
    paddingHorizontal: GAP.medium,
    borderRadius: CORNER.round,
    backgroundColor: PALETTE.bar,
  },
  chosen: { backgroundColor: PALETTE.text },
  label: { flexShrink: 1 },
  chosenLabel: { color: PALETTE.ink },
  dot: {
    width: 14,
    height: 14,
    borderRadius: CORNER.round,
    borderWidth: 1,
    borderColor: PALETTE.bar,
  },
});
