import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { PALETTE } from "../constants/palette";
import { TYPE_SIZE } from "../constants/typeSizes";
import { TYPE_WEIGHT } from "../constants/typeWeights";

/** Text in one of the kinds below. */
export default function Lettering({ kind = "body", centred, style, ...props }) {
  return (
    <Text
      role={kind === "heading" ? "heading" : undefined}
      maxFontSizeMultiplier={kind === "figure" ? 1 : undefined}
      style={[styles.any, styles[kind], centred && styles.centred, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Right-to-left titles line up with the rest of their list.
  any: { color: PALETTE.text, textAlign: "left" },
  centred: { textAlign: "center" },
  figure: {
    fontSize: TYPE_SIZE.figure,
    fontWeight: TYPE_WEIGHT.heavy,
    fontVariant: ["tabular-nums"],
  },
  heading: { fontSize: TYPE_SIZE.heading, fontWeight: TYPE_WEIGHT.heavy },
  title: { fontSize: TYPE_SIZE.title, fontWeight: TYPE_WEIGHT.firm },
  body: { fontSize: TYPE_SIZE.body },
  note: { fontSize: TYPE_SIZE.note, color: PALETTE.softText },
  cardNote: { fontSize: TYPE_SIZE.note, color: PALETTE.cardSoftText },
});
