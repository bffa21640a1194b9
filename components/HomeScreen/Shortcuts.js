import { useNavigation } from "@react-navigation/native";
import { PALETTE } from "../../constants/palette";
import Cell from "../../ui/Cell";
import Glyph from "../../ui/Glyph";
import Strip from "../../ui/Strip";

const SHORTCUTS = [
  { route: "InstantPlay", text: "Play now", icon: "play-outline" },
  { route: "Day", text: "Day view", icon: "calendar-outline" },
  { route: "Stats", text: "Stats", icon: "bar-chart-outline" },
];

export default function Shortcuts() {
  const navigation = useNavigation();
  return (
    <Strip>
      {SHORTCUTS.map(({ route, text, icon }) => (
        <Cell key={route} text={text} onPress={() => navigation.navigate(route)}>
          <Glyph name={icon} size={24} color={PALETTE.accent} />
        </Cell>
      ))}
    </Strip>
  );
}
