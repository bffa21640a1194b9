import { Pressable, StyleSheet } from "react-native";
import { TOUCH_SIZE } from "../constants/spacing";

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export default function Tappable({ style, role = "button", ...props }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, (pressed || props.disabled) && styles.dimmed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE },
  dimmed: { opacity: 0.6 },
});
