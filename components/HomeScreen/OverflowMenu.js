import { useNavigation } from "@react-navigation/native";
import MoreMenu from "../../ui/MoreMenu";

const ITEMS = [
  { route: "Profiles", title: "Nicknames", icon: "people-outline" },
  { route: "Library", title: "Audio library", icon: "musical-notes-outline" },
  { route: "Settings", title: "Settings", icon: "settings-outline" },
];

export default function OverflowMenu() {
  const navigation = useNavigation();
  const items = ITEMS.map((item) => ({ ...item, onPress: () => navigation.navigate(item.route) }));
  return <MoreMenu label="Menu" items={items} />;
}
