import { StyleSheet } from "react-native";
import { CORNER } from "../constants/corners";
import { PALETTE } from "../constants/palette";
import { TOUCH_SIZE } from "../constants/spacing";
import Glyph from "./Glyph";
import Tappable from "./Tappable";

/** An icon-only button. With `disc`, the icon sits on a translucent circle of that size. */
export default function GlyphButton({ icon, label, disc, ...props }) {
  const size = disc ?? TOUCH_SIZE;
  return (
    <Tappable
      aria-label={label}
      style={[styles.button, disc && styles.disc, { width: size, height: size }]}
      {...props}
    >
      <Glyph name={icon} size={size * 0.47} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: CORNER.round },
  disc: { backgroundColor: PALETTE.glass },
});
