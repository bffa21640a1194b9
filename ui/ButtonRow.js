import { StyleSheet, View } from "react-native";
import { GAP } from "../constants/spacing";

/** Buttons side by side, which wrap when they do not fit. */
export default function ButtonRow({ align = "flex-start", children }) {
  return <View style={[styles.row, { justifyContent: align }]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: GAP.small },
});
