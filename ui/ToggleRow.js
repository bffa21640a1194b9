import { Pressable, StyleSheet, View } from "react-native";
import { GAP, TOUCH_SIZE } from "../constants/spacing";
import Label from "./Label";
import Toggle from "./Toggle";

export default function ToggleRow({ label, note, value, onChange }) {
  return (
    <View style={styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.words}
      >
        <Label kind="title">{label}</Label>
        {note && <Label kind="note">{note}</Label>}
      </Pressable>
      <Toggle label={label} value={value} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: GAP.gutter },
  words: { flex: 1, minHeight: TOUCH_SIZE, justifyContent: "center", gap: GAP.hair },
});
