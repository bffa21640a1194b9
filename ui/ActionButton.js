import { StyleSheet } from "react-native";
import { CORNER } from "../constants/corners";
import { PALETTE } from "../constants/palette";
import { GAP } from "../constants/spacing";
import Glyph from "./Glyph";
import Lettering from "./Lettering";
import Tappable from "./Tappable";

const KINDS = {
  main: { ground: PALETTE.text, ink: PALETTE.ink },
  second: { ground: PALETTE.bar, ink: PALETTE.text },
  quiet: { ground: "transparent", ink: PALETTE.text },
  danger: { ground: PALETTE.danger, ink: PALETTE.ink },
};

/** Unlike Paper's button, its label wraps at large font sizes. */
export default function ActionButton({ kind = "second", icon, children, style, ...props }) {
  const { ground, ink } = KINDS[kind];
  return (
    <Tappable
      purpose={children}
      style={[styles.button, { backgroundColor: ground }, style]}
      {...props}
    >
      {icon && <Glyph name={icon} size={20} color={ink} />}
      <Lettering kind="title" centred style={[styles.label, { color: ink }]}>
        {children}
      </Lettering>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: GAP.small,
    paddingHorizontal: GAP.medium,
    paddingVertical: GAP.small,
    borderRadius: CORNER.box,
  },
  label: { flexShrink: 1 },
});
