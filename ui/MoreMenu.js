import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Menu } from "react-native-paper";
import { CORNER } from "../constants/corners";
import { PALETTE } from "../constants/palette";
import GlyphButton from "./GlyphButton";
import { useTapGuard } from "./useTapGuard";

/** Three dots that open `items`, each a `{ title, icon, onPress }`. */
export default function MoreMenu({ label, items }) {
  const [isOpen, setIsOpen] = useState(false);
  const guarded = useTapGuard();

  function choose(item) {
    setIsOpen(false);
    item.onPress();
  }

  const button = (
    <GlyphButton icon="ellipsis-vertical" label={label} onPress={() => setIsOpen(true)} />
  );
  // A closed Menu takes the browser's focus when it mounts.
  if (!isOpen) return button;
  return (
    <Menu
      visible
      anchor={button}
      anchorPosition="bottom"
      contentStyle={styles.menu}
      onDismiss={guarded(() => setIsOpen(false))}
    >
      <View role="menu">
        {items.map((item) => (
          <Menu.Item
            key={item.title}
            title={item.title}
            leadingIcon={item.icon}
            onPress={guarded(() => choose(item))}
          />
        ))}
      </View>
    </Menu>
  );
}

const styles = StyleSheet.create({
  // It opens over cards of its own colour.
  menu: { borderRadius: CORNER.box, borderWidth: 1, borderColor: PALETTE.outline },
});
