import { StyleSheet, View } from "react-native";
import { DAY_MINUTES, MINUTE_MS } from "../../constants/time";
import { useApp } from "../../context/AppContext";
import Field from "../../ui/Field";
import WallClockInput from "../../ui/WallClockInput";

export default function TimeField({ label, minute, onChange }) {
  const { clock } = useApp().device;
  return (
    <View style={styles.share}>
      <Field label={label}>
        <WallClockInput
          mode="time"
          label={label}
          value={minute * MINUTE_MS}
          uses24Hours={clock.uses24Hours()}
          onChange={(value) => onChange(Math.floor(value / MINUTE_MS) % DAY_MINUTES)}
        />
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({ share: { flexGrow: 1, flexBasis: 140 } });
