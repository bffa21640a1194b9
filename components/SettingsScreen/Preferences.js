import { useNavigation } from "@react-navigation/native";
import Constants from "expo-constants";
import { Divider } from "react-native-paper";
import { useEdit } from "../../hooks/shared/useEdit";
import { useStored } from "../../hooks/shared/useStored";
import { settingsOf } from "../../storage/queries";
import { saveSettings } from "../../storage/settingsEdits";
import ActionButton from "../../ui/ActionButton";
import Lettering from "../../ui/Lettering";
import Page from "../../ui/Page";
import ToggleRow from "../../ui/ToggleRow";
import HolidayRegion from "./HolidayRegion";
import ManualHolidays from "./ManualHolidays";

export default function Preferences() {
  const navigation = useNavigation();
  const edit = useEdit();
  const settings = settingsOf(useStored());
  const switchFor = (name) => ({
    value: settings[name],
    onChange: (value) => edit((app) => saveSettings(app, { [name]: value })),
  });

  return (
    <Page scrolls>
      <Lettering kind="heading">Holidays</Lettering>
      <HolidayRegion />
      <ManualHolidays />
      <Divider />
      <Lettering kind="heading">Playing on time</Lettering>
      <ActionButton icon="battery-half-outline" onPress={() => navigation.navigate("BatteryHelp")}>
        Battery help
      </ActionButton>
      <Divider />
      <Lettering kind="heading">Privacy</Lettering>
      <ToggleRow
        label="Crash reporting"
        note="Errors are logged on this device only."
        {...switchFor("crashReporting")}
      />
      <ActionButton icon="document-text-outline" onPress={() => navigation.navigate("CrashLog")}>
        View crash log
      </ActionButton>
      <ToggleRow
        label="Show ads"
        note="Silent, on Home and Stats, with no tracking."
        {...switchFor("adsConsent")}
      />
      <Divider />
      <Lettering kind="heading">About</Lettering>
      <Lettering>{`Version ${Constants.expoConfig?.version}`}</Lettering>
      <Lettering kind="note">
        Holiday dates come from the vacanza/holidays project, under the MIT licence.
      </Lettering>
    </Page>
  );
}
