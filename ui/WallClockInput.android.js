import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { StyleSheet } from "react-native";
import { GAP } from "../constants/spacing";
import { formatDate, formatTimeOfDay } from "../utils/format";
import { MINUTE_MS } from "../constants/time";
import Lettering from "./Lettering";
import Tappable from "./Tappable";
import { INPUT_LOOK } from "./TextField";

/** Picks a "time" or a "date". `value` holds the wall-clock reading as UTC milliseconds. */
export default function WallClockInput({ label, mode, value, uses24Hours, onChange }) {
  const text =
    mode === "time" ? formatTimeOfDay(value / MINUTE_MS, uses24Hours) : formatDate(value);

  function openPicker() {
    DateTimePickerAndroid.open({
      mode,
      value: new Date(value),
      timeZoneName: "UTC",
      is24Hour: uses24Hours,
      onValueChange: (event, picked) => onChange(picked.getTime()),
    });
  }

  return (
    <Tappable aria-label={`${label}, ${text}`} onPress={openPicker} style={styles.input}>
      <Lettering kind="title">{text}</Lettering>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  input: { ...INPUT_LOOK, justifyContent: "center", paddingHorizontal: GAP.gutter },
});
