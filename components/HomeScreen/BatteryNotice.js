import { BACKGROUND_ADVICE, batteryStepsFor } from "../../constants/batterySteps";
import { useApp } from "../../context/AppContext";
import { useEdit } from "../../hooks/shared/useEdit";
import { useStored } from "../../hooks/shared/useStored";
import { settingsOf } from "../../storage/queries";
import { saveSettings } from "../../storage/settingsEdits";
import ActionButton from "../../ui/ActionButton";
import ButtonRow from "../../ui/ButtonRow";
import Notice from "../../ui/Notice";
import BatterySteps from "../shared/BatterySteps";

/** Shown until it has been answered once. Battery help in Settings has the same steps. */
export default function BatteryNotice() {
  const { system } = useApp().device;
  const edit = useEdit();
  if (settingsOf(useStored()).batteryNoticeSeen) return null;

  const { title, summary } = BACKGROUND_ADVICE[system.name];
  const hasSettings = system.name === "android";
  const markSeen = () => edit((app) => saveSettings(app, { batteryNoticeSeen: true }));

  return (
    <Notice tone="plain" icon="battery-half-outline" title={title} message={summary}>
      {hasSettings && <BatterySteps maker={batteryStepsFor(system.maker())} />}
      <ButtonRow align="flex-end">
        <ActionButton kind={hasSettings ? "quiet" : "second"} onPress={markSeen}>
          {hasSettings ? "Later" : "Got it"}
        </ActionButton>
        {hasSettings && (
          <ActionButton onPress={() => markSeen().then(system.openBatterySettings)}>
            Open settings
          </ActionButton>
        )}
      </ButtonRow>
    </Notice>
  );
}
