import { StyleSheet, View } from "react-native";
import { CORNER } from "../constants/corners";
import { PALETTE } from "../constants/palette";

/** A thin bar filled to `fraction`. The figure that it pictures is given in words nearby. */
export default function Meter({ fraction }) {
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${Math.min(1, fraction) * 100}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 4,
    borderRadius: CORNER.round,
    overflow: "hidden",
    backgroundColor: PALETTE.glass,
  },
  fill: { height: "100%", backgroundColor: PALETTE.accent },
});
