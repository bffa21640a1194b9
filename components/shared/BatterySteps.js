import Lettering from "../../ui/Lettering";

export default function BatterySteps({ maker }) {
  return maker.steps.map((step, index) => (
    <Lettering key={step}>{`${index + 1}. ${step}`}</Lettering>
  ));
}
