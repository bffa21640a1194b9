import { StyleSheet, TextInput } from "react-native";
import { CORNER } from "../constants/corners";
import { PALETTE } from "../constants/palette";
import { GAP, TOUCH_SIZE } from "../constants/spacing";
import { TYPE_SIZE } from "../constants/typeSizes";
import Field from "./Field";

export const INPUT_LOOK = {
  minHeight: TOUCH_SIZE,
  borderWidth: 1,
  borderColor: PALETTE.outline,
  borderRadius: CORNER.box,
  backgroundColor: PALETTE.card,
};

export default function TextField({ label, problem, onLayout, ...props }) {
  return (
    <Field label={label} problem={problem} onLayout={onLayout}>
      <TextInput
        aria-label={label}
        autoCorrect={false}
        placeholderTextColor={PALETTE.cardSoftText}
        cursorColor={PALETTE.accent}
        style={styles.input}
        {...props}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    ...INPUT_LOOK,
    paddingHorizontal: GAP.gutter,
    color: PALETTE.text,
    fontSize: TYPE_SIZE.title,
  },
});
