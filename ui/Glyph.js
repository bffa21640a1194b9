import Ionicons from "@expo/vector-icons/Ionicons";
import { PALETTE } from "../constants/palette";

/** An icon. It is decoration: the control or the text beside it carries the name. */
export default function Glyph({ name, size = 22, color = PALETTE.text }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
