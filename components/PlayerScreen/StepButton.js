import { StyleSheet } from "react-native";
import { CORNER } from "../../constants/corners";
import { PALETTE } from "../../constants/palette";
import { SECOND_MS } from "../../constants/time";
import { useApp } from "../../context/AppContext";
import Lettering from "../../ui/Lettering";
import Tappable from "../../ui/Tappable";

/** Moves the sound by `seconds`, backwards if they are negative. */
export default function StepButton({ seconds }) {
  const { engine } = useApp();
  const [sign, direction] = seconds < 0 ? ["−", "Back"] : ["+", "Forward"];
  return (
    <Tappable
      aria-label={`${direction} ${Math.abs(seconds)} seconds`}
      style={styles.disc}
      onPress={() => engine.seekBy(seconds * SECOND_MS)}
    >
      <Lettering kind="title" centred maxFontSizeMultiplier={1}>
        {`${sign}${Math.abs(seconds)}`}
      </Lettering>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  // Text would not reach its contrast on the translucent ground of the other discs.
  disc: { justifyContent: "center", borderRadius: CORNER.round, backgroundColor: PALETTE.bar },
});
