import { StyleSheet } from "react-native";
import { GAP } from "../constants/spacing";
import Glyph from "./Glyph";
import Label from "./Label";
import Stack from "./Stack";

export default function EmptyState({ icon, title, message, children }) {
  return (
    <Stack style={styles.centre}>
      <Glyph name={icon} size={48} />
      <Label kind="heading" centred>
        {title}
      </Label>
      {message && <Label centred>{message}</Label>}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: "center", paddingVertical: GAP.large, paddingHorizontal: GAP.medium },
});
