import { StyleSheet, View } from "react-native";
import { ProgressBar } from "react-native-paper";
import { CORNER } from "../constants/corners";
import { PALETTE } from "../constants/palette";

// A recycled row's bar would otherwise glide over from the figure of the row before.
const NO_GLIDE = { animation: { scale: 0 } };

/** A thin bar filled to `fraction`. The figure that it pictures is given in words nearby. */
export default function Meter({ fraction }) {
  return (
    <View aria-hidden>
      <ProgressBar
        progress={Math.min(1, fraction || 0)}
        color={PALETTE.accent}
        theme={NO_GLIDE}
        style={styles.track}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: CORNER.round, backgroundColor: PALETTE.glass },
});
