import { StyleSheet, View } from "react-native";
import { CORNER } from "../../constants/corners";
import { PALETTE, PROFILE_COLOURS } from "../../constants/palette";
import { GAP } from "../../constants/spacing";
import Glyph from "../../ui/Glyph";
import Tappable from "../../ui/Tappable";

export default function ColourSwatches({ value, onChange }) {
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.grid}>
      {PROFILE_COLOURS.map(({ name, hex }) => (
        <Tappable
          key={hex}
          role="radio"
          aria-label={name}
          aria-checked={hex === value}
          onPress={() => onChange(hex)}
          style={[styles.swatch, { backgroundColor: hex }]}
        >
          {hex === value && <Glyph name="checkmark" size={26} color={PALETTE.ink} />}
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: GAP.small },
  swatch: {
    flexGrow: 1,
    flexBasis: "21%",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: CORNER.box,
  },
});
