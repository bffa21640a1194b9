import { Modal, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { PALETTE } from "../constants/palette";
import { GAP, WIDEST_PAGE } from "../constants/spacing";
import GlyphButton from "./GlyphButton";
import Lettering from "./Lettering";
import Page from "./Page";

/** A full-screen picker over the current screen, shown while mounted. */
export default function Sheet({ title, onClose, footer, children }) {
  const { top } = useSafeAreaInsets();
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <View style={[styles.sheet, { paddingTop: top }]}>
        <View style={styles.header}>
          <GlyphButton icon="close-outline" label="Close" onPress={onClose} />
          <Lettering kind="heading" style={styles.title}>
            {title}
          </Lettering>
        </View>
        <Page footer={footer}>{children}</Page>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flex: 1,
    width: "100%",
    maxWidth: WIDEST_PAGE,
    alignSelf: "center",
    backgroundColor: PALETTE.page,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: GAP.small,
    paddingVertical: GAP.small,
  },
  title: { flex: 1 },
});
