import { View } from "react-native";
import { GAP } from "../constants/spacing";

/** A column with even gaps. */
export default function Stack({ gap = "gutter", style, ...props }) {
  return <View style={[{ gap: GAP[gap] }, style]} {...props} />;
}
