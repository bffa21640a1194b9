import Label from "../../ui/Label";

export default function BatterySteps({ maker }) {
  return maker.steps.map((step, index) => <Label key={step}>{`${index + 1}. ${step}`}</Label>);
}
