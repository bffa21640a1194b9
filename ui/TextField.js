import { StyleSheet } from "react-native";
import { TextInput } from "react-native-paper";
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
        mode="outlined"
        dense
        aria-label={label}
        error={Boolean(problem)}
        autoCorrect={false}
        placeholderTextColor={PALETTE.cardSoftText}
        activeOutlineColor={PALETTE.accent}
        style={styles.input}
        outlineStyle={styles.outline}
        contentStyle={styles.text}
        {...props}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { backgroundColor: INPUT_LOOK.backgroundColor, fontSize: TYPE_SIZE.title },
  outline: { borderRadius: INPUT_LOOK.borderRadius },
  // Paper fixes the height, which would cut off large text.
  text: { height: "auto", minHeight: INPUT_LOOK.minHeight, paddingHorizontal: GAP.gutter },
});
