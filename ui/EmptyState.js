import { StyleSheet } from "react-native";
import { GAP } from "../constants/spacing";
import Glyph from "./Glyph";
import Lettering from "./Lettering";
import Stack from "./Stack";

export default function EmptyState({ icon, title, message, children }) {
  return (
    <Stack style={styles.centre}>
      <Glyph name={icon} size={48} />
      <Lettering kind="heading" centred>
        {title}
      </Lettering>
      {message && <Lettering centred>{message}</Lettering>}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: "center", paddingVertical: GAP.large, paddingHorizontal: GAP.medium },
});
