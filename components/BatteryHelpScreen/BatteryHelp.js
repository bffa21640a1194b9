import { BACKGROUND_ADVICE } from "../../constants/batterySteps";
import { useApp } from "../../context/AppContext";
import Lettering from "../../ui/Lettering";
import Page from "../../ui/Page";
import MakerSteps from "./MakerSteps";

export default function BatteryHelp() {
  const { system } = useApp().device;
  const { title, summary, facts } = BACKGROUND_ADVICE[system.name];
  return (
    <Page scrolls>
      <Lettering kind="heading">{title}</Lettering>
      <Lettering>{summary}</Lettering>
      {system.name === "android" && <MakerSteps />}
      {facts.map((fact) => (
        <Lettering key={fact}>{fact}</Lettering>
      ))}
    </Page>
  );
}
