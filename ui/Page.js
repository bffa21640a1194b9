import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GAP } from "../constants/spacing";
import Stack from "./Stack";

/** A screen's body, clear of the home bar. `footer` stays in view under whatever scrolls. */
export default function Page({ scrolls, footer, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.fill, { paddingBottom: bottom }]}>
      {scrolls ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrolled}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && (
        <Stack gap="small" style={styles.footer}>
          {footer}
        </Stack>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrolled: { padding: GAP.gutter, gap: GAP.medium },
  footer: { padding: GAP.gutter },
});
