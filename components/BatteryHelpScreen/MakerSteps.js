import { useState } from "react";
import { BATTERY_STEPS, batteryStepsFor } from "../../constants/batterySteps";
import { useApp } from "../../context/AppContext";
import ActionButton from "../../ui/ActionButton";
import ChoiceChips from "../../ui/ChoiceChips";
import Notice from "../../ui/Notice";
import BatterySteps from "../shared/BatterySteps";

const CHOICES = BATTERY_STEPS.map(({ name }) => ({ value: name, label: name }));

export default function MakerSteps() {
  const { system } = useApp().device;
  const [name, setName] = useState(() => batteryStepsFor(system.maker()).name);
  return (
    <>
      <ChoiceChips label="Phone maker" choices={CHOICES} value={name} onChange={setName} />
      <Notice tone="plain" icon="battery-half-outline" title="Steps">
        <BatterySteps maker={BATTERY_STEPS.find((maker) => maker.name === name)} />
        <ActionButton kind="main" onPress={system.openBatterySettings}>
          Open settings
        </ActionButton>
      </Notice>
    </>
  );
}
