import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import { Menu } from "react-native-paper";
import GlyphButton from "../../ui/GlyphButton";
import { useTapGuard } from "../../ui/useTapGuard";

const ITEMS = [
  { route: "Profiles", title: "Nicknames", icon: "people-outline" },
  { route: "Library", title: "Audio library", icon: "musical-notes-outline" },
  { route: "Settings", title: "Settings", icon: "settings-outline" },
];

export default function OverflowMenu() {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const guarded = useTapGuard();

  function go(route) {
    setIsOpen(false);
    navigation.navigate(route);
  }

  const button = (
    <GlyphButton icon="ellipsis-vertical" label="Menu" onPress={() => setIsOpen(true)} />
  );
  // A closed Menu takes the browser's focus when it mounts.
  if (!isOpen) return button;
  return (
    <Menu
      visible
      anchor={button}
      anchorPosition="bottom"
      onDismiss={guarded(() => setIsOpen(false))}
    >
      <View role="menu">
        {ITEMS.map(({ route, title, icon }) => (
          <Menu.Item
            key={route}
            title={title}
            leadingIcon={icon}
            onPress={guarded(() => go(route))}
          />
        ))}
      </View>
    </Menu>
  );
}
