import { BACKGROUND_ADVICE } from "../../constants/batterySteps";
import { useApp } from "../../context/AppContext";
import Label from "../../ui/Label";
import Page from "../../ui/Page";
import MakerSteps from "./MakerSteps";

export default function BatteryHelp() {
  const { system } = useApp().device;
  const { title, summary, facts } = BACKGROUND_ADVICE[system.name];
  return (
    <Page scrolls>
      <Label kind="heading">{title}</Label>
      <Label>{summary}</Label>
      {system.name === "android" && <MakerSteps />}
      {facts.map((fact) => (
        <Label key={fact}>{fact}</Label>
      ))}
    </Page>
  );
}
