import { ScrollView, StyleSheet, View } from "react-native";
import { GAP } from "../constants/spacing";
import RadioChip from "./RadioChip";

/** Picks one of `choices`, each `{ value, label, colour }`. They wrap, unless `scrolls`. */
export default function ChoiceChips({ label, choices, value, onChange, scrolls }) {
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.row, !scrolls && styles.wrapping]}>
      {choices.map((choice) => (
        <RadioChip
          key={choice.value}
          label={choice.label}
          colour={choice.colour}
          chosen={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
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
  row: { flexDirection: "row", columnGap: GAP.small },
  wrapping: { flexWrap: "wrap" },
});
