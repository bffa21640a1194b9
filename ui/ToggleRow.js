import { Pressable, StyleSheet, View } from "react-native";
import { GAP, TOUCH_SIZE } from "../constants/spacing";
import Lettering from "./Lettering";
import Toggle from "./Toggle";
import { useTapGuard } from "./useTapGuard";

export default function ToggleRow({ label, note, value, onChange }) {
  const guarded = useTapGuard();
  return (
    <View style={styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={guarded(() => onChange(!value))}
        style={styles.words}
      >
        <Lettering kind="title">{label}</Lettering>
        {note && <Lettering kind="note">{note}</Lettering>}
      </Pressable>
      <Toggle label={label} value={value} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: GAP.gutter },
  words: { flex: 1, minHeight: TOUCH_SIZE, justifyContent: "center", gap: GAP.hair },
});
