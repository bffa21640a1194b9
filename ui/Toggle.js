import { Platform, StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";
import { PALETTE } from "../constants/palette";
import { GAP, TOUCH_SIZE } from "../constants/spacing";

export default function Toggle({ label, value, onChange }) {
  return (
    <View style={styles.target}>
      <Switch
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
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
