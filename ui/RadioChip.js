import { StyleSheet, View } from "react-native";
import { Chip } from "react-native-paper";
import { CORNER } from "../constants/corners";
import { PALETTE } from "../constants/palette";
import { GAP } from "../constants/spacing";
import { TYPE_SIZE } from "../constants/typeSizes";
import { TYPE_WEIGHT } from "../constants/typeWeights";
import Glyph from "./Glyph";
import Tappable from "./Tappable";

/** Paper's chip inside our own target: alone it is under 48 dp, and tells a browser nothing of its state. */
export default function RadioChip({ label, colour, chosen, ...props }) {
  const mark = (
    <View style={[styles.mark, { backgroundColor: colour }]}>
      {chosen && <Glyph name="checkmark" size={16} color={PALETTE.ink} />}
    </View>
  );
  return (
    <Tappable
      role="radio"
      aria-label={label}
      aria-checked={chosen}
      style={styles.target}
      {...props}
    >
      <Chip
        aria-hidden
        accessibilityRole="none"
        icon={colour || chosen ? () => mark : undefined}
        style={[styles.chip, chosen && styles.chosen]}
        textStyle={[styles.label, chosen && styles.chosenLabel]}
      >
        {label}
      </Chip>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: 280, justifyContent: "center", paddingVertical: GAP.tight },
  chip: { pointerEvents: "none", borderRadius: CORNER.round, backgroundColor: PALETTE.bar },
  chosen: { backgroundColor: PALETTE.text },
  label: {
    marginVertical: 10,
    fontSize: TYPE_SIZE.title,
    fontWeight: TYPE_WEIGHT.firm,
    flexShrink: 1,
  },
  chosenLabel: { color: PALETTE.ink },
  mark: {
    width: 20,
    height: 20,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: CORNER.round,
  },
});
