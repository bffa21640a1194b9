import { useRef } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";
import { PALETTE } from "../constants/palette";
import { GAP, TOUCH_SIZE } from "../constants/spacing";
import { useTapGuard } from "./useTapGuard";

export default function Toggle({ label, value, onChange }) {
  const guarded = useTapGuard();
  const touchStart = useRef(null);

  // A switch does not say where it was touched, so its frame looks on.
  function noteTouch({ nativeEvent }) {
    touchStart.current = { nativeEvent };
    return false;
  }

  function flip(next) {
    guarded(() => onChange(next))(touchStart.current);
    touchStart.current = null;
  }

  return (
    <View style={styles.target} onStartShouldSetResponderCapture={noteTouch}>
      <Switch
        accessibilityLabel={label}
        value={value}
        onValueChange={flip}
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
