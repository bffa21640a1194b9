import { Platform, StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";
import { PALETTE } from "../constants/palette";
import { GAP, TOUCH_SIZE } from "../constants/spacing";
import { useFramedTapGuard } from "./useFramedTapGuard";

export default function Toggle({ label, value, onChange }) {
  const { frame, wasMeant } = useFramedTapGuard();
  return (
    <View style={styles.target} {...frame}>
      <Switch
        accessibilityLabel={label}
        value={value}
        onValueChange={(next) => wasMeant() && onChange(next)}
        color={PALETTE.accent}
        style={styles.switch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, justifyContent: "center", paddingHorizontal: GAP.tight },
  // Android's switch keeps its look in a taller box; the others stretch.
  switch: Platform.select({ android: { minHeight: TOUCH_SIZE }, default: {} }),
});
