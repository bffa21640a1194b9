import Preferences from "../components/SettingsScreen/Preferences";

export default function SettingsScreen() {
  return <Preferences />;
}
