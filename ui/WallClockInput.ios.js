import DateTimePicker from "@react-native-community/datetimepicker";
import { StyleSheet, View } from "react-native";
import { INPUT_LOOK } from "./TextField";

export default function WallClockInput({ label, mode, value, onChange }) {
  return (
    <View style={styles.input}>
      <DateTimePicker
        accessibilityLabel={label}
        mode={mode}
        display="compact"
        themeVariant="dark"
        timeZoneName="UTC"
        value={new Date(value)}
        onValueChange={(event, picked) => onChange(picked.getTime())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  input: { ...INPUT_LOOK, alignItems: "center", justifyContent: "center" },
});
