import { StyleSheet, View } from "react-native";
import { CORNER } from "../constants/corners";
import { PALETTE, TONES } from "../constants/palette";
import { GAP } from "../constants/spacing";
import Glyph from "./Glyph";
import Lettering from "./Lettering";

/** An error, on a ground of its own: red cannot be read on the page colour. */
export default function ProblemText({ children }) {
  if (!children) return null;
  return (
    <View role="alert" style={styles.box}>
      <Glyph name="alert-circle-outline" size={20} color={PALETTE.danger} />
      <Lettering style={styles.text}>{children}</Lettering>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    gap: GAP.small,
    padding: GAP.gutter,
    borderRadius: CORNER.box,
    backgroundColor: TONES.trouble.ground,
  },
  text: { flex: 1 },
});
