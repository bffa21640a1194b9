import { StyleSheet, View } from "react-native";

/** A row of Cells. */
export default function Strip(props) {
  return <View style={styles.strip} {...props} />;
}

const styles = StyleSheet.create({ strip: { flexDirection: "row" } });
