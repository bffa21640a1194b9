import { ScrollView, StyleSheet } from "react-native";
import { Dialog, Portal } from "react-native-paper";
import { CORNER } from "../constants/corners";
import { GAP } from "../constants/spacing";
import ButtonRow from "./ButtonRow";
import Lettering from "./Lettering";
import { useTapGuard } from "./useTapGuard";

/** Shown while mounted. With `hasInput` it sits at the top, clear of the keyboard, until answered. */
export default function DarkDialog({ title, hasInput, onDismiss, buttons, children }) {
  const guarded = useTapGuard();
  return (
    <Portal>
      <Dialog
        visible
        onDismiss={guarded(onDismiss)}
        dismissable={!hasInput}
        dismissableBackButton
        style={[styles.dialog, hasInput && styles.atTop]}
      >
        <ScrollView
          role="dialog"
          aria-label={title}
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={styles.content}
        >
          <Lettering kind="heading" numberOfLines={3}>
            {title}
          </Lettering>
          {children}
          <ButtonRow align="flex-end">{buttons}</ButtonRow>
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: CORNER.card, maxHeight: "90%" },
  atTop: { position: "absolute", top: GAP.medium, left: 0, right: 0 },
  scroller: { marginTop: 0 },
  content: { padding: GAP.medium, gap: GAP.medium },
});
