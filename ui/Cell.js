import { StyleSheet, View } from "react-native";
import { CORNER } from "../constants/corners";
import { PALETTE } from "../constants/palette";
import { GAP } from "../constants/spacing";
import { TYPE_WEIGHT } from "../constants/typeWeights";
import Lettering from "./Lettering";
import Tappable from "./Tappable";

/** One of several equal parts of a strip, such as a weekday. `children` go under its text. */
export default function Cell({ text, chosen, children, ...props }) {
  return (
    <Tappable style={styles.target} {...props}>
      <View style={[styles.face, chosen && styles.chosen]}>
        <Lettering
          kind="note"
          centred
          maxFontSizeMultiplier={1.2}
          style={[styles.text, chosen && styles.chosenText]}
        >
          {text}
        </Lettering>
        {children}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, minWidth: 0, paddingHorizontal: GAP.hair },
  face: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: GAP.tight,
    paddingVertical: GAP.small,
    borderRadius: CORNER.box,
    backgroundColor: PALETTE.bar,
  },
  chosen: { backgroundColor: PALETTE.text },
  text: { fontWeight: TYPE_WEIGHT.firm },
  chosenText: { color: PALETTE.ink },
});
