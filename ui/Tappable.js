import { Pressable, StyleSheet } from "react-native";
import { TOUCH_SIZE } from "../constants/spacing";
import { useTapGuard } from "./useTapGuard";

/** Anything that can be tapped: large enough for a thumb, dimmed while pressed, safe to double-tap. */
export default function Tappable({ style, role = "button", purpose, onPress, ...props }) {
  const guarded = useTapGuard(purpose);
  return (
    <Pressable
      role={role}
      onPress={guarded(onPress)}
      style={({ pressed }) => [styles.target, style, (pressed || props.disabled) && styles.dimmed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE },
  dimmed: { opacity: 0.6 },
});
