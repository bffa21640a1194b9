import { StyleSheet } from "react-native";
import { IconButton } from "react-native-paper";
import { CORNER } from "../constants/corners";
import { PALETTE } from "../constants/palette";
import { TOUCH_SIZE } from "../constants/spacing";
import { useTapGuard } from "./useTapGuard";

/** An icon-only button. With `disc`, the icon sits on a translucent circle of that size. */
export default function GlyphButton({ icon, label, disc, onPress, style, ...props }) {
  const guarded = useTapGuard();
  const size = disc ?? TOUCH_SIZE;
  return (
    <IconButton
      icon={icon}
      size={size * 0.47}
      iconColor={PALETTE.text}
      rippleColor={PALETTE.glass}
      accessibilityLabel={label}
      hitSlop={0}
      onPress={guarded(onPress)}
      style={[styles.button, disc && styles.disc, { width: size, height: size }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  button: { margin: 0, borderRadius: CORNER.round },
  disc: { backgroundColor: PALETTE.glass },
});
