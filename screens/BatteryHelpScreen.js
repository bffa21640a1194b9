import BatteryHelp from "../components/BatteryHelpScreen/BatteryHelp";

export default function BatteryHelpScreen() {
  return <BatteryHelp />;
}
