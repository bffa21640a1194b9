import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { GAP } from "../constants/spacing";
import RadioChip from "./RadioChip";
import SidewaysScroller from "./SidewaysScroller";

/** Picks one of `choices`, each `{ value, label, colour }`. They wrap, unless `scrolls`. */
export default function ChoiceChips({ label, choices, value, onChange, scrolls }) {
  const chosenRef = useRef(null);
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.row, !scrolls && styles.wrapping]}>
      {choices.map((choice) => (
        <RadioChip
          key={choice.value}
          ref={choice.value === value ? chosenRef : undefined}
          label={choice.label}
          colour={choice.colour}
          chosen={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </View>
  );
  return scrolls ? (
    <SidewaysScroller chosenRef={chosenRef} chosenKey={value}>
      {chips}
    </SidewaysScroller>
  ) : (
    chips
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", columnGap: GAP.small },
  wrapping: { flexWrap: "wrap" },
});
